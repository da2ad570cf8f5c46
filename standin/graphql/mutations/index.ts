import type {Mutations} from '../resolvers';
import {commentMutations} from './comments';
import {fileMutations} from './files';
import {metadataMutations} from './metadata';
import {reviewMutations} from './reviews';
import {topicMutations} from './topics';

export const mutations: Mutations = {
  ...commentMutations,
  ...fileMutations,
  ...metadataMutations,
  ...reviewMutations,
  ...topicMutations,
};
