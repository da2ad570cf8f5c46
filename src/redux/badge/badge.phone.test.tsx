import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackgroundFetchResult, registerTaskAsync} from 'expo-background-fetch';
import * as Notifications from 'expo-notifications';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';

import {createPushGateway} from 'src/device/pushGateway';
import {accountChosen} from 'src/redux/accounts/accountsSlice';
import {deviceChanged} from 'src/redux/device/deviceSlice';
import {createRuntime} from 'src/redux/runtime/runtime';
import {withQuickTiming} from 'test/inbox';
import {launch, restart, signIn, startGitHub} from 'test/phone';
import {renderApp} from 'test/screens';

import {syncBadge} from './badge';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: name =>
    name === 'LauncherBadge' ? mockLauncher : null,
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-fetch', () => ({
  BackgroundFetchResult: {NoData: 1, NewData: 2},
  registerTaskAsync: jest.fn(async () => {}),
}));

withQuickTiming();

const os = jest.mocked(Notifications);
const HINT = /badge stays hidden/;
const written = () => [...shown];
const expectBadge = count => waitFor(() => expect(written().pop()).toBe(count));
const permit = (granted, ios?) =>
  os.getPermissionsAsync.mockResolvedValue({granted, ios} as any);
const press = (role, name) => fireEvent.press(screen.getByRole(role, {name}));
const runTask = () => (jest.mocked(defineTask).mock.lastCall![1] as any)();

/** Every count that reached the icon. */
let shown: number[];
let hasBadges: boolean;
let mockLauncher;
beforeEach(() => {
  shown = [];
  hasBadges = true;
  const show = async count => hasBadges && shown.push(count) > 0;
  mockLauncher = {clear: () => show(0)};
  // On Android, expo-notifications keeps a zero from the launcher.
  os.setBadgeCountAsync.mockImplementation(async count =>
    Platform.OS === 'android' && !count ? true : show(count),
  );
});

let stop = () => {};
afterEach(() => {
  stop();
  jest.clearAllMocks();
});

/** A first launch with three unread, where the prompt gets this answer. */
async function open(answer = true) {
  permit(false);
  os.requestPermissionsAsync.mockImplementation(
    async () => permit(answer) as any,
  );
  const github = await startGitHub();
  const rows = [1, 2, 3].map(() => github.world.notify('ana', {}));
  const runtime = await launch();
  stop = syncBadge(runtime, createPushGateway());
  const session = await signIn(runtime, github);
  expect(os.requestPermissionsAsync).not.toHaveBeenCalled();
  await renderApp(runtime);
  await screen.findByTestId(`inbox-row-${rows[0]!.id}`);
  return {github, runtime, session, rows};
}

async function leaveAndReturn({app}) {
  for (const isForeground of [false, true]) {
    await act(async () => app.dispatch(deviceChanged({isForeground})));
  }
}

test('follows a swipe, Undo and Mark all', async () => {
  await open();
  await expectBadge(3);
  fireEvent(screen.getAllByTestId(/^inbox-row-/)[0]!, 'swipe');
  await expectBadge(2);
  press('button', 'Undo');
  await expectBadge(3);
  press('button', 'Mark all');
  press('button', 'Mark all as read');
  await expectBadge(0);
});

test('follows the active account, and is 0 once it is signed out', async () => {
  const {github, runtime, session} = await open();
  github.world.notify('bo', {});
  await act(() => signIn(runtime, github, 'bo'));
  await expectBadge(1);
  await act(async () =>
    runtime.app.dispatch(accountChosen(session.account().id)),
  );
  await expectBadge(3);
  github.world.revoke('ana');
  await act(() => session.inbox.refresh());
  await expectBadge(0);
});

test('is 0 while switched off', async () => {
  await open();
  await expectBadge(3);
  press('tab', 'Settings');
  press('switch', 'App icon badge');
  await expectBadge(0);
  expect(screen.getByText(/^Off: /)).toBeTruthy();
  press('switch', 'App icon badge');
  await expectBadge(3);
});

test('is 0 with a hint while denied, and asks only once', async () => {
  const {runtime} = await open(false);
  press('tab', 'Settings');
  await screen.findByText(HINT);
  await leaveAndReturn(runtime);
  expect(new Set(written())).toEqual(new Set([0]));

  permit(true);
  await leaveAndReturn(runtime);
  await expectBadge(3);
  expect(screen.queryByText(HINT)).toBeNull();

  permit(true, {allowsBadge: false});
  await leaveAndReturn(runtime);
  await expectBadge(0);
  expect(os.requestPermissionsAsync.mock.calls).toEqual([
    [{ios: {allowBadge: true, allowAlert: false, allowSound: false}}],
  ]);
});

if (Platform.OS === 'android') {
  test.each([
    ['a launcher with no badges', () => (hasBadges = false)],
    ['Expo Go', () => (mockLauncher = null)],
  ])('%s gets no prompt and no switch', async (_, arrange) => {
    arrange();
    await open();
    press('tab', 'Settings');
    await screen.findByText(/^Not available: /);
    expect(screen.queryByRole('switch', {name: 'App icon badge'})).toBeNull();
    expect(os.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(written()).toEqual([]);
  });
}

test('a background launch updates it and stores the list, at most every 15 minutes', async () => {
  permit(true);
  const github = await startGitHub();
  github.world.notify('ana', {});
  const earlier = await launch();
  await (await signIn(earlier, github)).inbox.refresh();
  await earlier.flush();
  earlier.close();
  github.world.notify('ana', {});

  const runtime = createRuntime();
  stop = syncBadge(runtime, createPushGateway());
  expect(await runTask()).toBe(BackgroundFetchResult.NewData);
  expect(written()).toEqual([1, 2]);
  expect(os.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(jest.mocked(registerTaskAsync).mock.lastCall![1]).toMatchObject({
    minimumInterval: 900,
  });

  github.world.notify('ana', {});
  expect(await runTask()).toBe(BackgroundFetchResult.NoData);
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 900_000);
  await runTask();
  now.mockRestore();
  expect(written()).toEqual([1, 2, 3]);

  const {inbox} = (await restart(runtime)).activeSession()!.store.getState();
  expect(Object.keys(inbox.rows)).toHaveLength(3);
});
