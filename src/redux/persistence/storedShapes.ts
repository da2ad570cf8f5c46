import * as z from 'zod/mini';

import {REACTION_TYPES} from 'src/domain/reaction';

const HOUR = 3_600_000;
const [text, number, flag] = [z.string(), z.number(), z.boolean()];
const seen = z.record(text, number);

/** Looks at one key of each item: a launch must not wait on thousands. */
const eachHas = (key: string) =>
  z.refine<object>(all =>
    Object.values(all).every(item => Object(item)[key] !== undefined),
  );
const listOf = (key: string) =>
  z.custom<object>(Array.isArray).check(eachHas(key));

// No block lasts longer, so a later end was set by a clock since put right.
const blockEnd = number.check(z.refine(time => time <= Date.now() + HOUR));

/**
 * The fields of each stored entry. No other field reaches storage, and an entry
 * of another shape counts as damaged.
 */
export const STORED = {
  accounts: z.object({
    list: z.array(
      z.object({
        id: text,
        login: text,
        tokenRef: text,
        host: z.object({apiUrl: text, webUrl: text}),
      }),
    ),
    activeId: z.nullable(text),
  }),
  settings: z.object({
    defaultReaction: z.enum(REACTION_TYPES),
    badgeEnabled: flag,
    hasAskedForBadge: flag,
  }),
  inbox: z.object({
    rows: listOf('title'),
    hasLoaded: flag,
    cutoff: z.nullable(number),
    hasHadAny: z.nullable(flag),
  }),
  details: z.object({
    byId: z.custom<object>(all => all === Object(all)).check(eachHas('asOf')),
  }),
  queue: z.object({
    batches: z.array(z.object({id: number, action: text, rows: seen})),
    nextId: number,
    sent: seen,
  }),
  drafts: z.object({
    byKey: z.record(text, z.object({title: text, body: text})),
  }),
  bookmarks: z.object({
    all: z.array(z.object({nodeId: text, kind: text, repo: text, title: text})),
  }),
  searches: z.object({recent: z.array(z.object({query: text}))}),
  connection: z.object({
    blockedUntil: z.object({core: blockEnd, graphql: blockEnd}),
  }),
};

export const STORED_INDEX = z.array(
  z.object({key: text, slot: number, bytes: number}),
);

export const STORED_COPY = z.object({
  thread: z.object({
    title: text,
    opening: z.object({body: text}),
    labels: listOf('name'),
    assignees: listOf('login'),
    timeline: z.object({head: listOf('kind'), tail: listOf('kind')}),
    reviewThreads: listOf('comments'),
  }),
});
