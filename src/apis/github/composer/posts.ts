import type {Writing} from 'src/domain/composer/draft';
import type {ReviewStatus} from 'src/domain/composer/review';
import type {NewPostTarget} from 'src/domain/composer/target';
import {
  FAILURES,
  type Failure,
  RequestError,
  toFailure,
} from 'src/domain/failure';
import {splitRepo} from 'src/domain/subject';
import type {Comment} from 'src/domain/thread/types';

import {apiPath} from '../apiPath';
import type {GitHubClient} from '../client';
import {mutate, query} from '../graphql';
import {
  IssueHomeDocument,
  PostCommentDocument,
  PostDiscussionCommentDocument,
  PostIssueDocument,
  PostedReplyDocument,
} from '../operations.generated';
import {toComment} from '../thread/comments';
import {postReview} from './reviews';

/** Empty for a comment that was posted but could not be read back. */
export type Posted = {comment?: Comment; issueNumber?: number};

const PENDING_REVIEW: Failure = {
  kind: 'rejected',
  message:
    'GitHub takes no reply while you have a pending review. Submit that first, with Review in Actions.',
};

async function postIssue(
  github: GitHubClient,
  repo: string,
  writing: Writing,
): Promise<Posted> {
  const {data, required} = await query(
    github,
    IssueHomeDocument,
    splitRepo(repo),
  );
  const repositoryId = required(data.repository).id;
  const {createIssue} = await mutate(github, PostIssueDocument, {
    repositoryId,
    ...writing,
  });
  if (!createIssue?.issue) throw new RequestError(FAILURES.garbled);
  return {issueNumber: createIssue.issue.number};
}

async function postComment(
  github: GitHubClient,
  subjectId: string,
  body: string,
): Promise<Posted> {
  const {addComment} = await mutate(github, PostCommentDocument, {
    subjectId,
    body,
  });
  const node = addComment?.commentEdge?.node;
  return node ? {comment: toComment(node)} : {};
}

async function postInDiscussion(
  github: GitHubClient,
  {discussionId, parentId}: {discussionId: string; parentId?: string},
  body: string,
): Promise<Posted> {
  const {addDiscussionComment} = await mutate(
    github,
    PostDiscussionCommentDocument,
    {discussionId, parentId, body},
  );
  const node = addDiscussionComment?.comment;
  return node ? {comment: toComment(node)} : {};
}

/** By REST: GraphQL would hide the reply in the user's pending review. */
async function postReply(
  github: GitHubClient,
  {repo, number, firstCommentId}: Extract<NewPostTarget, {kind: 'reply'}>,
  body: string,
): Promise<Posted> {
  const reply = await github
    .send<{node_id?: string} | undefined>({
      method: 'POST',
      path: apiPath`/repos/${repo}/pulls/${number}/comments/${firstCommentId}/replies`,
      body: {body},
    })
    .catch((error: unknown) => {
      const isPending = /one pending review/.test(toFailure(error).message);
      throw isPending ? new RequestError(PENDING_REVIEW) : error;
    });
  const id = reply.body?.node_id;
  if (!id) throw new RequestError(FAILURES.garbled);
  const answer = await query(github, PostedReplyDocument, {id}).catch(
    () => null,
  );
  const node = answer?.data.node;
  return node?.__typename === 'PullRequestReviewComment'
    ? {comment: toComment(node)}
    : {};
}

/** Every call makes a new post. `shown` is what a review's composer showed. */
export async function post(
  github: GitHubClient,
  target: NewPostTarget,
  writing: Writing,
  shown?: ReviewStatus,
): Promise<Posted> {
  switch (target.kind) {
    case 'review':
      return {comment: await postReview(github, target, writing, shown)};
    case 'issue':
      return postIssue(github, target.repo, writing);
    case 'comment':
      return target.type === 'Discussion'
        ? postInDiscussion(
            github,
            {discussionId: target.subjectId},
            writing.body,
          )
        : postComment(github, target.subjectId, writing.body);
    case 'nestedReply':
      return postInDiscussion(github, target, writing.body);
    case 'reply':
      return postReply(github, target, writing.body);
  }
}
