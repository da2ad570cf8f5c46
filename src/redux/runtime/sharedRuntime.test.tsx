import {act, render, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import {defineTask} from 'expo-task-manager';

import {loadedInbox, unreadIds, withQuickTiming} from 'test/inbox';
import {restart} from 'test/phone';
import {createUserData, expectUserData} from 'test/userData';

import {sharedRuntime} from './sharedRuntime';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-fetch', () => ({
  BackgroundFetchResult: {},
  registerTaskAsync: async () => {},
}));
jest.mock('src/device/appBadge', () => ({
  isBadgeAllowed: async () => true,
  requestBadge: async () => {},
  writeBadge: async () => {},
}));

withQuickTiming();

test('the app opened during a background run keeps its own writes and the run’s', async () => {
  const {world, faults, runtime: earlier} = await loadedInbox(3);
  await earlier.flush();
  earlier.close();
  const arrival = world.notify('ana', {}).id;

  const timers = jest.spyOn(global, 'setInterval');
  jest.requireActual('../../../index');
  clearInterval(timers.mock.results.at(-1)!.value);
  timers.mockRestore();
  const {reached, release} = faults.hold('/notifications');
  const task = (jest.mocked(defineTask).mock.lastCall![1] as any)();
  await reached;

  const [App] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<App />);
  await screen.findAllByTestId(/^inbox-row-/);
  let swiped = '';
  act(() => void (swiped = createUserData(sharedRuntime().activeSession())));
  release();
  await act(() => task);
  await screen.findByTestId(`inbox-row-${arrival}`);
  expect(screen.queryByTestId(`inbox-row-${swiped}`)).toBeNull();

  screen.unmount();
  const reopened = (await restart(sharedRuntime())).activeSession();
  expectUserData(reopened, swiped);
  expect(unreadIds(reopened)).toHaveLength(3);
  expect(unreadIds(reopened)).toContain(arrival);
});
