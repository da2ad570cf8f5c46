import {join} from 'node:path';

import {startTestBackend} from 'server/testing/testBackend';

import {startServer} from './index';
import {readSettings} from './settings';

test('listens on loopback and uses github.com unless told otherwise', () => {
  expect(readSettings({HOST: '', PORT: ' 9000\r'})).toMatchObject({
    hostname: '127.0.0.1',
    port: 9000,
    trustProxy: false,
    app: {clientId: null, host: {apiUrl: 'https://api.github.com'}},
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['GITHUB_API_URL', 'api.github.com'],
  ['GITHUB_STATUS_URL', 'localhost:9'],
  ['TRUST_PROXY', 'perhaps'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(
    new RegExp(`^${name} must be .*, not "${value}"`),
  );
});

test('says which setting to change when it cannot start', async () => {
  const backend = await startTestBackend();
  const {port} = new URL(backend.url);
  await expect(
    startServer({PORT: port, DATA_DIR: backend.dataDir}),
  ).rejects.toThrow(`Port ${port} is in use`);
  await expect(
    startServer({PORT: '0', DATA_DIR: join(backend.dataDir, 'accounts.db')}),
  ).rejects.toThrow('Check DATA_DIR');
  await backend.close();
});
