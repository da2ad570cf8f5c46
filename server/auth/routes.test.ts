import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {Install} from 'server/testing/install';
import {startTestBackend} from 'server/testing/testBackend';

let backend, app;

beforeEach(async () => {
  backend = await startTestBackend();
  app = new Install(backend.url);
});
afterEach(() => backend.close());

test('keeps one record for each user of an install, until it is removed', async () => {
  backend.github.world.device.logins = ['ana', 'bo', 'ana'];
  const ana = (await app.signIn()).account;
  const bo = (await app.signIn()).account;
  await app.signIn();
  expect(await app.accounts()).toEqual([ana, bo]);

  expect((await app.call('DELETE', `/accounts/${ana.id}`)).status).toBe(204);
  expect(await app.accounts()).toEqual([bo]);
});

test("an install cannot poll, list or remove another's", async () => {
  backend.github.world.device.replies = [];
  const other = new Install(backend.url);
  const {signInId} = await app.begin();
  expect(await other.poll(signInId)).toEqual({status: 'expired'});
  const {account} = await app.poll(signInId);
  expect(await other.poll(signInId)).toEqual({status: 'expired'});

  expect(await other.accounts()).toEqual([]);
  const removal = await other.call('DELETE', `/accounts/${account.id}`);
  expect(removal.status).toBe(404);
  expect(await app.accounts()).toEqual([account]);
});

test('no token, device code or secret reaches the disk or the log', async () => {
  const logs = ['log', 'warn', 'error'].map(name => jest.spyOn(console, name));
  Object.assign(backend.github.world.device, {tokenSeconds: 60, replies: []});
  const {signInId} = await app.begin();
  const {account, credentials} = await app.poll(signInId);
  const {body} = await app.call('POST', '/auth/refresh', {
    accountId: account.id,
    refreshToken: credentials.refreshToken,
  });

  const disk = readdirSync(backend.dataDir)
    .map(name => readFileSync(join(backend.dataDir, name), 'latin1'))
    .join();
  expect(disk).toContain(account.id);
  const tokens = [credentials, body.credentials].flatMap(Object.values);
  for (const secret of [app.secret, signInId, ...tokens]) {
    expect(disk.includes(secret)).toBe(false);
  }
  logs.forEach(log => expect(log).not.toHaveBeenCalled());
});

test.each([
  ['POST', '/auth/device'],
  ['POST', '/auth/poll'],
  ['POST', '/auth/refresh'],
  ['GET', '/accounts'],
  ['DELETE', '/accounts/1'],
])('%s %s needs a secret too long to guess', async (method, path) => {
  expect((await fetch(backend.url + path, {method})).status).toBe(401);
  const weak = new Install(backend.url, 'short');
  expect((await weak.call(method, path)).status).toBe(401);
});

test.each([
  [400, 'JSON object', '{'],
  [400, 'JSON object', '[]'],
  [400, 'signInId', {signInId: 7}],
  [400, 'signInId', {signInId: 'x'.repeat(513)}],
  [413, '4096 bytes', {signInId: 'x'.repeat(5000)}],
])('a bad body gets %i, naming "%s"', async (status, words, body) => {
  expect(await app.call('POST', '/auth/poll', body)).toMatchObject({
    status,
    body: {message: expect.stringContaining(words)},
  });
});

test('limits the sign-ins that one install starts', async () => {
  for (let count = 0; count < 10; count++) await app.begin();
  const refused = await app.call('POST', '/auth/device');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await new Install(backend.url).begin()).userCode).toBe('WDJB-MJHT');
});

test.each([
  ['false', 429],
  ['true', 200],
])(
  'limits an address; with TRUST_PROXY=%s, another forwarded one gets %i',
  async (TRUST_PROXY, status) => {
    await backend.restart({TRUST_PROXY});
    const startFrom = async address => {
      const headers = {'X-Forwarded-For': address};
      const install = new Install(backend.url, undefined, headers);
      return (await install.call('POST', '/auth/device')).status;
    };
    for (let count = 0; count < 300; count++) await startFrom('first');
    expect(await startFrom('made-up, first')).toBe(429);
    expect(await startFrom('second')).toBe(status);
  },
);

test('200 sign-ins at once, with a restart in the middle, lose and mix nothing', async () => {
  const installs = Array.from({length: 200}, () => new Install(backend.url));
  backend.github.world.device.logins = installs.map(
    (_, index) => `user${index}`,
  );
  let granted = 0;
  let grantedAtRestart, restart;

  // As the app does, ask again when the server could not be reached.
  const withRetries = call =>
    call().catch(async error => {
      if (error.message !== 'fetch failed') throw error;
      await sleep(20);
      return withRetries(call);
    });
  const replies = await Promise.all(
    installs.map(async (install, index) => {
      const {signInId} = await withRetries(() => install.begin());
      let reply;
      do {
        await sleep(index * 3);
        reply = await withRetries(() => install.poll(signInId));
      } while (reply.status === 'pending');
      if (++granted === 40) {
        restart = backend.restart().then(() => (grantedAtRestart = granted));
      }
      return reply;
    }),
  );
  await restart;

  expect(grantedAtRestart).toBeLessThan(200);
  expect(new Set(replies.map(reply => reply.account.login)).size).toBe(200);
  for (const [index, {account, credentials}] of replies.entries()) {
    expect(await installs[index].accounts()).toEqual([account]);
    const owner = backend.github.world.tokens.get(credentials.token).user;
    expect(owner.login).toBe(account.login);
  }
});
