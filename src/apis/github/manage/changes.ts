import type {StateAction} from 'src/domain/manage/rights';
import type {ReactionType} from 'src/domain/reaction';
import type {
  Comment,
  CommonHeader,
  Reactions,
  ThreadHeader,
} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {mutate} from '../graphql';
import {
  AddReactionDocument,
  CloseIssueDocument,
  ClosePullDocument,
  DeleteCommentDocument,
  DeleteDiscussionCommentDocument,
  DeleteReviewCommentDocument,
  LockDocument,
  RemoveReactionDocument,
  ReopenIssueDocument,
  ReopenPullDocument,
  UnlockDocument,
} from '../operations.generated';
import {REACTION_CONTENT, toReactions} from '../thread/comments';

/** Gives the comment's reactions afterwards, if the reply holds them. */
export async function sendReaction(
  github: GitHubClient,
  {id, type, isOn}: {id: string; type: ReactionType; isOn: boolean},
): Promise<Reactions | null> {
  const input = {id, content: REACTION_CONTENT[type]};
  const payload = isOn
    ? (await mutate(github, AddReactionDocument, input)).addReaction
    : (await mutate(github, RemoveReactionDocument, input)).removeReaction;
  return payload?.subject ? toReactions(payload.subject) : null;
}

export async function sendDeletion(
  github: GitHubClient,
  {id, kind}: Comment,
): Promise<void> {
  if (kind === 'comment') await mutate(github, DeleteCommentDocument, {id});
  else if (kind === 'discussionComment')
    await mutate(github, DeleteDiscussionCommentDocument, {id});
  else await mutate(github, DeleteReviewCommentDocument, {id});
}

/** Gives what has changed in the header. */
export async function sendStateAction(
  github: GitHubClient,
  {id, type}: ThreadHeader,
  action: StateAction,
): Promise<Partial<CommonHeader>> {
  const isPull = type === 'PullRequest';
  if (action === 'lock') await mutate(github, LockDocument, {id});
  if (action === 'unlock') await mutate(github, UnlockDocument, {id});
  if (action === 'close') {
    if (isPull) await mutate(github, ClosePullDocument, {id});
    else await mutate(github, CloseIssueDocument, {id});
    return {state: isPull ? 'closed' : 'completed'};
  }
  if (action !== 'reopen') return {locked: action === 'lock'};
  if (!isPull) {
    await mutate(github, ReopenIssueDocument, {id});
    return {state: 'open'};
  }
  const {reopenPullRequest} = await mutate(github, ReopenPullDocument, {id});
  return {state: reopenPullRequest?.pullRequest?.isDraft ? 'draft' : 'open'};
}
