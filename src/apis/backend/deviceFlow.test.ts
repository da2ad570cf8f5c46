import {config} from 'src/device/config';
import {startBackend, startGitHub} from 'test/phone';

import {awaitApproval, requestCode} from './deviceFlow';

const POLL = '/login/oauth/access_token';
const wait = (code, onPolled = (_: boolean) => {}) =>
  awaitApproval(code, new AbortController().signal, onPolled);

test('outlasts polls that fail, and says when contact is lost', async () => {
  const {github} = await startBackend();
  const code = await requestCode();
  const {backendUrl} = config;
  const broken = await startGitHub();
  broken.faults.on('/auth/*', 'drop');
  config.backendUrl = broken.host.webUrl;
  github.faults.once(POLL, 502);

  const contacts: boolean[] = [];
  const grant = await wait(code, isBackendReachable => {
    contacts.push(isBackendReachable);
    config.backendUrl = backendUrl;
  });
  expect(contacts).toEqual([false, false, true, true]);
  expect(grant).toMatchObject({profile: {login: 'demo'}, host: github.host});
});

test.each([
  ['access_denied', 'denied'],
  ['expired_token', 'expired'],
  ['device_flow_disabled', 'Device flow is off'],
  ['unverified_user_email', 'unverified_user_email'],
])('ends on %s', async (reply, message) => {
  const {github} = await startBackend();
  github.world.device.replies = ['authorization_pending', reply];
  await expect(wait(await requestCode())).rejects.toThrow(message);
});

test('ends when GitHub refuses the token that it has just given', async () => {
  const {github} = await startBackend();
  github.faults.on('/user', 401);
  await expect(wait(await requestCode())).rejects.toThrow('refused sign-in');
});

test('gives up at the expiry time when no poll is answered', async () => {
  const {github} = await startBackend();
  github.faults.on(POLL, 502);
  const code = {...(await requestCode()), expiresIn: 0};
  await expect(wait(code)).rejects.toThrow('expired');
});

test('stops polling once cancelled', async () => {
  const {github} = await startBackend();
  const flow = new AbortController();
  const waiting = awaitApproval(await requestCode(), flow.signal, () =>
    flow.abort(),
  );
  await expect(waiting).rejects.toThrow('aborted');
  expect(github.requests.find(POLL)).toHaveLength(1);
});
