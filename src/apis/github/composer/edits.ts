import type {EditTarget} from 'src/domain/composer/target';
import type {Comment} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {mutate} from '../graphql';
import {
  EditCommentDocument,
  EditIssueDocument,
  EditPullDocument,
  EditReviewCommentDocument,
  EditReviewDocument,
} from '../operations.generated';

const DOCUMENTS = {
  Issue: EditIssueDocument,
  PullRequest: EditPullDocument,
  comment: EditCommentDocument,
  review: EditReviewDocument,
  reviewComment: EditReviewCommentDocument,
};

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
