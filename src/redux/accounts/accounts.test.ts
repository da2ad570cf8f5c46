import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import {callBackend} from 'src/apis/backend/client';
import {awaitApproval, requestCode} from 'src/apis/backend/deviceFlow';
import {config} from 'src/device/config';
import {accountsReply} from 'src/domain/backendContract';
import {clearRows} from 'src/redux/inbox/actions';
import {selectUnread, selectUnreadCount} from 'src/redux/inbox/selectors';
import {setDevice} from 'test/inbox';
import {launch, restart, signIn, startBackend, startGitHub} from 'test/phone';

import {accountChosen} from './accountsSlice';

const INBOX = {path: '/notifications'};
const REFRESH = '/login/oauth/access_token';
const keychainText = () => JSON.stringify([...(SecureStore as any).items]);
const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const records = async () =>
  (await callBackend('GET', '/accounts', accountsReply)).accounts;
const unreadIn = session => selectUnreadCount(session.store.getState());

/** Ana, signed in by the device flow with a token that lasts an hour. */
async function signInByCode() {
  const {github} = await startBackend();
  Object.assign(github.world.device, {logins: ['ana'], tokenSeconds: 3600});
  github.world.notify('ana', {});
  const {signal} = new AbortController();
  const grant = await awaitApproval(await requestCode(), signal, () => {});
  const runtime = await launch();
  await runtime.signIn(grant);
  const session = runtime.activeSession()!;
  await session.persistence.loaded;
  github.requests.clear();
  return {github, runtime, session, ...grant.credentials};
}

describe('an expired token', () => {
  test('is refreshed once for all waiting calls, and the new pair is stored', async () => {
    const {github, runtime, session, token} = await signInByCode();
    github.world.clock.advance(3601);
    await Promise.all(
      Array.from({length: 12}, () => session.github.send(INBOX)),
    );
    expect(github.requests.find(REFRESH)).toHaveLength(1);
    expect(keychainText()).not.toContain(token);

    github.world.clock.advance(3601);
    const later = (await restart(runtime)).activeSession()!;
    expect((await later.github.send(INBOX)).status).toBe(200);
  });

  test('signs out only after a refused refresh and a refused GET /user', async () => {
    const {github, runtime, session} = await signInByCode();
    github.world.revoke('ana');
    await expect(session.github.send(INBOX)).rejects.toThrow('Signed out');
    expect(github.requests.all.map(({path}) => path)).toEqual([
      INBOX.path,
      REFRESH,
      '/user',
    ]);
    expect(runtime.activeSession()).toBeNull();
  });

  test('waits for a backend that is down, which a live token never needs', async () => {
    const {github, runtime, session} = await signInByCode();
    const {backendUrl} = config;
    const broken = await startGitHub();
    broken.faults.on('/auth/*', 'drop');
    config.backendUrl = broken.host.webUrl;
    await session.inbox.refresh();
    expect(unreadIn(session)).toBe(1);
    expect(broken.requests.all).toEqual([]);

    github.world.clock.advance(3601);
    await expect(session.github.send(INBOX)).rejects.toThrow(
      'Could not connect',
    );
    expect(runtime.activeSession()).toBe(session);
    config.backendUrl = backendUrl;
    expect((await session.github.send(INBOX)).status).toBe(200);
  });

  test('is not stored again when its account is removed during the refresh', async () => {
    const {github, runtime, session} = await signInByCode();
    github.world.clock.advance(3601);
    const {reached, release} = github.faults.hold(REFRESH);
    const call = session.github.send(INBOX).catch(() => 'failed');
    await reached;
    await runtime.removeAccount(session.account());
    release();
    expect(await call).toBe('failed');
    expect(keychainText()).not.toMatch(/gh[or]_/);
  });
});

test('a signed-out account keeps its queue, and sends it on its return', async () => {
  const github = await startGitHub();
  github.world.notify('ana', {});
  const first = await launch();
  const {store, inbox} = await signIn(first, github);
  await inbox.refresh();
  github.world.revoke('ana');
  store.dispatch(clearRows(selectUnread(store.getState()), {isHeld: false}));
  await waitFor(() => expect(first.activeSession()).toBeNull());

  const runtime = await restart(first);
  expect(runtime.activeSession()).toBeNull();
  const back = await signIn(runtime, github);
  expect(unreadIn(back)).toBe(0);
  await back.inbox.checkOnce();
  expect(github.world.unreadIds('ana')).toEqual([]);
  expect(runtime.app.getState().accounts.list).toHaveLength(1);
});

test.each(['a restart', 'reconnecting'])(
  'an account removed offline leaves the backend after %s',
  async event => {
    const {runtime, session} = await signInByCode();
    const {backendUrl} = config;
    const broken = await startGitHub();
    broken.faults.on('/accounts/*', 'drop');
    config.backendUrl = broken.host.webUrl;
    setDevice(runtime, {isOnline: false});
    await runtime.removeAccount(session.account());
    await waitFor(() =>
      expect(broken.requests.find('/accounts/*')).toHaveLength(1),
    );
    config.backendUrl = backendUrl;
    expect(await records()).toHaveLength(1);

    const later = event === 'a restart' ? await restart(runtime) : runtime;
    if (later === runtime) setDevice(runtime, {isOnline: true});
    await waitFor(() =>
      expect(later.app.getState().accounts.removedRecordIds).toEqual([]),
    );
    expect(await records()).toEqual([]);
  },
);

test('removal wipes storage, keychain and record, and spares other accounts', async () => {
  const {github, runtime, session, token} = await signInByCode();
  await session.inbox.refresh();
  await session.storage.userData.write('draft', {body: 'unsent'});
  const other = await signIn(runtime, github, 'bo');
  await other.storage.userData.write('draft', {body: 'mine'});
  await runtime.flush();
  const ana = session.account();
  expect(await storedText()).toContain(ana.id);
  expect(await storedText()).not.toMatch(/gh[opr]_/);
  expect(await records()).toHaveLength(1);

  await runtime.removeAccount(ana);
  const later = (await restart(runtime)).activeSession()!;
  expect(await storedText()).not.toContain(ana.id);
  expect(keychainText()).not.toContain(token);
  await waitFor(async () => expect(await records()).toEqual([]));
  expect(await later.storage.userData.read('draft', json => json)).toEqual({
    body: 'mine',
  });
  expect((await later.github.send({path: '/user'})).body).toMatchObject({
    login: 'bo',
  });
});

test('a late reply lands in the account that asked', async () => {
  const github = await startGitHub();
  github.world.populate('ana', 4);
  const runtime = await launch();
  const ana = await signIn(runtime, github);
  const {reached, release} = github.faults.hold({...INBOX, login: 'ana'});
  const late = ana.inbox.refresh();
  await reached;
  const bo = await signIn(runtime, github, 'bo');
  release();
  await late;
  expect([unreadIn(ana), unreadIn(bo)]).toEqual([4, 0]);
});

test('a token reaches only its own host, even for one login on two', async () => {
  const hosts = [await startGitHub(), await startGitHub()];
  const runtime = await launch();
  for (const github of hosts) await signIn(runtime, github);
  for (const {id} of runtime.app.getState().accounts.list) {
    runtime.app.dispatch(accountChosen(id));
    const {github} = runtime.activeSession()!;
    await github.send(INBOX);
    await github.send({path: `${hosts[0]!.host.apiUrl}/user`}).catch(() => {});
  }
  for (const {requests, world} of hosts) {
    const seen = new Set(requests.all.map(({token}) => token));
    expect(seen).toEqual(new Set(world.tokens.keys()));
  }
});
