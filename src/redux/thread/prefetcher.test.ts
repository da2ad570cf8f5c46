import {swipe, unreadIds} from 'test/inbox';
import {simulate, simulateInbox} from 'test/simulation';

const MINUTE = 60_000;

const threadReads = ({requests}) =>
  requests.find({
    path: '/graphql',
    where: call => call.operation !== 'RowDetails',
  });

/** `ana` with this many unread issues, in an app that is not on screen yet. */
async function launchInBackground(count: number) {
  const sim = await simulate();
  for (let i = 0; i < count; i++) sim.world.notify('ana');
  await sim.launch({isForeground: false});
  await sim.signIn('ana');
  await sim.wait(sim.session.inbox.checkOnce());
  return sim;
}

test('fetches the first 50 threads once, more as those clear, and marks none', async () => {
  const sim = await launchInBackground(55);
  sim.setDevice({isForeground: true});
  await sim.advance(5 * MINUTE);
  expect(threadReads(sim)).toHaveLength(50);
  expect(sim.world.unreadIds('ana')).toHaveLength(55);

  unreadIds(sim.session)
    .slice(0, 2)
    .forEach(id => swipe(sim.session, id));
  await sim.advance(5 * MINUTE);
  const numbers = threadReads(sim).map(call => call.variables.number);
  expect(numbers).toHaveLength(52);
  expect(new Set(numbers).size).toBe(52);
});

test("waits while the user's own call is in flight", async () => {
  const sim = await launchInBackground(2);
  const held = sim.faults.hold('/user');
  void sim.session.github.send({path: '/user'});
  sim.setDevice({isForeground: true});
  await sim.advance(10_000);
  expect(threadReads(sim)).toEqual([]);
  held.release();
  await sim.advance(10_000);
  expect(threadReads(sim)).toHaveLength(2);
});

test('stops when the hourly budget is low', async () => {
  const sim = await launchInBackground(5);
  sim.world.budget('ana', 'graphql').remaining = 900;
  sim.setDevice({isForeground: true});
  await sim.advance(5 * MINUTE);
  expect(sim.requests.find({operation: 'RowDetails'})).not.toEqual([]);
  expect(threadReads(sim)).toEqual([]);
});

test('an hour with 300 unread and 30 arrivals spends under a tenth of either limit', async () => {
  const sim = await simulateInbox(0);
  sim.world.populate('ana', 300);
  for (let arrival = 0; arrival < 30; arrival++) {
    const before = threadReads(sim).length;
    sim.world.notify('ana');
    await sim.advance(2 * MINUTE);
    expect(threadReads(sim).length).toBeGreaterThan(before);
  }
  expect(threadReads(sim).length).toBeGreaterThanOrEqual(50);
  expect(unreadIds(sim.session)).toHaveLength(330);
  expect(sim.requests.find({method: 'GET'}).length).toBeLessThan(500);
  expect(sim.requests.points({path: '/graphql'})).toBeLessThan(500);
});
