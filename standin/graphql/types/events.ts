import {postUrl} from '../../addresses';
import type {TimelineEvent, Topic} from '../../world/types';
import type {Resolvers} from '../resolvers';

const TOPIC_FIELDS = [
  'assignable',
  'closable',
  'duplicate',
  'issue',
  'labelable',
  'lockable',
  'pullRequest',
  'subject',
  'target',
];

/** What an event's field holds when its seed does not give it. */
export const eventFields: Resolvers<TimelineEvent> = {
  ...Object.fromEntries(
    TOPIC_FIELDS.map(name => [name, ({topic}: TimelineEvent) => topic]),
  ),
  url: ({topic, databaseId}, call) =>
    `${postUrl(call, topic)}#event-${databaseId}`,
  referencedAt: ({createdAt}) => createdAt,
  commitRepository: ({repository}) => repository,
  isCrossRepository: ({source, repository}) =>
    !!source && (source as Topic).repository !== repository,
  previousReviewState: () => 'CHANGES_REQUESTED',
};
