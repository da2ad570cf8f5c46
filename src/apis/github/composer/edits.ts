import type {EditTarget} from 'src/domain/composer/target';
import type {Comment} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {mutate, query} from '../graphql';
import {
  CurrentBodyDocument,
  EditCommentDocument,
  EditDiscussionCommentDocument,
  EditDiscussionDocument,
  EditIssueDocument,
  EditPullDocument,
  EditReviewCommentDocument,
  EditReviewDocument,
} from '../operations.generated';

const DOCUMENTS = {
  Issue: EditIssueDocument,
  PullRequest: EditPullDocument,
  Discussion: EditDiscussionDocument,
  comment: EditCommentDocument,
  discussionComment: EditDiscussionCommentDocument,
  review: EditReviewDocument,
  reviewComment: EditReviewCommentDocument,
};

/** A post's text as GitHub has it now. */
export async function fetchBody(
  github: GitHubClient,
  id: string,
): Promise<string> {
  const {data, required} = await query(github, CurrentBodyDocument, {id});
  const node = required(data.node);
  return required('body' in node ? node.body : null);
}

/** Resolves to what changed in the post. Safe to repeat. */
export async function saveEdit(
  github: GitHubClient,
  {post, id}: EditTarget,
  body: string,
): Promise<Partial<Comment>> {
  const {edit} = await mutate(github, DOCUMENTS[post], {id, body});
  const editedAt = edit?.post?.lastEditedAt;
  return {
    body: edit?.post?.body ?? body,
    editedAt: editedAt ? Date.parse(editedAt) : null,
  };
}
