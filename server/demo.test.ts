import {startTestBackend} from 'server/testing/testBackend';

import {Install} from './testing/install';

let backend;

beforeEach(async () => {
  backend = await startTestBackend({GITHUB_CLIENT_ID: ' '});
});
afterEach(() => backend.close());

test('with no OAuth app, sign-in opens a demo whose token outlives a restart', async () => {
  const {account, credentials} = await new Install(backend.url).signIn();
  expect(account.host).toEqual({
    apiUrl: `${backend.url}/demo/api`,
    webUrl: `${backend.url}/demo`,
    statusUrl: `${backend.url}/demo/status.json`,
    isDemo: true,
  });
  expect(backend.github.requests.all).toEqual([]);

  await backend.restart();
  const inbox = await fetch(`${account.host.apiUrl}/notifications`, {
    headers: {Authorization: `Bearer ${credentials.token}`},
  });
  expect((await inbox.json()).length).toBeGreaterThan(0);
  expect((await fetch(account.avatarUrl)).status).toBe(200);
});

test('the demo takes a write that has no body and no length', async () => {
  const {account, credentials} = await new Install(backend.url).signIn();
  const inbox = `${account.host.apiUrl}/notifications`;
  const headers = {Authorization: `Bearer ${credentials.token}`};
  const [first, second] = await (await fetch(inbox, {headers})).json();
  const mark = ({id}, method) =>
    fetch(`${inbox}/threads/${id}`, {method, headers});
  expect((await mark(first, 'PATCH')).status).toBe(205);
  expect((await mark(second, 'DELETE')).status).toBe(204);
});

test('the demo is at the address that the caller used', async () => {
  await backend.restart({TRUST_PROXY: 'true'});
  const byName = backend.url.replace('127.0.0.1', 'localhost');
  const proxied = new Install(byName, undefined, {
    'X-Forwarded-Proto': 'https',
  });
  expect(await proxied.begin()).toMatchObject({
    isDemo: true,
    verificationUrl: `${byName.replace('http', 'https')}/demo/login/device`,
  });
});

test('with an OAuth app, there is no demo', async () => {
  await backend.restart({GITHUB_CLIENT_ID: 'real'});
  expect((await fetch(`${backend.url}/demo/status.json`)).status).toBe(404);
});
