import * as v from 'valibot';

import {FILTER_KEYS} from 'src/domain/inbox/filters';
import {REACTION_TYPES} from 'src/domain/reaction';

import type {EntryDefinition} from './entry';
import {
  detailsToVersion2,
  inboxToVersion2,
  queueToVersion2,
} from './inboxMigrations';

const HOUR = 3_600_000;
const [text, number, flag] = [v.string(), v.number(), v.boolean()];

// Valibot takes an array for a record, and JSON would drop the keys added to it.
const isMap = (all: unknown): boolean =>
  all === Object(all) && !Array.isArray(all);
const recordOf = (item: v.GenericSchema) =>
  v.pipe(v.custom<Record<string, unknown>>(isMap), v.record(text, item));

/** Checks only one key of each item, so thousands do not slow the launch. */
const eachHas = (key: string) =>
  v.check<object>(all =>
    Object.values(all).every(item => item?.[key] !== undefined),
  );
const listOf = (key: string) =>
  v.pipe(v.custom<object>(Array.isArray), eachHas(key));
const mapOf = (key: string) => v.pipe(v.custom<object>(isMap), eachHas(key));

// No rate limit lasts over an hour, so a later end came from a wrong clock.
const blockEnd = v.pipe(
  number,
  v.check(time => time <= Date.now() + HOUR),
);

/** A schema for each of a week's clears would slow the launch. */
function isClearing(json: unknown): boolean {
  const {id, at, cause, rows} = Object(json);
  return (
    typeof id === 'number' &&
    typeof at === 'number' &&
    typeof cause?.kind === 'string' &&
    Array.isArray(rows) &&
    rows.every(row => row?.title !== undefined)
  );
}

// Too large to store twice. A draft needs the room more, if the device is full.
const HISTORY: EntryDefinition = {
  area: 'cache',
  schema: v.object({clearings: v.array(v.custom(isClearing))}),
};

/** The owner of the entries that belong to no account. */
export const APP_OWNER = 'app';

/** Every stored slice, under its key in its store's state. */
export const STORED_ENTRIES = {
  accounts: {
    area: 'userData',
    label: 'accounts',
    schema: v.object({
      list: v.array(
        v.object({
          id: text,
          login: text,
          tokenRef: text,
          host: v.object({apiUrl: text, webUrl: text}),
        }),
      ),
      activeId: v.nullable(text),
      removedRecordIds: v.optional(v.array(text)),
    }),
  },
  settings: {
    area: 'userData',
    label: 'settings',
    schema: v.object({
      defaultReaction: v.picklist(REACTION_TYPES),
      badgeEnabled: flag,
      hasAskedForBadge: flag,
      clearAction: v.picklist(['read', 'done']),
      rightSwipe: v.picklist(['clear', 'snooze']),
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
    schema: v.object({
      rows: listOf('title'),
      hasLoaded: flag,
      isComplete: flag,
      isPastLimit: flag,
      verifiedAt: v.nullable(number),
      cutoff: v.nullable(number),
      hasHadAny: v.nullable(flag),
    }),
    migrations: {2: inboxToVersion2},
  },
  details: {
    area: 'cache',
    schema: v.object({
      byId: mapOf('asOf'),
    }),
    migrations: {2: detailsToVersion2},
  },
  queue: {
    area: 'userData',
    label: 'cleared notifications',
    schema: v.object({
      batches: v.array(
        v.object({id: number, action: text, rows: recordOf(number)}),
      ),
      nextId: number,
      records: mapOf('at'),
      startedKeys: v.array(text),
      sentCount: number,
      notice: v.nullable(v.object({message: text})),
    }),
    migrations: {2: queueToVersion2},
  },
  inboxView: {
    area: 'userData',
    schema: v.object({
      filter: v.picklist(FILTER_KEYS),
      foldedRepos: v.array(text),
    }),
  },
  rules: {
    area: 'userData',
    label: 'rules',
    schema: v.object({
      all: v.array(
        v.object({filter: v.picklist(FILTER_KEYS), repo: v.optional(text)}),
      ),
    }),
  },
  history: HISTORY,
  settledHistory: HISTORY,
  drafts: {
    area: 'userData',
    label: 'drafts',
    schema: v.object({
      byKey: recordOf(
        v.object({
          title: text,
          body: text,
          target: v.optional(v.object({kind: text, repo: text})),
        }),
      ),
    }),
  },
  bookmarks: {
    area: 'userData',
    label: 'bookmarks',
    schema: v.object({
      all: v.array(
        v.object({nodeId: text, kind: text, repo: text, title: text}),
      ),
    }),
  },
  searches: {
    area: 'userData',
    label: 'recent searches',
    schema: v.object({recent: v.array(v.object({query: text}))}),
  },
  visits: {
    area: 'userData',
    label: 'reading positions',
    schema: v.object({byKey: mapOf('readUpTo')}),
  },
  connection: {
    area: 'userData',
    schema: v.object({
      blockedUntil: v.object({core: blockEnd, graphql: blockEnd}),
    }),
  },
} satisfies Record<string, EntryDefinition>;

export type EntryName = keyof typeof STORED_ENTRIES;

export const STORED_INDEX = v.array(
  v.object({key: text, slot: number, bytes: number}),
);

export const STORED_DIFF = v.object({
  page: v.object({files: listOf('path'), pageCount: number}),
});

export const STORED_THREAD = v.object({
  thread: v.object({
    title: text,
    opening: v.object({body: text}),
    labels: listOf('name'),
    assignees: listOf('login'),
    timeline: v.object({head: listOf('kind'), tail: listOf('kind')}),
    reviewThreads: listOf('comments'),
  }),
});
