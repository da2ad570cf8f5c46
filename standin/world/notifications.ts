import {type Time, timeOf} from './clock';
import {addDiscussion} from './discussions';
import {addUser} from './people';
import type {PostSeed} from './post';
import {addRelease} from './releases';
import {addRepo} from './repos';
import {type WorldState, fractionOf} from './state';
import {addComment, addCommit, addIssue, addPull} from './topics';
import type {
  Commit,
  Discussion,
  Notification,
  Release,
  Repo,
  Topic,
} from './types';

type OtherSubject = Discussion | Release | Commit;

type NotificationSeed = Partial<
  Pick<Notification, 'id' | 'type' | 'title' | 'path' | 'reason' | 'unread'>
> & {
  /** Without one, an Issue or PullRequest notification makes its own. */
  topic?: Topic;
  /** Without one or a `path`, a notification of these types makes its own. */
  subject?: OtherSubject;
  repo?: string | Repo;
  at?: Time;
  lastReadAt?: Time | null;
};

function addOtherSubject(
  store: WorldState,
  {type, repo, title = type, at}: NotificationSeed,
): OtherSubject | undefined {
  if (!title) return undefined;
  if (type === 'Discussion') return addDiscussion(store, repo, {title, at});
  if (type === 'Commit')
    return addCommit(store, addRepo(store, repo), title, {at});
  if (type !== 'Release') return undefined;
  return addRelease(store, repo, {
    name: title,
    tagName: title.split(/[\s:]/)[0],
    at,
  });
}

function describe(subject: OtherSubject): Pick<Notification, 'title' | 'path'> {
  switch (subject.__typename) {
    case 'Discussion':
      return {title: subject.title, path: `discussions/${subject.number}`};
    case 'Release':
      return {
        title: subject.name ?? subject.tagName,
        path: `releases/${subject.databaseId}`,
      };
    case 'Commit':
      return {
        title: subject.message.split('\n')[0]!,
        path: `commits/${subject.oid}`,
      };
  }
}

/** Moves the clock on, so that activity is later than any reply so far. */
function nextSecond(store: WorldState): Time {
  store.clock.advance(1);
  return store.clock.now();
}

/** Adds a thread of any type and reason to a user's inbox. */
export function notify(
  store: WorldState,
  login: string,
  {repo, subject, at = nextSecond(store), ...seed}: NotificationSeed = {},
): Notification {
  const type = (seed.topic ?? subject)?.__typename ?? seed.type ?? 'Issue';
  const other =
    subject ??
    ('path' in seed ? undefined : addOtherSubject(store, {...seed, repo, at}));
  const add = {Issue: addIssue, PullRequest: addPull}[type];
  const topic =
    seed.topic ??
    add?.(store, repo, {at, ...(seed.title && {title: seed.title})}) ??
    null;
  const id = ++store.lastId;
  const notification: Notification = {
    id: String(id),
    user: addUser(store, login),
    repository: (topic ?? other)?.repository ?? addRepo(store, repo),
    title: topic?.title ?? type,
    path: topic
      ? `${type === 'Issue' ? 'issues' : 'pulls'}/${topic.number}`
      : null,
    ...(other && describe(other)),
    reason: 'subscribed',
    unread: true,
    isDone: false,
    isMuted: false,
    updatedAt: at,
    lastReadAt: null,
    readAtMs: null,
    ...seed,
    type,
    topic,
  };
  store.notifications.set(notification.id, notification);
  const about = topic ?? other;
  if (about) {
    const others = store.notificationsBySubject.get(about) ?? [];
    store.notificationsBySubject.set(about, [...others, notification]);
  }
  return notification;
}

/** Finishes the mark-alls that were answered 202 and are due by `ms`. */
export function finishSweeps(store: WorldState, ms = Infinity): void {
  for (const {dueAt, cutOff, threads} of store.sweeps) {
    if (dueAt > ms) continue;
    for (const thread of threads) {
      if (thread.updatedAt <= cutOff) markRead(store, thread.id, dueAt);
    }
  }
  store.sweeps = store.sweeps.filter(sweep => sweep.dueAt > ms);
}

export function notification(store: WorldState, id: string): Notification {
  const found = store.notifications.get(id);
  if (!found) throw new Error(`The stand-in has no notification ${id}`);
  return found;
}

/** New activity: the same id, unread again. A `body` adds a comment. */
export function bump(
  store: WorldState,
  id: string,
  {reason, at = nextSecond(store), ...post}: PostSeed & {reason?: string} = {},
): Notification {
  const thread = notification(store, id);
  if (thread.topic && post.body) addComment(store, thread.topic, {...post, at});
  if (thread.isMuted && reason !== 'mention') return thread;
  return Object.assign(thread, {
    unread: true,
    isDone: false,
    isMuted: false,
    updatedAt: at,
    reason: reason ?? thread.reason,
  });
}

/** Reads a thread, as on the website. */
export function markRead(
  store: WorldState,
  id: string,
  ms = store.clock.ms(),
): void {
  const thread = notification(store, id);
  if (thread.unread) thread.readAtMs = ms;
  thread.unread = false;
  const isRecorded = fractionOf(`last read ${id}`) < store.inbox.lastReadShare;
  thread.lastReadAt = isRecorded ? timeOf(ms) : null;
}

/** Marks a thread unread, as on the website. Its `updated_at` stays. */
export function markUnread(store: WorldState, id: string): void {
  Object.assign(notification(store, id), {unread: true, isDone: false});
}

/** A user's threads, read and unread, newest first. */
export function inboxOf(store: WorldState, login: string): Notification[] {
  finishSweeps(store, store.clock.ms());
  return [...store.notifications.values()]
    .filter(thread => thread.user.login === login)
    .sort(
      (a, b) =>
        Number(b.updatedAt > a.updatedAt) - Number(b.updatedAt < a.updatedAt),
    );
}

export const unreadIds = (store: WorldState, login: string): string[] =>
  inboxOf(store, login)
    .filter(thread => thread.unread)
    .map(thread => thread.id);
