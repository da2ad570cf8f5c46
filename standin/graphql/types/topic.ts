import {constantCase, escape, uniq} from 'es-toolkit';

import type {ApiCall} from '../../call';
import {can, canClose} from '../../permissions';
import {timeOf} from '../../world/clock';
import {isComment, isReview} from '../../world/post';
import type {TimelineItem, Topic} from '../../world/types';
import {type PageArgs, connection} from '../connection';
import type {Resolvers} from '../resolvers';
import {postResolvers} from './post';

type TimelineArgs = PageArgs & {since?: string; itemTypes?: string[]};

/** Only its author sees a pending review. */
export const isShown = (item: TimelineItem, {viewer}: ApiCall): boolean =>
  !isReview(item) || item.state !== 'PENDING' || item.author === viewer;

const isLoneReply = (item: TimelineItem): boolean =>
  isReview(item) &&
  item.state === 'COMMENTED' &&
  !item.body &&
  item.comments.length > 0 &&
  item.comments.every(comment => comment !== comment.thread.comments[0]);

const enumName = (type: string): string =>
  constantCase(type).replace('V_2', 'V2');

const canTriage = ({repository}: Topic, call: ApiCall): boolean =>
  can(call, repository, 'TRIAGE');

export const topicResolvers: Resolvers<Topic> = {
  ...postResolvers,
  titleHTML: ({title}) => escape(title),
  closed: ({state}) => state !== 'OPEN',
  assignedActors: ({assignees}) => assignees,
  participants: ({author, timeline}) =>
    uniq([author, ...timeline.filter(isComment).map(one => one.author)]).filter(
      actor => actor?.__typename === 'User',
    ),
  comments({timeline}, _, {orderBy}: {orderBy?: {direction: string}}) {
    const comments = timeline.filter(isComment);
    if (!orderBy) return comments;
    comments.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
    return orderBy.direction === 'DESC' ? comments.reverse() : comments;
  },
  timelineItems({timeline, updatedAt}, call, args: TimelineArgs) {
    const since = args.since ? timeOf(args.since) : '';
    const items = timeline.filter(
      item =>
        isShown(item, call) &&
        (call.world.timeline.showsLoneReplies || !isLoneReply(item)),
    );
    const keep = ({createdAt, __typename}: TimelineItem): boolean =>
      createdAt >= since &&
      (args.itemTypes?.includes(enumName(__typename)) ?? true);
    return {...connection(items, args, keep), updatedAt};
  },
  viewerCanClose: (topic, call) => canClose(call, topic),
  viewerCanReopen: (topic, call) => canClose(call, topic),
  viewerCanLabel: canTriage,
  viewerCanAssign: canTriage,
  viewerCanSetMilestone: canTriage,
  viewerCanUpdateMetadata: canTriage,
  viewerCanDelete: ({repository}, call) => can(call, repository, 'ADMIN'),
  viewerCanSubscribe: () => true,
};
