import AsyncStorage from '@react-native-async-storage/async-storage';

import {syncBadge} from 'src/redux/badge/badge';
import {clearRows, markOpened, undo} from 'src/redux/inbox/actions';
import {selectHistory} from 'src/redux/inbox/historySelectors';
import {selectReminders, selectSnoozed} from 'src/redux/inbox/selectors';
import {filterChosen} from 'src/redux/inbox/viewSlice';
import {simulateInbox} from 'test/simulation';
import {override} from 'test/simulation/clock';
import {
  MINUTE,
  PATCH,
  ids,
  markAll,
  notifyOld,
  restart,
  rows,
  swipe,
  tickCard,
  untilSent,
} from 'test/simulation/inbox';

import {putBack, snooze} from './actions';

const HOUR = 60 * MINUTE;
const kindOf = (sim, id) => sim.select(selectReminders)[id]?.kind;
const history = sim =>
  sim
    .select(selectHistory)
    .flatMap(({cause, rows}) => rows.map(row => `${cause.kind} ${row.id}`));
const withIssues = (count: number) =>
  simulateInbox(0, {
    prepare: world =>
      Array.from({length: count}, (_, i) =>
        notifyOld(world, {repo: 'a/b'}, `${i + 1}h`),
      ),
  });

async function goAway(sim, ms: number) {
  sim.setDevice({isForeground: false});
  await sim.advance(ms);
  sim.setDevice({isForeground: true});
  await sim.advance(5000);
}

describe('put back', () => {
  test('outlasts an undone clear, though a refresh finds the thread read meanwhile', async () => {
    const sim = await withIssues(1);
    const [row] = rows(sim);
    sim.dispatch(markOpened(row));
    await untilSent(sim);
    sim.dispatch(putBack(row));
    swipe(sim, row.id);
    await sim.wait(sim.session.inbox.refresh());
    sim.dispatch(undo());
    expect(ids(sim)).toEqual([row.id]);
  });

  test('keeps a row through polls, restarts and weeks, until it is cleared again', async () => {
    const sim = await withIssues(1);
    const [row] = rows(sim);
    sim.dispatch(markOpened(row));
    await untilSent(sim);
    await restart(sim);
    expect(history(sim)).toEqual([`opened ${row.id}`]);

    sim.dispatch(putBack(row));
    await sim.wait(sim.session.inbox.refresh());
    await goAway(sim, 15 * 24 * HOUR);
    await restart(sim);
    expect([ids(sim), history(sim), sim.world.unreadIds('ana')]).toEqual([
      [row.id],
      [],
      [],
    ]);

    swipe(sim, row.id);
    sim.dispatch(undo());
    expect(kindOf(sim, row.id)).toBe('putBack');
    markAll(sim);
    await untilSent(sim);
    await restart(sim);
    expect([ids(sim), kindOf(sim, row.id)]).toEqual([[], undefined]);
  });

  test.each([
    [50, true],
    [150, false],
  ])(
    '%i ms into the sending of its clear, holds',
    async (ms, isUnreadOnHost) => {
      const sim = await withIssues(1);
      const [row] = rows(sim);
      sim.dispatch(markOpened(row));
      await sim.advance(ms);
      sim.dispatch(putBack(row));
      await sim.advance(5 * MINUTE);
      expect([ids(sim), sim.world.notification(row.id).unread]).toEqual([
        [row.id],
        isUnreadOnHost,
      ]);
    },
  );
});

describe('a snoozed row', () => {
  test('stays unread on GitHub through every sweep, and returns marked at its time', async () => {
    const sim = await withIssues(5);
    const row = rows(sim)[2];
    sim.dispatch(snooze(row, 'laterToday'));
    tickCard(sim, 'a/b');
    sim.dispatch(undo());
    markAll(sim);
    await restart(sim);
    await goAway(sim, 3 * HOUR - MINUTE);
    expect([
      ids(sim),
      sim.select(selectSnoozed),
      sim.world.unreadIds('ana'),
    ]).toEqual([[], [row], [row.id]]);
    await sim.advance(MINUTE);
    expect([ids(sim), kindOf(sim, row.id)]).toEqual([
      [row.id],
      'backFromSnooze',
    ]);
  });

  test("returns on someone else's activity, but not on my own", async () => {
    const sim = await withIssues(1);
    const [row] = rows(sim);
    sim.dispatch(snooze(row, 'nextWeek'));
    sim.world.addComment(sim.world.notification(row.id).topic, {
      author: 'ana',
      body: 'Later',
    });
    expect(await sim.runUntil(() => rows(sim).length, 3 * MINUTE)).toBe(false);
    sim.world.bump(row.id, {author: 'ines', body: 'Now, please'});
    await sim.advance(MINUTE + 1000);
    expect([ids(sim), kindOf(sim, row.id)]).toEqual([
      [row.id],
      'backFromSnooze',
    ]);
  });

  test('that was opened first returns too, offline and after the clock jumps', async () => {
    const sim = await withIssues(1);
    const [row] = rows(sim);
    sim.dispatch(markOpened(row));
    await untilSent(sim);
    sim.dispatch(snooze(row, 'tomorrow'));
    await sim.advance(5 * MINUTE);
    sim.setDevice({isOnline: false});
    sim.jumpPhoneClock(48 * HOUR);
    await sim.advance(MINUTE);
    expect(ids(sim)).toEqual([row.id]);
  });

  test('can be undone', async () => {
    const sim = await withIssues(1);
    const [row] = rows(sim);
    sim.dispatch(snooze(row, 'tomorrow'));
    sim.dispatch(undo());
    await sim.advance(MINUTE);
    expect([ids(sim), kindOf(sim, row.id), sim.requests.find(PATCH)]).toEqual([
      [row.id],
      undefined,
      [],
    ]);
  });
});

test('rows that were put back or are back from snooze outlast the sweep of Everything else', async () => {
  const sim = await withIssues(3);
  const [returned, snoozed] = rows(sim);
  swipe(sim, returned.id);
  sim.dispatch(snooze(snoozed, 'laterToday'));
  await untilSent(sim);
  sim.dispatch(putBack(returned));
  await goAway(sim, 3 * HOUR);
  sim.dispatch(filterChosen('everythingElse'));
  markAll(sim);
  await untilSent(sim);
  expect(ids(sim)).toEqual([returned.id, snoozed.id]);
});

test('the badge counts a row that was put back, and a snoozed one only once a background run wakes it', async () => {
  const sim = await withIssues(2);
  const [returned, snoozed] = rows(sim);
  sim.dispatch(snooze(snoozed, 'laterToday'));
  swipe(sim, returned.id);
  await untilSent(sim);
  sim.dispatch(putBack(returned));
  await sim.advance(1000);

  async function badgeAfter(ms: number) {
    sim.kill();
    await sim.advance(ms);
    await sim.launch({isForeground: false});
    const gateway = {
      register: () => () => {},
      isPermitted: async () => true,
      setBadge: jest.fn(async () => true),
      onMessage: jest.fn(),
    };
    syncBadge(sim.runtime, gateway);
    await sim.wait(gateway.onMessage.mock.lastCall[0]());
    return gateway.setBadge.mock.lastCall[0];
  }
  expect([await badgeAfter(HOUR), await badgeAfter(2 * HOUR)]).toEqual([1, 2]);
});

test('Undo of a snooze leaves the clear or snooze that it replaced', async () => {
  const sim = await withIssues(3);
  const [snoozed, cleared] = rows(sim);
  sim.setDevice({isOnline: false});
  sim.dispatch(snooze(snoozed, 'nextWeek'));
  markAll(sim);
  const batches = sim.select(state => state.queue.batches);
  for (const row of [snoozed, cleared]) {
    sim.dispatch(snooze(row, 'laterToday'));
    sim.dispatch(undo());
  }
  expect(sim.select(state => state.queue.batches)).toEqual(batches);
  sim.setDevice({isOnline: true});
  await untilSent(sim);
  expect([ids(sim), sim.world.unreadIds('ana')]).toEqual([[], [snoozed.id]]);
});

test.each([
  ['undone', sim => sim.dispatch(undo())],
  ['refused', sim => sim.faults.on({method: 'DELETE'}, 403)],
])(
  'an opened thread stays in the history when its Done is %s',
  async (_how, thwart) => {
    const sim = await withIssues(1);
    const [row] = rows(sim);
    sim.dispatch(markOpened(row));
    await untilSent(sim);
    sim.dispatch(clearRows([row], {action: 'done'}));
    expect(history(sim)).toEqual([`done ${row.id}`]);
    thwart(sim);
    await untilSent(sim);
    expect(history(sim)).toEqual([`opened ${row.id}`]);
  },
);

test('the history drops what was undone or refused, and the rest after a week', async () => {
  const sim = await withIssues(3);
  const [cleared, refused, undone] = ids(sim);
  sim.faults.on({...PATCH, path: `/notifications/threads/${refused}`}, 403);
  [cleared, refused, undone].forEach(id => swipe(sim, id));
  sim.dispatch(undo());
  await untilSent(sim);
  [refused, undone].forEach(id => sim.world.markRead(id));
  await goAway(sim, 6.9 * 24 * HOUR);
  expect(history(sim)).toEqual([`read ${cleared}`]);
  await goAway(sim, 3 * HOUR);
  expect(history(sim)).toEqual([]);
});

test('a swipe leaves settled history alone, and a restart shows both in order', async () => {
  const sim = await withIssues(3);
  const [first, second, undone] = ids(sim);
  swipe(sim, first);
  await untilSent(sim);
  await goAway(sim, 2 * MINUTE);
  const settled = sim.select(state => state.settledHistory.clearings);
  expect(settled).toMatchObject([{rows: [{id: first}]}]);

  [second, undone].forEach(id => swipe(sim, id));
  sim.dispatch(undo());
  expect(sim.select(state => state.settledHistory.clearings)).toBe(settled);
  await restart(sim);
  expect(history(sim)).toEqual([`read ${second}`, `read ${first}`]);
  await untilSent(sim);
  await goAway(sim, 2 * MINUTE);
  expect(sim.select(state => state.history.clearings)).toEqual([]);
  expect(history(sim)).toEqual([`read ${second}`, `read ${first}`]);
});

test('a kill between the two writes of settling loses no clear, and repeats none', async () => {
  const sim = await withIssues(2);
  const [id] = ids(sim);
  swipe(sim, id);
  await untilSent(sim);

  // Only the first of the two reaches the device.
  const {setItem} = AsyncStorage;
  let writeCount = 0;
  const restore = override(AsyncStorage, {
    setItem: async (key, text) =>
      /history$/i.test(key) && writeCount++ ? undefined : setItem(key, text),
  });
  await sim.until(() => writeCount === 2, 2 * MINUTE).finally(restore);

  await sim.launch({isForeground: false});
  expect(sim.select(state => state.history.clearings)).toHaveLength(1);
  expect(history(sim)).toEqual([`read ${id}`]);
  await goAway(sim, 2 * MINUTE);
  expect(sim.select(state => state.history.clearings)).toEqual([]);
  expect(history(sim)).toEqual([`read ${id}`]);
});
