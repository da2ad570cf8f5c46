import {postUrl, withAddresses} from '../../addresses';
import type {ApiCall} from '../../call';
import {
  authorAssociation,
  can,
  canComment,
  canEdit,
  topicOf,
} from '../../permissions';
import type {AnyPost, Comment} from '../../world/types';
import {htmlOf, textOf} from '../html';
import type {Resolvers} from '../resolvers';

const REACTIONS = [
  'THUMBS_UP',
  'THUMBS_DOWN',
  'LAUGH',
  'HOORAY',
  'CONFUSED',
  'HEART',
  'ROCKET',
  'EYES',
];

/** All eight reaction groups, including empty ones. */
export const reactionGroups = (post: AnyPost, {viewer}: ApiCall): object[] =>
  REACTIONS.map(content => {
    const users = post.reactions
      .filter(reaction => reaction.content === content)
      .map(({user}) => user);
    const viewerHasReacted = users.includes(viewer);
    return {content, subject: post, users, reactors: users, viewerHasReacted};
  });

/** What issues, pull requests, comments and reviews have in common. */
export const postResolvers: Resolvers<AnyPost> = {
  url: (post, call) => postUrl(call, post),
  resourcePath: (post, call) => postUrl({...call, webUrl: ''}, post),
  fullDatabaseId: ({databaseId}) => String(databaseId),
  body: ({body}, call) => withAddresses(call, body),
  bodyText: ({body}, call) => textOf(withAddresses(call, body)),
  bodyHTML: ({body}, call) => htmlOf(call, withAddresses(call, body)),
  authorAssociation,
  publishedAt: ({createdAt}) => createdAt,
  editor: ({lastEditedAt, author}) => lastEditedAt && author,
  includesCreatedEdit: ({lastEditedAt}) => lastEditedAt !== null,
  isMinimized: ({minimizedReason}) => minimizedReason !== null,
  reactionGroups,
  reactions: ({reactions}, _, {content}: {content?: string}) =>
    reactions.filter(reaction => !content || reaction.content === content),
  pullRequest(post) {
    const topic = topicOf(post);
    return topic?.__typename === 'PullRequest' ? topic : null;
  },
  viewerDidAuthor: ({author}, {viewer}) => author === viewer,
  viewerCanReact: (post, call) => canComment(call, post),
  viewerCanUpdate: (post, call) => canEdit(call, post),
  viewerCanDelete: (post, call) => canEdit(call, post),
  viewerCanMinimize: ({repository}, call) => can(call, repository, 'WRITE'),
};

export const IssueComment: Resolvers<Comment> = {
  ...postResolvers,
  issue: ({topic}) => ({...topic, __typename: 'Issue'}),
};
