import {type Client, createClient} from '@libsql/client';
import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

// Entry n takes the file from version n to n + 1. Add entries; never edit one.
// `install` and `code` hold SHA-256 hashes. Times are epoch milliseconds.
const MIGRATIONS = [
  [
    `CREATE TABLE accounts (
      id TEXT PRIMARY KEY,
      install TEXT NOT NULL,
      issuer TEXT NOT NULL,
      user_id INTEGER NOT NULL,
      login TEXT NOT NULL,
      avatar_url TEXT NOT NULL,
      host TEXT NOT NULL,
      added_at INTEGER NOT NULL,
      UNIQUE (install, issuer, user_id)
    ) STRICT`,
    `CREATE TABLE sign_ins (
      install TEXT NOT NULL,
      code TEXT NOT NULL,
      interval REAL NOT NULL,
      polled_at INTEGER NOT NULL,
      expires_at INTEGER NOT NULL,
      PRIMARY KEY (install, code)
    ) STRICT`,
  ],
];

async function migrate(db: Client): Promise<void> {
  const {rows} = await db.execute('PRAGMA user_version');
  const version = Number(rows[0]?.user_version);
  if (version > MIGRATIONS.length) {
    throw new Error('a newer version of this program wrote it');
  }
  await db.execute('PRAGMA journal_mode = WAL');
  await db.batch(
    [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ],
    'write',
  );
}

/** Opens the folder's SQLite file at the newest version, creating both. */
export async function openDatabase(folder: string): Promise<Client> {
  const file = join(folder, 'accounts.db');
  let db: Client | undefined;
  try {
    mkdirSync(folder, {recursive: true, mode: 0o700});
    db = createClient({url: pathToFileURL(file).href});
    await migrate(db);
    return db;
  } catch (cause) {
    db?.close();
    const reason = (cause as Error).message;
    throw new Error(`Cannot open ${file}: ${reason}. Check DATA_DIR.`, {cause});
  }
}
