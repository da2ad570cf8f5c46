import {standInClient} from 'test/standInClient';

const s = standInClient();

async function post(path, fields) {
  const reply = await fetch(`${s.host.webUrl}/login/${path}`, {
    method: 'POST',
    headers: {Accept: 'application/json'},
    body: new URLSearchParams({client_id: 'app', ...fields}),
  });
  expect(reply.headers.has('access-control-allow-origin')).toBe(false);
  return reply.json();
}

async function start() {
  const {device_code} = await post('device/code', {scope: 'repo'});
  const grant_type = 'urn:ietf:params:oauth:grant-type:device_code';
  return () => post('oauth/access_token', {device_code, grant_type});
}

test('is pending twice, then gives a token whose refresh works once', async () => {
  s.world.device.tokenSeconds = 60;
  const poll = await start();
  expect((await poll()).error).toBe('authorization_pending');
  expect((await poll()).error).toBe('authorization_pending');
  const {access_token, refresh_token} = await poll();
  const refresh = () =>
    post('oauth/access_token', {grant_type: 'refresh_token', refresh_token});
  expect((await refresh()).access_token).toMatch(/^gho_/);
  expect((await refresh()).error).toBe('bad_refresh_token');
  expect(s.world.tokens.has(access_token)).toBe(false);
});

test('slows down an early poll, and expires the code', async () => {
  s.world.clock.freeze();
  s.world.device.enforceInterval = true;
  const poll = await start();
  expect(await poll()).toMatchObject({error: 'slow_down', interval: 6});
  s.world.clock.advance(900);
  expect((await poll()).error).toBe('expired_token');
});
