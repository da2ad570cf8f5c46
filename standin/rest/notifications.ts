import {type Context, Hono} from 'hono';

import {ApiError, orNotFound} from '../apiError';
import type {Env} from '../call';
import {SSO_MESSAGE} from '../faults/replies';
import type {World} from '../world';
import {timeOf} from '../world/clock';
import {fractionOf} from '../world/state';
import type {Notification, Repo} from '../world/types';
import {REPO_PATHS, bodyOf, pageOf, repoOf} from './request';
import {notificationJson, subscriptionJson} from './shapes/notification';

const THREAD = '/notifications/threads/:id';
const INBOX = '/notifications';
const LISTS = [INBOX, ...REPO_PATHS.map(path => path + INBOX)];

function requireScope(c: Context<Env>): void {
  const {kind, scopes} = c.var.call.token;
  if (kind === 'fine-grained') {
    throw new ApiError(403, 'Resource not accessible by personal access token');
  }
  if (!scopes.includes('notifications') && !scopes.includes('repo')) {
    throw new ApiError(403, "Missing the 'notifications' scope.");
  }
}

const needsSso = ({inbox}: World, {owner}: Repo): boolean =>
  inbox.ssoOwners.includes(owner.login);

function requireSso(c: Context<Env>, repo: Repo): void {
  const {world, webUrl} = c.var.call;
  if (!needsSso(world, repo)) return;
  const url = `${webUrl}/orgs/${repo.owner.login}/sso`;
  throw new ApiError(403, SSO_MESSAGE, {
    headers: {'X-GitHub-SSO': `required; url=${url}`},
  });
}

function threadsOf(c: Context<Env>): Notification[] {
  requireScope(c);
  const {world, viewer} = c.var.call;
  const repo = c.var.logged.path !== INBOX && repoOf(c);
  if (repo) requireSso(c, repo);
  return world
    .inboxOf(viewer.login)
    .filter(thread => !repo || thread.repository === repo);
}

function threadOf(c: Context<Env>): Notification {
  requireScope(c);
  const {world, viewer} = c.var.call;
  world.finishSweeps(world.clock.ms());
  const any = world.notifications.get(c.req.param('id') ?? '');
  const thread = orNotFound(any?.user === viewer && any);
  requireSso(c, thread.repository);
  return thread;
}

function readTime(value: string, name: string): string {
  if (Number.isNaN(Date.parse(value))) {
    throw new ApiError(422, `Unable to parse ${name}.`);
  }
  return timeOf(value);
}

/** Some threads sort as if minutes older, and one in ten as if days older. */
function sortTime({inbox}: World, {id, updatedAt}: Notification): number {
  const fraction = fractionOf(`order ${id}`);
  const minutes = fraction > 0.7 ? fraction * 10 : 0;
  const days = fraction < 0.1 ? fraction * 10 * inbox.disorderDays : 0;
  return Date.parse(updatedAt) - (minutes + days * 24 * 60) * 60_000;
}

/** The threads for a list: recent reads do not show yet, and SSO hides some. */
function listedThreads(c: Context<Env>): Notification[] {
  const {world} = c.var.call;
  const {lagSeconds, ssoOwners} = world.inbox;
  const seenUpTo = lagSeconds ? world.clock.ms() - lagSeconds * 1000 : Infinity;
  if (ssoOwners.length && c.var.logged.path === INBOX) {
    const ids = ssoOwners.map(login => world.actors.get(login)?.databaseId);
    c.header('X-GitHub-SSO', `partial-results; organizations=${ids.join(',')}`);
  }
  return threadsOf(c)
    .filter(thread => !needsSso(world, thread.repository))
    .map(thread =>
      (thread.readAtMs ?? 0) > seenUpTo ? {...thread, unread: true} : thread,
    );
}

function list(c: Context<Env>): Response {
  const {call} = c.var;
  const {all, participating, since, before} = c.req.query();
  const from = since && readTime(since, 'since');
  const until = before && readTime(before, 'before');
  const threads = listedThreads(c).filter(
    ({unread, reason, updatedAt}) =>
      (unread || all === 'true') &&
      (participating !== 'true' || reason !== 'subscribed') &&
      (!from || updatedAt >= from) &&
      (!until || updatedAt < until),
  );
  c.header('X-Poll-Interval', String(call.world.inbox.pollInterval));
  c.header('ETag', 'W/""');

  // As on GitHub, only new activity counts as a change, and reading does not.
  const newest = threads[0]?.updatedAt;
  if (newest) c.header('Last-Modified', new Date(newest).toUTCString());
  const known = c.req.header('If-Modified-Since');
  const isUnchanged = known
    ? (newest ?? '') <= readTime(known, 'If-Modified-Since request header')
    : c.req.header('If-None-Match') === 'W/""';
  if (isUnchanged) return c.body(null, 304);

  const sorted = threads
    .map(thread => ({thread, time: sortTime(call.world, thread)}))
    .sort((a, b) => b.time - a.time);
  const maxSize = c.var.logged.path === INBOX ? 50 : 100;
  const page = pageOf(c, sorted, {defaultSize: 50, maxSize});
  c.var.logged.threadsSent = page.length;
  return c.json(page.map(({thread}) => notificationJson(call, thread)));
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
  .get(THREAD, c => {
    const thread = threadOf(c);
    c.var.logged.threadsSent = 1;
    return c.json(notificationJson(c.var.call, thread));
  })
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
