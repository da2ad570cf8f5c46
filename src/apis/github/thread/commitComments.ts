import {baseName} from 'src/domain/repository/contents';
import type {Comment} from 'src/domain/thread/types';

import {nodesOf} from '../graphql';
import type {
  CommentFieldsFragment,
  CommitCommentThreadFieldsFragment,
  ReactionFieldsFragment,
} from '../operations.generated';
import {toComment} from './comments';

// GraphQL can neither edit nor delete a commit's comment.
const READ_ONLY = {viewerCanUpdate: false, viewerCanDelete: false};
const NO_REACTIONS = {reactionGroups: null, viewerCanReact: false};

type CommitCommentNode = ReactionFieldsFragment &
  Omit<CommentFieldsFragment, '__typename' | keyof typeof READ_ONLY>;

export function toCommitComment(
  node: CommitCommentNode,
  commentedOn?: string,
): Comment {
  return {
    ...toComment({...node, ...READ_ONLY, __typename: 'IssueComment'}),
    commentedOn,
  };
}

/** Comments on one of a pull request's commits, which its timeline shows. */
export function toCommitComments({
  comments,
  commit,
  path,
}: CommitCommentThreadFieldsFragment): Comment[] {
  const commentedOn = path
    ? `${baseName(path)} in ${commit.abbreviatedOid}`
    : `commit ${commit.abbreviatedOid}`;
  return nodesOf(comments).map(node =>
    toCommitComment({...node, ...NO_REACTIONS}, commentedOn),
  );
}
