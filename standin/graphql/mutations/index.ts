import type {Mutations} from '../resolvers';
import {commentMutations} from './comments';
import {metadataMutations} from './metadata';
import {topicMutations} from './topics';

export const mutations: Mutations = {
  ...commentMutations,
  ...metadataMutations,
  ...topicMutations,
};
