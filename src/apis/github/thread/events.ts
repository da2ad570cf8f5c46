import type {EventType} from 'src/domain/thread/events';
import type {TimelineEvent} from 'src/domain/thread/types';

import type {
  EventFieldsFragment,
  LinkedCommitFragment,
  LinkedSubjectFragment,
} from '../operations.generated';
import {toActor, toLogin} from '../subjects';
import {reviewerName} from './header';

type EventFields = [EventType, (string | null)?, TimelineEvent['link']?];
type Linked = LinkedCommitFragment | LinkedSubjectFragment;

function toLink(node: Linked | null): TimelineEvent['link'] {
  if (!node) return undefined;
  const {url} = node;
  if (node.__typename === 'Commit') {
    return {name: node.abbreviatedOid, title: node.messageHeadline, url};
  }
  const name = `${node.repository.nameWithOwner}#${node.number}`;
  return {name, title: node.title, url};
}

const inWords = (constant: string | null): string | undefined =>
  constant?.toLowerCase().replace(/_/g, ' ');

const WITHOUT_DETAIL: Record<string, EventType> = {
  ReopenedEvent: 'reopened',
  UnlockedEvent: 'unlocked',
  ConvertToDraftEvent: 'drafted',
  ReadyForReviewEvent: 'ready',
  AutoMergeEnabledEvent: 'autoMergeOn',
  AutoMergeDisabledEvent: 'autoMergeOff',
  AddedToMergeQueueEvent: 'queued',
  RemovedFromMergeQueueEvent: 'dequeued',
  HeadRefRestoredEvent: 'branchRestored',
  PinnedEvent: 'pinned',
  UnpinnedEvent: 'unpinned',
  IssueCommentPinnedEvent: 'commentPinned',
  IssueCommentUnpinnedEvent: 'commentUnpinned',
};

function summarize(
  node: EventFieldsFragment,
  isPull: boolean,
): EventFields | undefined {
  switch (node.__typename) {
    case 'LabeledEvent':
      return ['labeled', `“${node.label.name}”`];
    case 'UnlabeledEvent':
      return ['unlabeled', `“${node.label.name}”`];
    case 'AssignedEvent':
      return ['assigned', toActor(node.assignee).login];
    case 'UnassignedEvent':
      return ['unassigned', toActor(node.assignee).login];
    case 'MilestonedEvent':
      return ['milestoned', `“${node.milestoneTitle}”`];
    case 'DemilestonedEvent':
      return ['demilestoned', `“${node.milestoneTitle}”`];
    case 'ReviewRequestedEvent':
      return ['reviewRequested', reviewerName(node.requestedReviewer)];
    case 'ReviewRequestRemovedEvent':
      return ['reviewUnrequested', reviewerName(node.requestedReviewer)];
    case 'ReviewDismissedEvent': {
      const why = node.dismissalMessage ? `: “${node.dismissalMessage}”` : '';
      return ['reviewDismissed', toActor(node.review?.author).login + why];
    }
    case 'RenamedTitleEvent':
      return [
        'renamed',
        `from “${node.previousTitle}” to “${node.currentTitle}”`,
      ];
    case 'CrossReferencedEvent':
      return ['mentioned', null, toLink(node.source)];
    case 'ReferencedEvent':
      return ['referenced', null, toLink(node.referencing)];
    case 'MarkedAsDuplicateEvent':
      return ['duplicate', null, toLink(node.canonical)];
    case 'HeadRefForcePushedEvent':
      return ['forcePushed', node.afterCommit?.abbreviatedOid];
    case 'BaseRefChangedEvent':
      return ['baseChanged', node.currentRefName];
    case 'ClosedEvent': {
      const closer = node.closer && 'url' in node.closer ? node.closer : null;
      const reason = isPull ? null : inWords(node.stateReason);
      return ['closed', reason, toLink(closer)];
    }
    case 'MergedEvent':
      return ['merged', node.mergeRefName];
    case 'LockedEvent':
      return ['locked', inWords(node.lockReason)];
    case 'TransferredEvent':
      return ['transferred', node.fromRepository?.nameWithOwner];
    case 'HeadRefDeletedEvent':
      return ['branchDeleted', node.headRefName];
    case 'DeployedEvent':
      return ['deployed', node.deployment.environment];
    case 'DeploymentEnvironmentChangedEvent':
      return ['deployed', node.deploymentStatus.environment];
    default: {
      const type = WITHOUT_DETAIL[node.__typename];
      return type && [type];
    }
  }
}

/** Null for a type that this version does not know. */
export function toEvent(
  node: EventFieldsFragment,
  isPull: boolean,
): TimelineEvent | null {
  if (node.__typename === 'PullRequestCommit') {
    const {author, committedDate} = node.commit;
    const actor = toActor(author?.user);
    return {
      id: node.id,
      kind: 'event',
      type: 'committed',
      // A commit's author need not have an account.
      actor: author?.user ? actor : {...actor, login: toLogin(author?.name)},
      createdAt: Date.parse(committedDate),
      oid: node.commit.oid,
      link: toLink(node.commit),
    };
  }
  const [type, detail, link] = summarize(node, isPull) ?? [];
  if (!type || !('actor' in node)) return null;
  return {
    id: node.id,
    kind: 'event',
    type,
    actor: toActor(node.actor),
    createdAt: Date.parse(node.createdAt),
    detail: detail ?? undefined,
    link,
    ...(node.__typename === 'HeadRefForcePushedEvent' && {
      oid: node.afterCommit?.oid,
      beforeOid: node.beforeCommit?.oid,
    }),
  };
}
