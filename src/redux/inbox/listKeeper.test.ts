import AsyncStorage from '@react-native-async-storage/async-storage';
import {setTimeout as sleep} from 'node:timers/promises';

import {INBOX_LIMITS} from 'src/domain/inbox/notification';
import {
  loadedInbox,
  setDevice,
  settle,
  swipe,
  unread,
  unreadIds,
  until,
  withQuickTiming,
} from 'test/inbox';
import {launch, restart, signIn, startGitHub} from 'test/phone';

import {TIMING} from './timing';

withQuickTiming();

const sorted = ids => [...ids].sort();
const LIST = {method: 'GET', path: '/notifications'};

test('lists every page, newest first, showing the first before the rest', async () => {
  const github = await startGitHub();
  github.world.populate('ana', 230);
  const held = github.faults.hold({
    ...LIST,
    where: call => call.query.page === '3',
  });
  const session = await signIn(await launch(), github);
  const checking = session.inbox.checkOnce();
  await held.reached;
  expect(unread(session)).toHaveLength(50);

  held.release();
  await checking;
  expect(sorted(unreadIds(session))).toEqual(
    sorted(github.world.unreadIds('ana')),
  );
  const times = unread(session).map(row => row.updatedAt);
  expect(times).toEqual([...times].sort((a, b) => b - a));
});

test('the stored list is there at launch, before any request', async () => {
  const {runtime, session, requests} = await loadedInbox(60);
  const again = await restart(runtime);
  expect(unread(again.activeSession())).toEqual(unread(session));
  expect(requests.all).toEqual([]);
});

test.each([3, 50, 300, 1000])(
  'a quiet poll of %i rows costs at most two requests',
  async count => {
    const {session, requests} = await loadedInbox(count);
    const {rows} = session.store.getState().inbox;
    await session.inbox.checkOnce();
    expect(requests.all.length).toBeLessThanOrEqual(2);
    expect(session.store.getState().inbox.rows).toBe(rows);
  },
);

test('arrivals, new activity and our own clears need no second reading', async () => {
  const {world, session, requests} = await loadedInbox(300);
  swipe(session, unreadIds(session)[10]);
  await settle(session);
  const bumped = world.bump(unreadIds(session)[250]);
  const arrived = world.notify('ana');
  requests.clear();
  await session.inbox.checkOnce();
  expect(unreadIds(session).slice(0, 2)).toEqual([arrived.id, bumped.id]);
  expect(unread(session)).toHaveLength(300);
  expect(requests.all).toHaveLength(2);
});

test.each([0, 299])(
  'notices row %i read elsewhere, though an arrival evens the count',
  async index => {
    const {world, session} = await loadedInbox(300);
    world.markRead(unreadIds(session)[index]);
    world.notify('ana');
    await session.inbox.checkOnce();
    expect(sorted(unreadIds(session))).toEqual(sorted(world.unreadIds('ana')));
  },
);

test.each([
  500,
  403,
  404,
  'cut-off',
  'captive-portal',
  'drop',
  'rate-limit',
  {status: 200, body: {}},
])('a poll that meets %j keeps the list and says why', async fault => {
  const {session, faults} = await loadedInbox(70);
  faults.on(LIST, fault);
  await session.inbox.refresh();
  expect(unread(session)).toHaveLength(70);
  expect(session.store.getState().inbox.failure.message).toMatch(/\w+ \w+/);
});

test('a page that fails drops none of its rows', async () => {
  const {session, faults} = await loadedInbox(160);
  faults.on({...LIST, where: call => call.query.page === '2'}, 502);
  await session.inbox.refresh();
  expect(unread(session)).toHaveLength(160);
});

test('odd items give ordinary rows that can be cleared', async () => {
  const {session, faults, requests} = await loadedInbox(0);
  const body = [
    null,
    {id: '1', subject: null, repository: null, reason: null, updated_at: null},
    {
      id: '2',
      subject: {type: 'constructor', title: ' ', url: null},
      reason: 'new_idea',
      updated_at: '2020-01-01T00:00:00Z',
    },
  ];
  faults.on(LIST, {status: 200, body});
  faults.on({method: 'PATCH'}, {status: 205});
  await session.inbox.refresh();
  expect(unread(session).map(row => row.title)).toEqual([
    'Untitled',
    'Untitled',
  ]);
  swipe(session, '1');
  swipe(session, '2');
  await settle(session);
  expect(requests.find({method: 'PATCH'})).toHaveLength(2);
  expect(unread(session)).toEqual([]);
});

test('past the limit it says so, and what is stored is not taken for complete', async () => {
  jest.replaceProperty(INBOX_LIMITS, 'listed', 100);
  jest.replaceProperty(INBOX_LIMITS, 'stored', 60);
  const {runtime, session} = await loadedInbox(130);
  expect(unread(session)).toHaveLength(100);
  expect(session.store.getState().inbox.isPastLimit).toBe(true);
  const {inbox} = (await restart(runtime)).activeSession().store.getState();
  expect([inbox.rows.length, inbox.cutoff]).toEqual([60, null]);
  jest.restoreAllMocks();
});

test("polls at the host's interval while on screen, and not in the background", async () => {
  TIMING.minPoll = 20;
  const {runtime, world, requests} = await loadedInbox(
    1,
    world => (world.inbox.pollInterval = 0.3),
  );
  setDevice(runtime, {isForeground: true});
  await until(() => requests.find(LIST).length === 3);
  const [first, second] = requests.find(LIST);
  expect(second.startedAt - first.endedAt).toBeGreaterThan(
    world.inbox.pollInterval * 950,
  );

  setDevice(runtime, {isForeground: false});
  await sleep(700);
  expect(requests.find(LIST)).toHaveLength(3);
});

test('neither a swipe nor a quiet poll rewrites the stored list', async () => {
  const {runtime, session} = await loadedInbox(300);
  await runtime.flush();
  (AsyncStorage.setItem as jest.Mock).mockClear();
  for (const id of unreadIds(session).slice(0, 2)) {
    swipe(session, id);
    await settle(session);
  }
  await session.inbox.checkOnce();
  await runtime.flush();
  const keys = (AsyncStorage.setItem as jest.Mock).mock.calls.map(([key]) =>
    key.split(':').pop(),
  );
  expect(new Set(keys)).toEqual(new Set(['queue']));
});
