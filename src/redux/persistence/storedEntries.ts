import * as z from 'zod/mini';

import {FILTER_KEYS} from 'src/domain/inbox/filters';
import {REACTION_TYPES} from 'src/domain/reaction';

import type {EntryDefinition} from './entry';
import {
  detailsToVersion2,
  inboxToVersion2,
  queueToVersion2,
} from './inboxMigrations';

const HOUR = 3_600_000;
const [text, number, flag] = [z.string(), z.number(), z.boolean()];
const versions = z.record(text, number);

/** Checks only one key of each item, so thousands do not slow the launch. */
const eachHas = (key: string) =>
  z.refine<object>(all =>
    Object.values(all).every(item => Object(item)[key] !== undefined),
  );
const listOf = (key: string) =>
  z.custom<object>(Array.isArray).check(eachHas(key));

const mapOf = (key: string) =>
  z.custom<object>(all => all === Object(all)).check(eachHas(key));

// No rate limit lasts over an hour, so a later end came from a wrong clock.
const blockEnd = number.check(z.refine(time => time <= Date.now() + HOUR));

/** The owner of the entries that belong to no account. */
export const APP_OWNER = 'app';

/** Every stored slice, under its key in its store's state. */
export const STORED_ENTRIES = {
  accounts: {
    area: 'userData',
    label: 'accounts',
    schema: z.object({
      list: z.array(
        z.object({
          id: text,
          login: text,
          tokenRef: text,
          host: z.object({apiUrl: text, webUrl: text}),
        }),
      ),
      activeId: z.nullable(text),
      removedRecordIds: z.optional(z.array(text)),
    }),
  },
  settings: {
    area: 'userData',
    label: 'settings',
    schema: z.object({
      defaultReaction: z.enum(REACTION_TYPES),
      badgeEnabled: flag,
      hasAskedForBadge: flag,
      clearAction: z.enum(['read', 'done']),
      rightSwipe: z.enum(['clear', 'snooze']),
    }),
    migrations: {
      2: (settings: object) => ({
        ...settings,
        clearAction: 'read',
        rightSwipe: 'clear',
      }),
    },
  },
  inbox: {
    area: 'cache',
    schema: z.object({
      rows: listOf('title'),
      hasLoaded: flag,
      isComplete: flag,
      isPastLimit: flag,
      verifiedAt: z.nullable(number),
      cutoff: z.nullable(number),
      hasHadAny: z.nullable(flag),
    }),
    migrations: {2: inboxToVersion2},
  },
  details: {
    area: 'cache',
    schema: z.object({
      byId: mapOf('asOf'),
    }),
    migrations: {2: detailsToVersion2},
  },
  queue: {
    area: 'userData',
    label: 'cleared notifications',
    schema: z.object({
      batches: z.array(z.object({id: number, action: text, rows: versions})),
      nextId: number,
      records: mapOf('at'),
      startedKeys: z.array(text),
      sentCount: number,
      notice: z.nullable(z.object({message: text})),
    }),
    migrations: {2: queueToVersion2},
  },
  inboxView: {
    area: 'userData',
    schema: z.object({filter: z.enum(FILTER_KEYS), foldedRepos: z.array(text)}),
  },
  rules: {
    area: 'userData',
    label: 'rules',
    schema: z.object({
      all: z.array(
        z.object({filter: z.enum(FILTER_KEYS), repo: z.optional(text)}),
      ),
    }),
  },
  // Too large to store twice. A draft needs the room more, if the device is full.
  history: {
    area: 'cache',
    schema: z.object({
      clearings: z.array(
        z.object({
          id: number,
          at: number,
          cause: z.object({kind: text}),
          rows: listOf('title'),
        }),
      ),
    }),
  },
  drafts: {
    area: 'userData',
    label: 'drafts',
    schema: z.object({
      byKey: z.record(
        text,
        z.object({
          title: text,
          body: text,
          target: z.optional(z.object({kind: text, repo: text})),
        }),
      ),
    }),
  },
  bookmarks: {
    area: 'userData',
    label: 'bookmarks',
    schema: z.object({
      all: z.array(
        z.object({nodeId: text, kind: text, repo: text, title: text}),
      ),
    }),
  },
  searches: {
    area: 'userData',
    label: 'recent searches',
    schema: z.object({recent: z.array(z.object({query: text}))}),
  },
  visits: {
    area: 'userData',
    label: 'reading positions',
    schema: z.object({byKey: mapOf('readUpTo')}),
  },
  connection: {
    area: 'userData',
    schema: z.object({
      blockedUntil: z.object({core: blockEnd, graphql: blockEnd}),
    }),
  },
} satisfies Record<string, EntryDefinition>;

export type EntryName = keyof typeof STORED_ENTRIES;

export const STORED_INDEX = z.array(
  z.object({key: text, slot: number, bytes: number}),
);

export const STORED_DIFF = z.object({
  page: z.object({files: listOf('path'), pageCount: number}),
});

export const STORED_THREAD = z.object({
  thread: z.object({
    title: text,
    opening: z.object({body: text}),
    labels: listOf('name'),
    assignees: listOf('login'),
    timeline: z.object({head: listOf('kind'), tail: listOf('kind')}),
    reviewThreads: listOf('comments'),
  }),
});
