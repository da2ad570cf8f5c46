import {isFinished, isIssueOrPull} from 'src/domain/subject';
import type {Comment, ThreadHeader} from 'src/domain/thread/types';

const WRITERS = ['WRITE', 'MAINTAIN', 'ADMIN'];

/** GitHub has no `viewerCanMerge`, `viewerCanLock` or `viewerCanComment`. */
export function isWriter(thread: ThreadHeader): boolean {
  return !thread.isArchived && WRITERS.includes(thread.viewerPermission ?? '');
}

const canTriage = (thread: ThreadHeader): boolean => thread.viewerCanLabel;

// Each rule checks the account's permission and the thread's state.
const RULES = {
  close: ({state, viewerCanClose}) => viewerCanClose && !isFinished(state),
  reopen: ({state, viewerCanReopen}) =>
    viewerCanReopen && isFinished(state) && state !== 'merged',
  lock: thread => isWriter(thread) && !thread.locked,
  unlock: thread => isWriter(thread) && thread.locked,
  labels: canTriage,
  assignees: thread => thread.viewerCanAssign,
  // GitHub has no `viewerCan` field for these two. They need the triage role.
  milestone: canTriage,
  reviewers: thread => thread.type === 'PullRequest' && canTriage(thread),
  merge: thread =>
    thread.type === 'PullRequest' &&
    isWriter(thread) &&
    !isFinished(thread.state),
} satisfies Record<string, (thread: ThreadHeader) => boolean>;

type ThreadAction = keyof typeof RULES;
export type StateAction = 'close' | 'reopen' | 'lock' | 'unlock';

export function canDo(thread: ThreadHeader, action: ThreadAction): boolean {
  return isIssueOrPull(thread) && !thread.isArchived && RULES[action](thread);
}

/** Neither an opening post nor a review's summary can be deleted alone. */
export function canDelete(comment: Comment): boolean {
  const {kind, viewerDidAuthor, viewerCanDelete} = comment;
  const isDeletable = kind !== 'opening' && kind !== 'review';
  return isDeletable && viewerDidAuthor && viewerCanDelete;
}
