import {type Context, Hono} from 'hono';

import type {Env} from '../call';
import {Refusal, found} from '../refusal';
import {timeOf} from '../world/clock';
import type {Notification} from '../world/types';
import {REPO_PATHS, bodyOf, pageOf, repoOf} from './request';
import {notificationJson, subscriptionJson} from './shapes/notification';

const THREAD = '/notifications/threads/:id';
const INBOX = '/notifications';
const LISTS = [INBOX, ...REPO_PATHS.map(path => path + INBOX)];

function requireScope(c: Context<Env>): void {
  const {kind, scopes} = c.var.call.token;
  if (kind === 'fine-grained') {
    throw new Refusal(403, 'Resource not accessible by personal access token');
  }
  if (!scopes.includes('notifications') && !scopes.includes('repo')) {
    throw new Refusal(403, "Missing the 'notifications' scope.");
  }
}

function threadsOf(c: Context<Env>): Notification[] {
  requireScope(c);
  const {world, viewer} = c.var.call;
  const repo = c.var.logged.path !== INBOX && repoOf(c);
  return world
    .inboxOf(viewer.login)
    .filter(thread => !repo || thread.repository === repo);
}

function threadOf(c: Context<Env>): Notification {
  requireScope(c);
  const {world, viewer} = c.var.call;
  const thread = world.notifications.get(c.req.param('id') ?? '');
  return found(thread?.user === viewer && thread);
}

function readTime(value: string, name: string): string {
  if (Number.isNaN(Date.parse(value))) {
    throw new Refusal(422, `Unable to parse ${name}.`);
  }
  return timeOf(value);
}

/** Some threads sort as if up to ten minutes older, the same on every call. */
function looseRank({id, updatedAt}: Notification): number {
  const luck = Number(id) % 37 || 0;
  return Date.parse(updatedAt) - (luck < 11 ? luck * 60_000 : 0);
}

function list(c: Context<Env>): Response {
  const {call} = c.var;
  const {all, participating, since, before} = c.req.query();
  const from = since && readTime(since, 'since');
  const until = before && readTime(before, 'before');
  const inbox = threadsOf(c);
  const threads = inbox.filter(
    ({unread, reason, updatedAt}) =>
      (unread || all === 'true') &&
      (participating !== 'true' || reason !== 'subscribed') &&
      (!from || updatedAt >= from) &&
      (!until || updatedAt < until),
  );
  c.header('X-Poll-Interval', String(call.world.inbox.pollInterval));
  c.header('ETag', 'W/""');

  // The trap: only new activity counts as a change, and reading does not.
  const newest = threads[0]?.updatedAt;
  if (newest) c.header('Last-Modified', new Date(newest).toUTCString());
  const known = c.req.header('If-Modified-Since');
  const isUnchanged = known
    ? (newest ?? '') <= readTime(known, 'If-Modified-Since request header')
    : c.req.header('If-None-Match') === 'W/""';
  if (isUnchanged) return c.body(null, 304);

  threads.sort((a, b) => looseRank(b) - looseRank(a));
  const most = c.var.logged.path === INBOX ? 50 : 100;
  const page = pageOf(c, threads, {usual: 50, most});
  return c.json(page.map(thread => notificationJson(call, thread)));
}

function markAll(c: Context<Env>): Response {
  const {world} = c.var.call;
  const {last_read_at = world.clock.now()} = bodyOf<{last_read_at: string}>(c);
  const cutOff = readTime(last_read_at, 'last_read_at');
  const threads = threadsOf(c).filter(
    thread => thread.unread && thread.updatedAt <= cutOff,
  );
  if (threads.length <= world.inbox.sweepLimit) {
    for (const {id} of threads) world.markRead(id);
    return c.body(null, 205);
  }
  const dueAt = world.clock.ms() + world.inbox.sweepSeconds * 1000;
  world.sweeps.push({dueAt, cutOff, threads});
  const message =
    "Unread notifications couldn't be marked in a single request. Notifications are being marked as read in the background.";
  return c.json({message}, 202);
}

export const notifications = new Hono<Env>()
  .on('GET', LISTS, list)
  .on('PUT', LISTS, markAll)
  .get(THREAD, c => c.json(notificationJson(c.var.call, threadOf(c))))
  .patch(THREAD, c => {
    c.var.call.world.markRead(threadOf(c).id);
    return c.body(null, 205);
  })
  .delete(THREAD, c => {
    const thread = threadOf(c);
    c.var.call.world.markRead(thread.id);
    thread.isDone = true;
    return c.body(null, 204);
  })
  .get(`${THREAD}/subscription`, c =>
    c.json(subscriptionJson(c.var.call, threadOf(c))),
  )
  .put(`${THREAD}/subscription`, c => {
    const thread = threadOf(c);
    thread.isMuted = bodyOf<{ignored: boolean}>(c).ignored === true;
    return c.json(subscriptionJson(c.var.call, thread));
  })
  .delete(`${THREAD}/subscription`, c => {
    threadOf(c).isMuted = false;
    return c.body(null, 204);
  });
