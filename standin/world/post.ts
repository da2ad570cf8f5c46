import type {Time} from './clock';
import {actorOf, addUser} from './people';
import type {WorldState} from './state';
import type {
  Actor,
  ActorRef,
  AnyPost,
  Comment,
  Commit,
  Discussion,
  Repo,
  TimelineItem,
  Topic,
} from './types';

export type PostSeed = {
  author?: ActorRef;
  /** `{{web}}` in it becomes the stand-in's web address. */
  body?: string;
  at?: Time;
  editedAt?: Time;
  /** Hides it as `spam`, `off-topic`, `outdated` and so on. */
  minimizedReason?: string;
  /** Logins by reaction, such as `{HEART: ['ines']}`. */
  reactions?: Record<string, string[]>;
};

/** The fields that every kind of post has. */
export function postFields(
  store: WorldState,
  repository: Repo,
  {at = store.clock.now(), reactions = {}, ...seed}: PostSeed,
): Omit<Comment, '__typename' | 'id' | 'databaseId' | 'topic'> {
  return {
    repository,
    author: actorOf(store, seed.author),
    body: seed.body ?? '',
    createdAt: at,
    updatedAt: seed.editedAt ?? at,
    lastEditedAt: seed.editedAt ?? null,
    minimizedReason: seed.minimizedReason ?? null,
    reactions: Object.entries(reactions).flatMap(([content, logins]) =>
      logins.map(login => ({content, user: addUser(store, login)})),
    ),
  };
}

/** A user's own activity moves their thread without making it unread. */
export function moveOwnThread(
  store: WorldState,
  subject: Topic | Discussion | Commit,
  actor: Actor | null,
  at: Time,
): void {
  for (const thread of store.notificationsBySubject.get(subject) ?? []) {
    if (thread.user === actor && thread.updatedAt < at) thread.updatedAt = at;
  }
}

/** Adds an item to its timeline, in order of time. */
export function append<Item extends TimelineItem>(
  store: WorldState,
  item: Item,
): Item {
  const {topic, createdAt} = item;
  const before = topic.timeline.findLastIndex(
    other => other.createdAt <= createdAt,
  );
  topic.timeline.splice(before + 1, 0, item);
  if (topic.updatedAt < createdAt) topic.updatedAt = createdAt;
  const actor = 'actor' in item ? item.actor : item.author;
  moveOwnThread(store, topic, actor, createdAt);
  return item;
}

export const isComment = (item: TimelineItem): item is Comment =>
  item.__typename === 'IssueComment';

export const isReview = (
  item: TimelineItem,
): item is Extract<AnyPost, {__typename: 'PullRequestReview'}> =>
  item.__typename === 'PullRequestReview';
