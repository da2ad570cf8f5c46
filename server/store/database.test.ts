import {createClient} from '@libsql/client';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {Install} from 'server/testing/install';
import {startTestBackend} from 'server/testing/testBackend';

import {openDatabase} from './database';

let folder;

async function write(sql) {
  const db = createClient({url: `file:${join(folder, 'accounts.db')}`});
  await db.executeMultiple(sql);
  db.close();
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'notifications-db-'));
});
afterEach(() => rmSync(folder, {recursive: true}));

test('opens the data of version 1', async () => {
  await write(readFileSync(join(__dirname, 'version1.sql'), 'utf8'));
  const backend = await startTestBackend({DATA_DIR: folder});
  const app = new Install(backend.url, 'the-secret-of-the-version-1-sample');

  expect(await app.accounts()).toEqual([
    {
      id: '6f1c1f0e-3b0a-4c56-9d53-0c5a1e7b2d41',
      userId: 4200000001,
      login: 'sample',
      avatarUrl: 'https://avatars.githubusercontent.com/u/4200000001',
      host: {
        apiUrl: 'https://api.github.com',
        webUrl: 'https://github.com',
        statusUrl: 'https://www.githubstatus.com/api/v2/status.json',
        isDemo: false,
      },
      addedAt: '2027-01-01T00:00:00.000Z',
    },
  ]);
  expect(await app.poll('sample-code')).toEqual({
    status: 'pending',
    interval: 10,
  });
  await backend.close();
});

test('refuses the data of a newer version', async () => {
  await write('PRAGMA user_version = 99');
  await expect(openDatabase(folder)).rejects.toThrow('a newer version');
});
