import {ApiError} from '../../apiError';
import type {ApiCall} from '../../call';
import type {Pull} from '../../world/types';
import {type Mutations, nodeOf} from '../resolvers';

const viewedMutation =
  (state: 'VIEWED' | 'UNVIEWED') =>
  (call: ApiCall, input: {pullRequestId: string; path: string}): object => {
    const pull = nodeOf<Pull>(call, input.pullRequestId, 'PullRequest');
    if (!pull.files.some(({filename}) => filename === input.path)) {
      throw new ApiError(422, 'Filepath must be part of pull request');
    }
    (pull.viewed[call.viewer.login] ??= new Map()).set(input.path, state);
    return {pullRequest: pull};
  };

export const fileMutations: Mutations = {
  markFileAsViewed: viewedMutation('VIEWED'),
  unmarkFileAsViewed: viewedMutation('UNVIEWED'),
};
