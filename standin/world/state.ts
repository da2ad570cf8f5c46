import {memoize} from 'es-toolkit';
import {createHash} from 'node:crypto';

import {Clock, type Time} from './clock';
import type {
  Actor,
  Commit,
  Discussion,
  GraphNode,
  Notification,
  Release,
  Repo,
  Team,
  Token,
  Topic,
} from './types';

export const HOURLY_LIMIT = 5000;
export type Budget = {remaining: number; reset: number};

/** Everything the host knows. Tests may read and change any of it. */
export class WorldState {
  clock = new Clock();
  nodes = new Map<string, GraphNode>();
  /** By login in lower case, a bot's with its `[bot]`. */
  actors = new Map<string, Actor>();
  teams: Team[] = [];
  tokens = new Map<string, Token>();
  /** By full name in lower case, former names included. */
  repos = new Map<string, Repo>();
  notifications = new Map<string, Notification>();
  notificationsBySubject = new Map<
    Topic | Discussion | Release | Commit,
    Notification[]
  >();
  budgets = new Map<string, Budget>();
  /** Mark-all calls that were answered 202 and have yet to finish. */
  sweeps: {dueAt: number; cutOff: Time; threads: Notification[]}[] = [];

  status = {indicator: 'none', description: 'All Systems Operational'};

  inbox = {
    pollInterval: 60,
    /** A mark-all of more threads than this answers 202. */
    sweepLimit: 100,
    /** How long such a mark-all takes. */
    sweepSeconds: 3,
    /** For how long lists and counts still show a thread that was read. */
    lagSeconds: 0,
    /** Some threads sort as if they were up to this much older. */
    disorderDays: 3,
    /** The share of threads whose `last_read_at` is set by reading them. */
    lastReadShare: 0.2,
    /** Organisations whose threads are hidden until single sign-on. */
    ssoOwners: [] as string[],
  };

  timeline = {
    /** Whether a lone reply in a review thread shows as an empty review. */
    showsLoneReplies: false,
  };

  device = {
    interval: 1,
    /** The error codes that each sign-in's polls get before a token. */
    replies: ['authorization_pending', 'authorization_pending'],
    /** Whether polling sooner than the interval earns `slow_down`. */
    enforceInterval: false,
    /** Who approves, in turn. */
    logins: ['demo'],
    /** When set, tokens expire and come with a refresh token. */
    tokenSeconds: null as number | null,
    /** Tokens to hand out by login, in place of new ones. */
    fixedTokens: {} as Record<string, string>,
  };

  // GitHub's ids have passed what a 32-bit integer holds.
  lastId = 3_000_000_000;
}

export const sha = (text: string | Buffer): string =>
  createHash('sha1').update(text).digest('hex');

/** A number from 0 to 1 that looks random, and is the same for the same key. */
export const fractionOf = memoize(
  (key: string): number => parseInt(sha(key).slice(0, 8), 16) / 2 ** 32,
);

/** Gives `fields` an identity, by which `node(id:)` then finds it. */
export function register<Name extends string, Fields extends object>(
  store: WorldState,
  __typename: Name,
  fields: Fields,
): GraphNode<Name> & Fields {
  const databaseId = ++store.lastId;
  const id = `${__typename.replace(/[a-z]/g, '')}_kw${databaseId.toString(36)}`;
  const node = {__typename, id, databaseId, ...fields};
  store.nodes.set(id, node);
  return node;
}
