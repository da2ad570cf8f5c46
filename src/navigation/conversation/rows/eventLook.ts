import type {OcticonName} from 'src/components/labels/Icon';
import type {Look} from 'src/components/labels/stateLook';
import type {EventType} from 'src/domain/thread/events';
import type {TimelineEvent} from 'src/domain/thread/types';

const ICONS: Partial<Record<EventType, OcticonName>> = {
  labeled: 'tag',
  unlabeled: 'tag',
  assigned: 'person',
  unassigned: 'person',
  milestoned: 'milestone',
  demilestoned: 'milestone',
  reviewRequested: 'eye',
  reviewUnrequested: 'eye-closed',
  reviewDismissed: 'x',
  renamed: 'pencil',
  mentioned: 'cross-reference',
  referenced: 'cross-reference',
  committed: 'git-commit',
  forcePushed: 'repo-push',
  drafted: 'git-pull-request-draft',
  ready: 'eye',
  locked: 'lock',
  unlocked: 'unlock',
  transferred: 'arrow-right',
  baseChanged: 'git-branch',
  branchDeleted: 'git-branch',
  branchRestored: 'git-branch',
  deployed: 'rocket',
  pinned: 'pin',
  unpinned: 'pin',
  commentPinned: 'pin',
  commentUnpinned: 'pin',
};

export function eventLook({type, detail}: TimelineEvent): Omit<Look, 'name'> {
  if (type === 'merged') return {icon: 'git-merge', color: 'merged'};
  if (type === 'reopened') return {icon: 'issue-reopened', color: 'open'};
  if (type !== 'closed')
    return {icon: ICONS[type] ?? 'dot', color: 'secondary'};
  return detail === 'completed'
    ? {icon: 'issue-closed', color: 'merged'}
    : {icon: 'skip', color: detail ? 'secondary' : 'danger'};
}
