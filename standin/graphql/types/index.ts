import type {Milestone} from '../../world/types';
import type {Resolvers} from '../resolvers';
import {StatusCheckRollup} from './checks';
import {Blob, Commit, Tree, TreeEntry} from './git';
import {Actor, Team} from './people';
import {CommitComment, IssueComment} from './post';
import {PullRequest} from './pull';
import {Query} from './query';
import {Repository} from './repository';
import {
  PullRequestReview,
  PullRequestReviewComment,
  PullRequestReviewThread,
} from './reviews';
import {topicResolvers} from './topic';

export const resolversByType: Record<string, Resolvers<never>> = {
  Query,
  User: Actor,
  Bot: Actor,
  Organization: Actor,
  Team,
  Repository,
  Milestone: {closed: ({state}: Milestone) => state === 'CLOSED'},
  Issue: topicResolvers,
  IssueComment,
  PullRequest,
  PullRequestReview,
  PullRequestReviewComment,
  PullRequestReviewThread,
  StatusCheckRollup,
  Commit,
  CommitComment,
  Tree,
  TreeEntry,
  Blob,
};
