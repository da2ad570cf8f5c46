import {setTimeout as sleep} from 'node:timers/promises';

import {
  loadedInbox,
  setDevice,
  settle,
  swipe,
  unreadIds,
  until,
  withQuickTiming,
} from 'test/inbox';

withQuickTiming({settle: 10});

const threadReads = requests =>
  requests.find({
    path: '/graphql',
    where: call => call.operation !== 'RowDetails',
  });
const seed = count => world => {
  for (let i = 0; i < count; i++) world.notify('ana');
};

test('fetches the first 50 threads once, more as those clear, and marks none', async () => {
  const {runtime, world, session, requests} = await loadedInbox(0, seed(55));
  setDevice(runtime, {isForeground: true});
  await until(() => threadReads(requests).length === 50);
  await session.inbox.checkOnce();
  await sleep(100);
  expect(threadReads(requests)).toHaveLength(50);
  expect(world.unreadIds('ana')).toHaveLength(55);

  unreadIds(session)
    .slice(0, 2)
    .forEach(id => swipe(session, id));
  await settle(session);
  await until(() => threadReads(requests).length === 52);
  expect(
    new Set(threadReads(requests).map(call => call.variables.number)).size,
  ).toBe(52);
});

test("waits while the user's own call is in flight", async () => {
  const {runtime, session, faults, requests} = await loadedInbox(0, seed(2));
  const held = faults.hold('/user');
  void session.github.send({path: '/user'});
  setDevice(runtime, {isForeground: true});
  await sleep(300);
  expect(threadReads(requests)).toEqual([]);
  held.release();
  await until(() => threadReads(requests).length === 2);
});

test('stops when the hourly budget is low', async () => {
  const {runtime, world, session, requests} = await loadedInbox(0, seed(5));
  world.budget('ana', 'graphql').remaining = 900;
  setDevice(runtime, {isForeground: true});
  await until(() => Object.keys(session.store.getState().details.byId).length);
  await sleep(200);
  expect(threadReads(requests)).toEqual([]);
});

test('an hour with 300 unread and 30 arrivals spends under a tenth of either limit', async () => {
  const {runtime, world, session, requests} = await loadedInbox(0);
  world.populate('ana', 300);
  setDevice(runtime, {isForeground: true});
  await until(() => threadReads(requests).length >= 50);
  for (let minute = 0; minute < 60; minute++) {
    world.clock.advance(60);
    const before = threadReads(requests).length;
    if (minute % 2) world.notify('ana');
    await session.inbox.checkOnce();
    if (minute % 2) await until(() => threadReads(requests).length > before);
  }
  expect(unreadIds(session)).toHaveLength(330);
  expect(requests.find({method: 'GET'}).length).toBeLessThan(500);
  expect(requests.points({path: '/graphql'})).toBeLessThan(500);
});
