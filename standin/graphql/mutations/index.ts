import type {Mutations} from '../resolvers';
import {commentMutations} from './comments';
import {discussionMutations} from './discussions';
import {fileMutations} from './files';
import {metadataMutations} from './metadata';
import {reviewMutations} from './reviews';
import {topicMutations} from './topics';

export const mutations: Mutations = {
  ...commentMutations,
  ...discussionMutations,
  ...fileMutations,
  ...metadataMutations,
  ...reviewMutations,
  ...topicMutations,
};
