import {sumBy} from 'es-toolkit/math';

import {selectFilterCounts} from 'src/redux/inbox/selectors';
import {simulate, simulateInbox} from 'test/simulation';
import {MINUTE, rows} from 'test/simulation/inbox';

import {loadDetailsFirst} from './loadDetails';
import {selectDetailsFailure, selectRowsDue} from './selectors';

const DETAILS = {operation: 'RowDetails'};
const detailsOf = sim => sim.select(state => state.details.byId);
const isLoaded = sim =>
  sim.select(
    state =>
      state.inbox.isComplete &&
      !selectRowsDue(state).length &&
      !state.detailsLoading.runningCount,
  );

async function firstLoad(count: number, prepare) {
  const sim = await simulate();
  sim.world.populate('ana', count);
  prepare(sim);
  await sim.launch({isForeground: true});
  await sim.signIn('ana');
  return sim;
}

test.each([504, 500, '502-without-cors', {resourceLimit: 0}])(
  'queries that meet %j back off, say so, and recover',
  async fault => {
    const sim = await firstLoad(300, ({faults, network}) => {
      network.isBrowser = true;
      faults.on(DETAILS, fault);
    });
    await sim.advance(140_000);
    expect(sim.requests.find(DETAILS).length).toBeLessThanOrEqual(30);
    expect(sim.select(selectDetailsFailure)).not.toBeNull();
    sim.faults.clear();
    await sim.until(() => isLoaded(sim), 5 * MINUTE);
    expect(sim.select(selectDetailsFailure)).toBeNull();
    expect(sim.select(selectFilterCounts).finished).toBeGreaterThan(50);
  },
);

test.each([
  [200, 200],
  [2000, 5000],
  [8000, 9000],
])(
  'at %i to %i ms a query, no minute has over 30 s of them',
  async (...latency) => {
    const sim = await firstLoad(
      1000,
      ({network}) => (network.latency = latency),
    );
    await sim.until(() => isLoaded(sim));
    await sim.advance(3 * MINUTE);
    const queries = sim.requests
      .find('/graphql')
      .filter(({endedAt}) => endedAt);
    for (const {endedAt: end} of queries) {
      const minute = queries.filter(
        ({endedAt}) => endedAt <= end && endedAt > end - MINUTE,
      );
      expect(
        sumBy(minute, ({startedAt, endedAt}) => endedAt - startedAt),
      ).toBeLessThan(30_000);
    }
  },
);

test('rows on screen are looked up first', async () => {
  const sim = await firstLoad(
    1000,
    ({network}) => (network.latency = [8000, 8000]),
  );
  await sim.until(() => rows(sim).length === 1000);
  const {id} = sim.select(selectRowsDue).pop();
  const before = sim.requests.find(DETAILS).length;
  sim.dispatch(loadDetailsFirst([id]));
  await sim.until(() => detailsOf(sim)[id]);
  expect(sim.requests.find(DETAILS).length - before).toBeLessThanOrEqual(3);
});

test('a refresh rereads states that changed with no notification', async () => {
  let topic;
  const sim = await simulateInbox(0, {
    prepare(world) {
      topic = world.addIssue('a/b');
      world.close(topic, {actor: 'ines'});
      world.notify('ana', {topic});
    },
  });
  await sim.advance(5000);
  expect(sim.select(selectFilterCounts).finished).toBe(1);
  sim.world.reopen(topic, {actor: 'ines'});
  await sim.wait(sim.session.inbox.refresh());
  await sim.advance(1000);
  expect(sim.select(selectFilterCounts).finished).toBe(0);
});

test("a person's lone reply in a review thread on a bot's pull request is a person's", async () => {
  const sim = await simulateInbox(0, {
    prepare(world) {
      const author = 'depbot[bot]';
      const at = world.clock.ago('1h');
      const topic = world.addPull('a/b', {author, at});
      world.addReview(topic, {
        author,
        at,
        threads: [{path: 'a.ts', line: 1, body: 'Risky'}],
      });
      world.addReply(topic.reviewThreads[0], {
        author: 'ines',
        body: 'I disagree',
      });
      world.notify('ana', {topic});
    },
  });
  await sim.advance(5000);
  expect(Object.values(detailsOf(sim))).toMatchObject([
    {isBotsAlone: false, actor: 'ines', line: 'I disagree'},
  ]);
});
