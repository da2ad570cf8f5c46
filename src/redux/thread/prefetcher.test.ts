import {pullSource} from 'src/domain/files/source';
import {subjectOf} from 'src/domain/inbox/notification';
import {subjectKey} from 'src/domain/subject';
import {selectPrefetchOrder} from 'src/redux/inbox/selectors';
import {swipe, unreadIds} from 'test/inbox';
import {simulate, simulateInbox} from 'test/simulation';

import {loadDiffPage} from './offlineDiff';
import {getThreadCache} from './threadCache';
import {BUDGET} from './threadCacheIndex';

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
    sim.world.notify('ana', {reason: 'mention'});
    await sim.advance(2 * MINUTE);
    expect(threadReads(sim).length).toBeGreaterThan(before);
  }
  expect(threadReads(sim).length).toBeGreaterThanOrEqual(50);
  expect(unreadIds(sim.session)).toHaveLength(330);
  expect(sim.requests.find({method: 'GET'}).length).toBeLessThan(500);
  expect(sim.requests.points({path: '/graphql'})).toBeLessThan(500);
});

const stored = (sim, number) =>
  sim.wait(getThreadCache(sim.session.storage.cache).read(`o/n#${number}`));

/** Starts the app with what `seed` makes, and sets `faults` before any prefetch. */
async function launchWith(seed, options = {}) {
  const sim = await simulate(options);
  seed(sim.world, sim.faults);
  await sim.launch({isForeground: true});
  await sim.signIn('ana');
  return sim;
}

function addUnread(world, number, comments = 0, body = 'Text') {
  const topic = world.addIssue('o/n', {number});
  for (let n = 0; n < comments; n++) world.addComment(topic, {body});
  return world.notify('ana', {topic});
}

test('stores all of a thread that was never read', async () => {
  const sim = await launchWith(world => addUnread(world, 1, 660));
  await sim.advance(MINUTE);
  const {gap, tail} = (await stored(sim, 1)).timeline;
  expect([gap, tail.length]).toEqual([null, 660]);
});

test('of a thread too large to store, keeps the start, and fetches it once', async () => {
  const body = 'x'.repeat(BUDGET.oneThread / 250);
  const sim = await launchWith(world => addUnread(world, 1, 400, body));
  await sim.advance(5 * MINUTE);
  const {head, gap} = (await stored(sim, 1)).timeline;
  expect([head.length, gap.count]).toEqual([100, 260]);
  expect(sim.requests.find({operation: 'Thread'})).toHaveLength(1);
});

test('past its budget it keeps the top of the inbox, and fills the room that a clear makes', async () => {
  const body = 'x'.repeat(BUDGET.ahead / 7.5 / 20);
  const sim = await launchWith(world => {
    for (let number = 10; number; number--) addUnread(world, number, 20, body);
  });
  async function storedNumbers() {
    await sim.advance(3 * MINUTE);
    const numbers = [];
    for (let n = 1; n <= 10; n++) if (await stored(sim, n)) numbers.push(n);
    return numbers;
  }
  expect(await storedNumbers()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(threadReads(sim)).toHaveLength(10);

  swipe(sim.session, sim.select(selectPrefetchOrder)[0].id);
  expect(await storedNumbers()).toEqual([2, 3, 4, 5, 6, 7, 8]);
  expect(threadReads(sim)).toHaveLength(11);
});

test.each([500, 'drop', 'hang', {resourceLimit: 3}])(
  'after %j it tries again before the next poll',
  async fault => {
    const sim = await launchWith((world, faults) => {
      world.inbox.pollInterval = 3600;
      addUnread(world, 1, 1);
      faults.on({operation: 'Thread'}, fault, 1);
    });
    await sim.advance(2 * MINUTE);
    const {missing, timeline} = await stored(sim, 1);
    expect([missing, timeline.tail.length]).toEqual([undefined, 1]);
  },
);

test('a thread that always fails holds up no other, and is tried ever less often', async () => {
  const first = {
    operation: 'Thread',
    where: call => call.variables.number === 1,
  };
  const sim = await launchWith((world, faults) => {
    for (let number = 9; number; number--) addUnread(world, number);
    faults.on(first, 500);
  });
  await sim.advance(MINUTE);
  expect(await stored(sim, 9)).toMatchObject({number: 9});
  await sim.advance(60 * MINUTE);
  expect(sim.requests.find(first).length).toBeLessThan(20);
});

test("on a slow line it keeps to GraphQL's time, page by page, and goes on between polls", async () => {
  const sim = await launchWith(
    world => {
      world.inbox.pollInterval = 3600;
      for (let number = 6; number; number--) addUnread(world, number, 400);
    },
    {latency: [3000, 3000]},
  );
  await sim.advance(10 * MINUTE);
  expect((await stored(sim, 6)).timeline.tail).toHaveLength(400);
  const calls = sim.requests.find({path: '/graphql'});
  const countsInAMinute = calls.map(
    ({startedAt: from}) =>
      calls.filter(
        ({startedAt}) => startedAt >= from && startedAt < from + MINUTE,
      ).length,
  );
  expect(Math.max(...countsInAMinute) * 3000).toBeLessThanOrEqual(30_000);
});

test('stores every page of a diff that I am asked to review, and no other diff', async () => {
  const files = Array.from({length: 120}, (_, n) => ({filename: `${n}.ts`}));
  const sim = await launchWith(world => {
    for (const [index, reason] of ['review_requested', 'comment'].entries()) {
      const topic = world.addPull('o/n', {number: index + 1, files});
      world.notify('ana', {topic, reason});
    }
  });
  await sim.advance(5 * MINUTE);
  expect(sim.requests.find('/repos/o/n/pulls/1/files')).toHaveLength(2);
  expect(sim.requests.find('/repos/o/n/pulls/2/files')).toEqual([]);

  sim.faults.on({}, 'drop');
  const source = pullSource(await stored(sim, 1));
  const page = await sim.wait(sim.dispatch(loadDiffPage(source, 2)));
  expect(page.files).toHaveLength(20);
});

test("stores a discussion, a release, a commit and the commit's diff", async () => {
  const sim = await launchInBackground(0);
  const {world} = sim;
  const commit = world.addCommit(world.addRepo('o/n'), 'Commit', {
    files: [{filename: 'a.ts'}],
  });
  world.notify('ana', {subject: commit});
  world.notify('ana', {type: 'Discussion'});
  world.notify('ana', {type: 'Release'});
  sim.setDevice({isForeground: true});
  await sim.advance(5 * MINUTE);

  sim.faults.on({}, 'drop');
  const cache = getThreadCache(sim.session.storage.cache);
  const copies = selectPrefetchOrder(sim.session.store.getState()).map(row =>
    cache.read(subjectKey(subjectOf(row)!)),
  );
  expect(
    (await sim.wait(Promise.all(copies))).map(copy => copy?.title).sort(),
  ).toEqual(['Commit', 'Discussion', 'Release']);
  const source = {kind: 'commit', repo: 'o/n', oid: commit.oid} as const;
  const {files} = await sim.wait(sim.dispatch(loadDiffPage(source, 1)));
  expect(files).toMatchObject([{path: 'a.ts'}]);
});
