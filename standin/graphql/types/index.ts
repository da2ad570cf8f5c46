import {withAddresses} from '../../addresses';
import type {Milestone, Release} from '../../world/types';
import {htmlOf} from '../html';
import type {Resolvers} from '../resolvers';
import {StatusCheckRollup} from './checks';
import {Discussion, DiscussionComment} from './discussions';
import {Blob, Commit, Tree, TreeEntry} from './git';
import {Actor, Team} from './people';
import {IssueComment, postResolvers} from './post';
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
  CommitComment: postResolvers,
  Discussion,
  DiscussionComment,
  Release: {
    descriptionHTML: ({body}: Release, call) =>
      htmlOf(call, withAddresses(call, body)),
  },
  Tree,
  TreeEntry,
  Blob,
};
