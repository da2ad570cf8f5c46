import {
  type MigrationManifest,
  type PersistedState,
  createMigrate,
} from 'redux-persist';
import * as v from 'valibot';

/** How one slice is stored. Every entry is declared in `storedEntries.ts`. */
export type EntryDefinition = {
  /** User data is backed up and never dropped; a cache is fetched again. */
  area: 'userData' | 'cache';
  /** What to call it when telling the user that it could not be read. */
  label?: string;
  /** The fields that are stored, as they are in the current version. */
  schema: v.ObjectSchema<v.ObjectEntries, undefined>;
  /**
   * `migrations[n]` turns version n - 1 into version n. An entry starts at
   * version 1, and its highest migration is its current version.
   */
  migrations?: Record<number, (previous: never) => object>;
};

const VERSIONED = v.object({
  _persist: v.object({version: v.pipe(v.number(), v.integer())}),
});

export function currentVersion({migrations = {}}: EntryDefinition): number {
  return Math.max(1, ...Object.keys(migrations).map(Number));
}

/**
 * Migrates stored JSON, then validates it. Throws if it is damaged or from a
 * newer version. `_persist.version` in the result is the version that was read.
 */
export async function decodeEntry(
  definition: EntryDefinition,
  json: unknown,
): Promise<NonNullable<PersistedState>> {
  const {version} = v.parse(VERSIONED, json)._persist;
  const target = currentVersion(definition);
  if (version > target) throw new Error(`Version ${version} is too new`);
  const migrate = createMigrate(
    (definition.migrations ?? {}) as MigrationManifest,
  );
  const migrated = await migrate(json as PersistedState, target);
  v.assert(definition.schema, migrated);
  return {...migrated, _persist: {version, rehydrated: true}};
}
