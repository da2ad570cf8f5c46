import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen} from '@testing-library/react-native';
import {mapValues} from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';

import {getThreadCache} from 'src/redux/thread/threadCache';
import {limitStorageTo} from 'test/fullStorage';
import {loadedInbox, unread, unreadIds, withQuickTiming} from 'test/inbox';
import {launch, restart, startGitHub} from 'test/phone';
import {renderApp, shown, tap} from 'test/screens';
import sample from 'test/storedVersion1.json';
import {createUserData, expectUserData} from 'test/userData';

withQuickTiming();

const QUEUED = '3000000018';
const KEYS = Object.keys(sample.entries);
const nameOf = (key: string) => key.replace(/:.*:/, ':');

/** Stores the sample, on a host that does not answer, after `damage`. */
async function install(damage = (_name: string, text: string) => text) {
  const github = await startGitHub();
  github.faults.on({}, 'drop');
  const place = new URL(github.host.apiUrl).host;
  const textOf = value =>
    JSON.stringify(value).replaceAll('127.0.0.1:0', place);
  for (const [key, value] of Object.entries(sample.entries)) {
    await AsyncStorage.setItem(key, damage(nameOf(key), textOf(value)));
  }
  for (const [key, value] of Object.entries(sample.secure)) {
    await SecureStore.setItemAsync(key, damage('token', textOf(value)));
  }
}

function expectAllUserData(runtime) {
  const {accounts, settings} = runtime.app.getState();
  expect(accounts.list.map(({login}) => login)).toEqual(['bo', 'ana']);
  expect(settings).toMatchObject({
    defaultReaction: 'heart',
    badgeEnabled: false,
  });
  expect(runtime.activeSession().account().login).toBe('ana');
  expectUserData(runtime.activeSession(), QUEUED);
}

test('what version 1 stored opens whole, with no answer from the host', async () => {
  await install();
  const runtime = await launch();
  const session = runtime.activeSession()!;
  expectAllUserData(runtime);
  expect(runtime.app.getState().storageStatus.unreadableEntries).toEqual([]);
  expect(await session.credentials.token()).toBe('sample-token');
  expect(session.store.getState().connection.blockedUntil.graphql).toBe(1e12);
  const titles = unread(session).map(({title}) => title);
  expect(titles).toEqual(['Crash on start', 'Faster start']);

  await renderApp(runtime);
  await tap('Drafts · 1');
  await shown('New comment · lantern/docs #7');
  await shown('Half a thought 🙂');
  await tap('Back');
  await shown(/Approved: A review comment/);
  await tap(/Faster start/);
  await shown('A first comment');
  await shown('A review comment');
});

const inEachField = change => text =>
  JSON.stringify(mapValues(JSON.parse(text), change));
const DAMAGES: Record<string, (text: string) => string> = {
  'cut short': text => text.slice(0, text.length / 2),
  'an empty object': () => '{}',
  'a list of nulls': () => '[null]',
  'nulls for fields': inEachField(() => null),
  'nulls for items': inEachField(field => {
    if (Array.isArray(field)) return field.map(() => null);
    return field && typeof field === 'object'
      ? mapValues(field, () => null)
      : field;
  }),
};

describe.each(Object.entries(DAMAGES))('an entry that is %s', (_how, spoil) => {
  const installWith = (victim: string) =>
    install((name, text) => (name === victim ? spoil(text) : text));

  test.each(KEYS.map(nameOf))('costs at most a cache: %s', async victim => {
    await installWith(victim);
    const runtime = await launch();
    const session = runtime.activeSession()!;
    expectAllUserData(runtime);
    const {details, connection} = session.store.getState();
    expect(connection.blockedUntil).toEqual({core: 0, graphql: 1e12});
    expect(unread(session)).toHaveLength(victim === 'cache:inbox' ? 0 : 2);
    expect(Object.keys(details.byId)).toHaveLength(
      victim === 'cache:details' ? 0 : 4,
    );
    const copy = await getThreadCache(session.storage.cache).read(
      'harbor/engine#1',
    );
    expect(copy === null).toBe(victim.startsWith('cache:thread'));
  });
});

test.each(['{"tok', '{}'])(
  'a token damaged to %s asks for a sign-in, and keeps the data',
  async damaged => {
    await install((name, text) => (name === 'token' ? damaged : text));
    const runtime = await launch();
    const session = runtime.activeSession()!;
    await renderApp(runtime);
    await shown('ana was signed out.');
    expectUserData(session, QUEUED);
  },
);

test('on a full device the caches make way, and the inbox is fetched again', async () => {
  const {runtime, session} = await loadedInbox(30);
  await runtime.flush();
  const stored = (AsyncStorage as any).__INTERNAL_MOCK_STORAGE__;
  limitStorageTo(Object.values(stored).join('').length);
  const swiped = createUserData(session);

  const later = await restart(runtime);
  const reopened = later.activeSession()!;
  expectUserData(reopened, swiped);
  expect(unread(reopened)).toEqual([]);
  await renderApp(later);
  await act(() => reopened.inbox.checkOnce());
  expect(unreadIds(reopened)).toHaveLength(29);
  expect(screen.getByTestId('unread-count')).toHaveTextContent('29');
});
