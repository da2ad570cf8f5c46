import type {Mutations} from '../resolvers';
import {commentMutations} from './comments';
import {fileMutations} from './files';
import {metadataMutations} from './metadata';
import {topicMutations} from './topics';

export const mutations: Mutations = {
  ...commentMutations,
  ...fileMutations,
  ...metadataMutations,
  ...topicMutations,
};
