import {invert} from 'es-toolkit';

import type {ReactionType} from 'src/domain/reaction';
import {DELETED} from 'src/domain/thread/edits';
import type {Comment, Reactions, Verdict} from 'src/domain/thread/types';

import type {
  CommentFieldsFragment,
  DiscussionCommentFieldsFragment,
  PostFieldsFragment,
  ReactionContent,
  ReactionFieldsFragment,
  ReviewCommentFieldsFragment,
  ReviewFieldsFragment,
} from '../operations.generated';
import {toActor} from '../subjects';

export const REACTION_CONTENT: Record<ReactionType, ReactionContent> = {
  '+1': 'THUMBS_UP',
  '-1': 'THUMBS_DOWN',
  laugh: 'LAUGH',
  confused: 'CONFUSED',
  heart: 'HEART',
  hooray: 'HOORAY',
  rocket: 'ROCKET',
  eyes: 'EYES',
};
const REACTION_OF = invert(REACTION_CONTENT);

const VERDICTS: Record<string, Verdict> = {
  APPROVED: 'approved',
  CHANGES_REQUESTED: 'changesRequested',
  DISMISSED: 'dismissed',
};

export function toVerdict(state: string): Verdict {
  return VERDICTS[state] ?? 'commented';
}

export function toReactions(node: ReactionFieldsFragment): Reactions {
  const reactions: Reactions['reactions'] = {};
  const viewerReactions: ReactionType[] = [];
  for (const group of node.reactionGroups ?? []) {
    const type = REACTION_OF[group.content];
    if (!type || !group.reactors.totalCount) continue;
    reactions[type] = group.reactors.totalCount;
    if (group.viewerHasReacted) viewerReactions.push(type);
  }
  return {reactions, viewerReactions, viewerCanReact: node.viewerCanReact};
}

type Post = PostFieldsFragment &
  ReactionFieldsFragment & {url: string; viewerCanUpdate: boolean};

export function toOpening(post: Post): Comment {
  return {
    ...toReactions(post),
    id: post.id,
    kind: 'opening',
    url: post.url,
    author: toActor(post.author),
    association: post.authorAssociation,
    body: post.body,
    // A review comment is created as a draft, perhaps days before it is sent.
    createdAt: Date.parse(post.publishedAt ?? post.createdAt),
    editedAt: post.lastEditedAt ? Date.parse(post.lastEditedAt) : null,
    viewerDidAuthor: post.viewerDidAuthor,
    viewerCanUpdate: post.viewerCanUpdate,
    viewerCanDelete: false,
  };
}

type CommentNode = ReactionFieldsFragment &
  (
    | CommentFieldsFragment
    | DiscussionCommentFieldsFragment
    | ReviewFieldsFragment
    | ReviewCommentFieldsFragment
  );

export function toComment(node: CommentNode): Comment {
  const comment: Comment = {
    ...toOpening(node),
    viewerCanDelete: node.viewerCanDelete,
    hiddenReason: node.isMinimized
      ? (node.minimizedReason ?? '').toLowerCase().replace('_', '-')
      : undefined,
  };
  switch (node.__typename) {
    case 'IssueComment':
      return {...comment, kind: 'comment'};
    case 'DiscussionComment':
      return {
        ...comment,
        kind: 'discussionComment',
        parentId: node.replyTo?.id,
        isAnswer: node.isAnswer,
        ...(node.deletedAt && DELETED),
      };
    case 'PullRequestReview':
      return {
        ...comment,
        kind: 'review',
        verdict: toVerdict(node.reviewState),
        commitOid: node.reviewedCommit?.oid,
        isPending: node.reviewState === 'PENDING',
        createdAt: Date.parse(node.submittedAt ?? node.createdAt),
      };
    case 'PullRequestReviewComment':
      return {
        ...comment,
        kind: 'reviewComment',
        fullDatabaseId: node.fullDatabaseId ?? undefined,
        isPending: node.commentState === 'PENDING',
      };
  }
}
