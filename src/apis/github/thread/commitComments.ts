import {baseName} from 'src/domain/repository/contents';
import type {Comment} from 'src/domain/thread/types';

import {nodesOf} from '../graphql';
import type {CommitCommentThreadFieldsFragment} from '../operations.generated';
import {toComment} from './comments';

const READ_ONLY = {
  reactionGroups: null,
  viewerCanReact: false,
  viewerCanUpdate: false,
  viewerCanDelete: false,
};

/** Comments on one of a pull request's commits, which its timeline shows. */
export function toCommitComments({
  comments,
  commit,
  path,
}: CommitCommentThreadFieldsFragment): Comment[] {
  const commentedOn = path
    ? `${baseName(path)} in ${commit.abbreviatedOid}`
    : `commit ${commit.abbreviatedOid}`;
  return nodesOf(comments).map(node => ({
    ...toComment({...node, ...READ_ONLY, __typename: 'IssueComment'}),
    commentedOn,
  }));
}
