import type * as world from '../../world/types';
import type {Resolvers} from '../resolvers';
import {postResolvers} from './post';

export const Discussion: Resolvers<world.Discussion> = {
  ...postResolvers,
  isAnswered: ({category, answer}) => (category.isAnswerable ? !!answer : null),
};

export const DiscussionComment: Resolvers<world.DiscussionComment> = {
  ...postResolvers,
  discussion: ({topic}) => topic,
  isAnswer: comment => comment.topic.answer === comment,
};
