import {Install} from 'server/testing/install';
import {startTestBackend} from 'server/testing/testBackend';

const TOKEN_PATH = '/login/oauth/access_token';
let backend, app, device;

beforeEach(async () => {
  backend = await startTestBackend();
  app = new Install(backend.url);
  device = backend.github.world.device;
});
afterEach(() => {
  jest.restoreAllMocks();
  return backend.close();
});

function skipSeconds(seconds) {
  const then = Date.now() + seconds * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(then);
}

test('is pending twice, then gives a working token and its account', async () => {
  device.logins = ['ana'];
  const {signInId, ...shown} = await app.begin();
  expect(shown).toMatchObject({
    userCode: 'WDJB-MJHT',
    verificationUrl: `${backend.github.host.webUrl}/login/device`,
    expiresIn: 900,
    isDemo: false,
  });
  expect((await app.poll(signInId)).status).toBe('pending');
  expect((await app.poll(signInId)).status).toBe('pending');

  const {credentials, account} = await app.poll(signInId);
  expect(account).toMatchObject({login: 'ana', host: backend.github.host});
  expect(backend.github.world.tokens.get(credentials.token).scopes).toEqual([
    'notifications',
    'read:org',
    'repo',
    'workflow',
  ]);
  expect(await app.accounts()).toEqual([account]);
});

test.each([
  ['access_denied', 'denied'],
  ['expired_token', 'expired'],
  ['token_expired', 'expired'],
  ['incorrect_device_code', 'expired'],
])('%s ends the sign-in as %s', async (code, status) => {
  device.replies = [code];
  expect(await app.poll((await app.begin()).signInId)).toEqual({status});
  expect(await app.accounts()).toEqual([]);
});

test.each([
  ['device_flow_disabled', 'Device flow is off'],
  ['incorrect_client_credentials', 'GITHUB_CLIENT_ID'],
  ['unsupported_grant_type', 'unsupported_grant_type'],
])('%s is explained, at the start and in a poll', async (error, words) => {
  const explained = {
    status: 502,
    body: {message: expect.stringContaining(words), isFinal: true},
  };
  backend.github.faults.once('/login/device/code', {
    status: 400,
    body: {error},
  });
  expect(await app.call('POST', '/auth/device')).toMatchObject(explained);

  device.replies = [error];
  const {signInId} = await app.begin();
  expect(await app.call('POST', '/auth/poll', {signInId})).toMatchObject(
    explained,
  );
});

test('keeps to the interval and to slow_down, across a restart', async () => {
  Object.assign(device, {interval: 5, replies: ['slow_down']});
  const {signInId} = await app.begin();
  expect(await app.poll(signInId)).toEqual({status: 'pending', interval: 5});
  expect(backend.github.requests.find(TOKEN_PATH)).toHaveLength(0);

  skipSeconds(5);
  expect(await app.poll(signInId)).toEqual({status: 'pending', interval: 10});
  await backend.restart();
  skipSeconds(5);
  expect(await app.poll(signInId)).toEqual({status: 'pending', interval: 10});
  expect(backend.github.requests.find(TOKEN_PATH)).toHaveLength(1);

  skipSeconds(5);
  expect((await app.poll(signInId)).status).toBe('granted');
});

test('expires after 15 minutes without asking GitHub', async () => {
  const {signInId} = await app.begin();
  skipSeconds(900);
  expect(await app.poll(signInId)).toEqual({status: 'expired'});
  expect(backend.github.requests.find(TOKEN_PATH)).toHaveLength(0);
});

test('repeats a grant whose reply was lost, or says expired after a restart', async () => {
  device.replies = [];
  const {signInId} = await app.begin();
  const [first, second] = await Promise.all([
    app.poll(signInId),
    app.poll(signInId),
  ]);
  expect(first.status).toBe('granted');
  expect([second, await app.poll(signInId)]).toEqual([first, first]);

  await backend.restart();
  expect(await app.poll(signInId)).toEqual({status: 'expired'});
});

test.each([
  [TOKEN_PATH, 503],
  [TOKEN_PATH, 'drop'],
  [TOKEN_PATH, 'captive-portal'],
  ['/user', 500],
  ['/user', 'cut-off'],
])('goes on after %s fails with %s', async (path, fault) => {
  device.replies = [];
  const {signInId} = await app.begin();
  backend.github.faults.once(path, fault);
  expect(await app.call('POST', '/auth/poll', {signInId})).toMatchObject({
    status: 502,
    body: {message: expect.stringContaining('Try again')},
  });
  expect((await app.poll(signInId)).status).toBe('granted');
});

describe('refresh', () => {
  let account, credentials;
  const refresh = (changes = {}, caller = app) =>
    caller.call('POST', '/auth/refresh', {
      accountId: account.id,
      refreshToken: credentials.refreshToken,
      ...changes,
    });

  beforeEach(async () => {
    device.tokenSeconds = 8 * 3600;
    ({account, credentials} = await app.signIn());
    backend.github.requests.clear();
  });

  test('gives a new pair, and the same again if the reply was lost', async () => {
    const {body} = await refresh();
    expect(body.credentials.refreshToken).not.toBe(credentials.refreshToken);
    expect(backend.github.world.tokens.has(body.credentials.token)).toBe(true);
    expect((await refresh()).body).toEqual(body);
  });

  test('denies a dead token, but does not take an outage for one', async () => {
    expect((await refresh({refreshToken: 'ghr_dead'})).body).toEqual({
      status: 'denied',
    });
    backend.github.faults.once(TOKEN_PATH, 500);
    expect((await refresh()).status).toBe(502);
    expect((await refresh()).body.status).toBe('granted');
  });

  test('sends nothing for another install, or to another host', async () => {
    const denied = {status: 'denied'};
    expect((await refresh({}, new Install(backend.url))).body).toEqual(denied);
    await backend.restart({
      GITHUB_WEB_URL: `${backend.github.host.webUrl}/other`,
    });
    expect((await refresh()).body).toEqual(denied);
    expect(backend.github.requests.all).toEqual([]);
  });
});
