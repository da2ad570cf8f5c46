import {Install} from './testing/install';
import {startRig} from './testing/rig';

let rig;

beforeEach(async () => {
  rig = await startRig({GITHUB_CLIENT_ID: ' '});
});
afterEach(() => rig.close());

test('with no OAuth app, sign-in opens a demo whose token outlives a restart', async () => {
  const {account, credentials} = await new Install(rig.url).signIn();
  expect(account.host).toEqual({
    apiUrl: `${rig.url}/demo/api`,
    webUrl: `${rig.url}/demo`,
    statusUrl: `${rig.url}/demo/status.json`,
    isDemo: true,
  });
  expect(rig.github.requests.all).toEqual([]);

  await rig.restart();
  const inbox = await fetch(`${account.host.apiUrl}/notifications`, {
    headers: {Authorization: `Bearer ${credentials.token}`},
  });
  expect((await inbox.json()).length).toBeGreaterThan(0);
  expect((await fetch(account.avatarUrl)).status).toBe(200);
});

test('the demo takes a write that has no body and no length', async () => {
  const {account, credentials} = await new Install(rig.url).signIn();
  const inbox = `${account.host.apiUrl}/notifications`;
  const headers = {Authorization: `Bearer ${credentials.token}`};
  const [first, second] = await (await fetch(inbox, {headers})).json();
  const mark = ({id}, method) =>
    fetch(`${inbox}/threads/${id}`, {method, headers});
  expect((await mark(first, 'PATCH')).status).toBe(205);
  expect((await mark(second, 'DELETE')).status).toBe(204);
});

test('the demo is at the address that the caller used', async () => {
  await rig.restart({TRUST_PROXY: 'true'});
  const byName = rig.url.replace('127.0.0.1', 'localhost');
  const proxied = new Install(byName, undefined, {
    'X-Forwarded-Proto': 'https',
  });
  expect(await proxied.begin()).toMatchObject({
    isDemo: true,
    verificationUrl: `${byName.replace('http', 'https')}/demo/login/device`,
  });
});

test('with an OAuth app, there is no demo', async () => {
  await rig.restart({GITHUB_CLIENT_ID: 'real'});
  expect((await fetch(`${rig.url}/demo/status.json`)).status).toBe(404);
});
