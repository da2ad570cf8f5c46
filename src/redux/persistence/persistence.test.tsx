import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, render, screen} from '@testing-library/react-native';
import * as v from 'valibot';

import {Root} from 'src/navigation/Root';
import {draftSaved} from 'src/redux/composer/draftsSlice';
import {deviceChanged} from 'src/redux/device/deviceSlice';
import {createRuntime} from 'src/redux/runtime/runtime';
import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {limitStorageTo} from 'test/fullStorage';
import {launch, restart, signIn, startGitHub} from 'test/phone';
import {renderApp, shown, tap} from 'test/screens';

import {currentVersion} from './entry';
import {selectIsStorageFull} from './storageStatusSlice';
import {STORED_ENTRIES} from './storedEntries';

const DRAFTS = STORED_ENTRIES.drafts;
const NEXT = currentVersion(DRAFTS) + 1;
const [getItem, setItem] = [AsyncStorage.getItem, AsyncStorage.setItem].map(
  method => jest.mocked(method as any),
);
const [realGet, realSet] = [getItem, setItem].map(mock =>
  mock.getMockImplementation(),
);

afterEach(() => {
  STORED_ENTRIES.drafts = DRAFTS;
  getItem.mockImplementation(realGet);
  jest.useRealTimers();
});

const type = (runtime, body, key = 'a/b#1') =>
  runtime
    .activeSession()
    .store.dispatch(draftSaved({key, writing: {title: '', body}}));
const draftsIn = runtime =>
  runtime.activeSession().store.getState().drafts.byKey;
const storedUnder = (pattern: RegExp) =>
  Object.entries<string>((AsyncStorage as any).__INTERNAL_MOCK_STORAGE__)
    .filter(([key]) => pattern.test(key))
    .map(([, text]) => text);
const storedBody = () =>
  JSON.parse(storedUnder(/^kept:.*:drafts$/)[0]!).byKey['a/b#1'].body;

async function launchWithDraft() {
  const runtime = await launch();
  await signIn(runtime, await startGitHub());
  type(runtime, 'first');
  await runtime.flush();
  return runtime;
}

/** Becomes a later app, in which every draft must have a `language`. */
function upgrade(migration = addLanguage) {
  STORED_ENTRIES.drafts = {
    ...DRAFTS,
    schema: v.object({
      byKey: v.record(v.string(), v.object({language: v.string()})),
    }),
    migrations: {...(DRAFTS as any).migrations, [NEXT]: migration},
  } as any;
}

function addLanguage({byKey}) {
  const drafts = Object.entries<object>(byKey).map(([key, draft]) => [
    key,
    {...draft, language: 'en'},
  ]);
  return {byKey: Object.fromEntries(drafts)};
}

describe('a change of shape', () => {
  test('keeps old drafts, migrates once, and leaves other entries alone', async () => {
    const old = await launchWithDraft();
    const migration = jest.fn(addLanguage);
    upgrade(migration);
    setItem.mockClear();
    const runtime = await restart(await restart(old));
    expect(draftsIn(runtime)).toMatchObject({
      'a/b#1': {body: 'first', language: 'en'},
    });
    expect(migration).toHaveBeenCalledTimes(1);
    const names = setItem.mock.calls.map(([key]) => key.split(':').pop());
    expect(names).toEqual(['drafts', 'drafts']);
  });

  test.each<[string, (runtime) => Promise<unknown>]>([
    [
      'is from a newer version',
      async runtime => {
        upgrade();
        const newer = await restart(runtime);
        await newer.flush();
        newer.close();
        STORED_ENTRIES.drafts = DRAFTS;
      },
    ],
    ['makes its migration throw', async () => upgrade(old => old.no.such)],
    ['is invalid after its migration', async () => upgrade(old => old)],
  ])('sets aside an entry that %s, and says so', async (_case, arrange) => {
    const earlier = await launchWithDraft();
    await arrange(earlier);
    const [original] = storedUnder(/^kept:.*:drafts$/);
    const runtime = await restart(earlier);
    expect(draftsIn(runtime)).toEqual({});
    await runtime.flush();
    expect(storedUnder(/:drafts/)).toEqual([original, original]);

    type(runtime, 'second');
    type(runtime, 'third');
    await runtime.flush();
    expect(storedBody()).toBe('third');
    expect(storedUnder(/^unreadable:/)).toEqual([original]);

    await renderApp(runtime);
    await shown(/was set aside: drafts\.$/);
    await tap('Dismiss');
    expect(screen.queryByText(/set aside/)).toBeNull();
  });
});

test.each(['{"defaultReac', ' ', 'null', '7'])(
  'an entry damaged to %j comes back from its backup, or else is reported',
  async damage => {
    const first = await launch();
    first.app.dispatch(settingsChanged({defaultReaction: 'heart'}));
    await first.flush();
    await AsyncStorage.setItem('kept:app:settings', damage);
    const second = await restart(first);
    expect(second.app.getState()).toMatchObject({
      settings: {defaultReaction: 'heart'},
      storageStatus: {unreadableEntries: []},
    });
    await AsyncStorage.setItem('spare:app:settings', damage);
    const third = await restart(second);
    expect(third.app.getState().settings.defaultReaction).toBe('+1');
    await renderApp(third);
    await shown(/was set aside: settings\.$/);
  },
);

describe('a read that the device fails', () => {
  function failDraftReads(times = Infinity) {
    getItem.mockImplementation(async key => {
      if (key.endsWith(':drafts') && times-- > 0) throw new Error('Locked');
      return realGet(key);
    });
  }

  test('is tried again at once', async () => {
    const earlier = await launchWithDraft();
    failDraftReads(2);
    expect(draftsIn(await restart(earlier))['a/b#1'].body).toBe('first');
  });

  test.each<[string, (runtime) => unknown]>([
    ['Retry', () => tap('Retry')],
    [
      'leaving or returning',
      ({app}) => act(() => app.dispatch(deviceChanged({isForeground: false}))),
    ],
  ])('overwrites nothing, and ends on %s', async (_how, retry) => {
    (await launchWithDraft()).close();
    failDraftReads();
    const runtime = createRuntime();
    render(<Root runtime={runtime} />);
    await shown('Your saved data could not be read');
    await act(() => runtime.flush());
    expect(storedBody()).toBe('first');

    failDraftReads(0);
    await retry(runtime);
    await screen.findByTestId('inbox-list');
    expect(draftsIn(runtime)['a/b#1'].body).toBe('first');
    screen.unmount();
    runtime.close();
  });
});

test('changes reach storage with timers frozen and no flush', async () => {
  const runtime = await launchWithDraft();
  jest.useFakeTimers();
  for (const body of ['as it leaves', 'after it has left']) {
    const written = new Promise(resolve =>
      setItem.mockImplementation(async (key, text) => {
        await realSet(key, text);
        if (key.startsWith('spare:') && text.includes(body)) resolve(key);
      }),
    );
    type(runtime, body);
    await written;
    expect(storedBody()).toBe(body);
  }
});

test('a flush waits for a slow device', async () => {
  const runtime = await launchWithDraft();
  jest.useFakeTimers();
  setItem.mockImplementation(async (key, text) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return realSet(key, text);
  });
  type(runtime, 'slow');
  await jest.advanceTimersByTimeAsync(500);
  type(runtime, 'slower');
  const bodyAtFlush = runtime.flush().then(storedBody);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await bodyAtFlush).toBe('slower');
});

test.each<[string, (runtime) => unknown]>([
  ['in a few seconds', () => jest.advanceTimersByTimeAsync(3000)],
  [
    'on returning to the app',
    ({app}) => {
      app.dispatch(deviceChanged({isForeground: true}));
      return jest.advanceTimersByTimeAsync(0);
    },
  ],
])('once full storage is freed, the draft is saved %s', async (_when, wait) => {
  const runtime = await launchWithDraft();
  const isFull = () => selectIsStorageFull(runtime.app.getState());
  jest.useFakeTimers();
  limitStorageTo(0);
  type(runtime, 'second');
  await jest.advanceTimersByTimeAsync(10_000);
  expect([isFull(), storedBody()]).toEqual([true, 'first']);

  limitStorageTo(Infinity);
  await wait(runtime);
  expect([isFull(), storedBody()]).toEqual([false, 'second']);
});
