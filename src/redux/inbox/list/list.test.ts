import AsyncStorage from '@react-native-async-storage/async-storage';

import {INBOX_LIMITS} from 'src/domain/inbox/notification';
import {markOpened} from 'src/redux/inbox/actions';
import {selectListFailure} from 'src/redux/inbox/selectors';
import {simulate, simulateInbox} from 'test/simulation';
import {
  LATER_PAGE,
  LIST,
  MINUTE,
  PATCH,
  PUT,
  expectSameAsHost,
  ids,
  markAll,
  notifyOld,
  restart,
  rows,
  swipe,
  tickCard,
  untilSent,
} from 'test/simulation/inbox';

const inbox = sim => sim.select(state => state.inbox);
const page = number => ({
  ...LIST,
  where: call => Number(call.query.page) === number,
});
const refresh = sim => sim.wait(sim.session.inbox.refresh());

/** Signs in to `count` unread, without waiting for them. */
async function firstLoad(count: number, prepare = _sim => {}, options = {}) {
  const sim = await simulate(options);
  sim.world.populate('ana', count);
  prepare(sim);
  await sim.launch({isForeground: true});
  await sim.signIn('ana');
  return sim;
}

afterEach(() => jest.restoreAllMocks());

describe('a pass', () => {
  test('lists every page, newest first, showing the first before the rest', async () => {
    const sim = await firstLoad(230);
    await sim.until(() => rows(sim).length);
    expect(rows(sim)).toHaveLength(50);
    await sim.until(() => inbox(sim).isComplete);
    expectSameAsHost(sim);
    const times = rows(sim).map(row => row.updatedAt);
    expect(times).toEqual([...times].sort((a, b) => b - a));
  });

  test.each([1, 10, 45])(
    'misses no row when %i on page one are read while page two loads',
    async count => {
      const sim = await firstLoad(1100);
      await sim.until(() => rows(sim).length);
      ids(sim)
        .slice(0, count)
        .forEach(id => sim.world.markRead(id));
      await sim.until(() => inbox(sim).verifiedAt);
      expect(ids(sim)).toEqual(
        expect.arrayContaining(sim.world.unreadIds('ana')),
      );
      await sim.advance(2 * MINUTE);
      expectSameAsHost(sim);
    },
  );

  test('holds up no write, and our writes cause no second one', async () => {
    const sim = await firstLoad(1000, undefined, {latency: [3000, 3000]});
    await sim.until(() => rows(sim).length);
    for (const row of rows(sim).slice(0, 10)) sim.dispatch(markOpened(row));
    await sim.until(() => sim.requests.find(PATCH).length);
    expect(inbox(sim).isComplete).toBe(false);
    await sim.advance(10 * MINUTE);
    expectSameAsHost(sim);
    expect(sim.requests.find(page(1))).toHaveLength(1);
  });

  test('retries only the page that failed, and drops none of its rows meanwhile', async () => {
    const sim = await simulateInbox(160);
    sim.faults.on(page(2), 502, 3);
    await refresh(sim);
    expect(rows(sim)).toHaveLength(160);
    await sim.advance(30_000);
    expect([1, 2, 3].map(n => sim.requests.find(page(n)).length)).toEqual([
      1, 4, 1,
    ]);
    expect(sim.select(selectListFailure)).toBeNull();
  });

  test('that fails on first load leaves the list incomplete, and "Mark all" spares the rest', async () => {
    const sim = await firstLoad(350, ({faults}) => faults.on(LATER_PAGE, 502));
    await sim.advance(1000);
    markAll(sim);
    await untilSent(sim);
    expect(sim.world.unreadIds('ana')).toHaveLength(300);
    await restart(sim);
    expect(inbox(sim).isComplete).toBe(false);

    sim.faults.clear();
    await sim.advance(2 * MINUTE);
    expectSameAsHost(sim);
    expect(inbox(sim).isComplete).toBe(true);
  });

  test('stops at the limit and says so, and what is stored is not taken for complete', async () => {
    jest.replaceProperty(INBOX_LIMITS, 'listed', 100);
    jest.replaceProperty(INBOX_LIMITS, 'stored', 60);
    const sim = await simulateInbox(230);
    expect([rows(sim).length, inbox(sim).isPastLimit]).toEqual([100, true]);
    await sim.advance(5 * MINUTE);
    expect(sim.requests.find(LATER_PAGE)).toEqual([]);
    await restart(sim);
    expect([inbox(sim).rows.length, inbox(sim).isComplete]).toEqual([
      60,
      false,
    ]);
  });

  test('that ends at the limit does not take a queued row beyond it for read', async () => {
    jest.replaceProperty(INBOX_LIMITS, 'listed', 100);
    const sim = await simulateInbox(230);
    const id = ids(sim).pop();
    for (let i = 0; i < 60; i++) sim.world.notify('ana');
    swipe(sim, id);
    await refresh(sim);
    await untilSent(sim);
    expect(sim.world.notification(id).unread).toBe(false);
  });

  test('keeps to its budget while rows are read elsewhere every minute', async () => {
    const sim = await simulateInbox(1000);
    for (let minute = 0; minute < 30; minute++) {
      sim.world.markRead(sim.world.unreadIds('ana').pop());
      await sim.advance(MINUTE);
    }
    expect(sim.requests.find(LATER_PAGE).length).toBeLessThan(400);
    await sim.advance(5 * MINUTE);
    expectSameAsHost(sim);
  });

  test('in time finds a missing row that a stale one hid from the count', async () => {
    const sim = await simulateInbox(120);
    sim.world.markRead(sim.world.unreadIds('ana').pop());
    notifyOld(sim.world);
    await sim.advance(31 * MINUTE);
    expectSameAsHost(sim);
  });
});

describe('a poll', () => {
  test.each([3, 50, 300, 1000])(
    'of %i quiet rows costs at most two requests',
    async count => {
      const sim = await simulateInbox(count);
      const before = inbox(sim).rows;
      await sim.wait(sim.session.inbox.checkOnce());
      expect(sim.requests.find(LIST).length).toBe(count < 50 ? 1 : 2);
      expect(inbox(sim).rows).toBe(before);
    },
  );

  test('needs no pass for arrivals, new activity, our own clears or a lagging list', async () => {
    const sim = await simulateInbox(300, {
      prepare: world => (world.inbox.lagSeconds = 90),
    });
    swipe(sim, ids(sim)[10]);
    tickCard(sim, rows(sim)[0].repo);
    await untilSent(sim);
    const bumped = sim.world.bump(ids(sim)[200]);
    const arrived = sim.world.notify('ana');
    await sim.advance(5 * MINUTE);
    expect(ids(sim).slice(0, 2)).toEqual([arrived.id, bumped.id]);
    expectSameAsHost(sim);
    expect(sim.requests.find(LATER_PAGE)).toEqual([]);
  });

  test.each([0, 299])(
    'notices row %i read elsewhere, though an arrival evens the count',
    async index => {
      const sim = await simulateInbox(300);
      sim.world.markRead(ids(sim)[index]);
      sim.world.notify('ana');
      await sim.advance(MINUTE + 2000);
      expectSameAsHost(sim);
    },
  );

  test('that finds more than a page of changes reads them all', async () => {
    const sim = await simulateInbox(120);
    ids(sim)
      .slice(60)
      .forEach(id => sim.world.bump(id));
    await sim.advance(MINUTE + 2000);
    for (const {id, updatedAt} of rows(sim)) {
      expect(updatedAt).toBe(Date.parse(sim.world.notification(id).updatedAt));
    }
  });

  test.each([
    500,
    403,
    404,
    'cut-off',
    'captive-portal',
    'drop',
    'rate-limit',
    {status: 200, body: {}},
  ])('that meets %j keeps the list and says why', async fault => {
    const sim = await simulateInbox(70);
    sim.faults.on(LIST, fault);
    await refresh(sim);
    expect(rows(sim)).toHaveLength(70);
    expect(sim.select(selectListFailure).message).toMatch(/\w+ \w+/);
  });

  test.each([1, 70])(
    "of %i rows keeps to the host's interval, and stops in the background",
    async count => {
      const sim = await simulateInbox(count, {
        prepare: world => (world.inbox.pollInterval = 150),
      });
      const polls = () =>
        sim.requests.find({...LIST, where: call => call.query.per_page !== '1'})
          .length;
      await sim.advance(100_000);
      expect(polls()).toBe(0);
      await sim.advance(210_000);
      expect(polls()).toBe(2);
      sim.setDevice({isForeground: false});
      await sim.advance(10 * MINUTE);
      expect(polls()).toBe(2);
    },
  );
});

describe.each([3, 1000])('in an inbox of %i, a cleared thread', count => {
  test('that is marked unread elsewhere is back at the first poll after two minutes', async () => {
    const sim = await simulateInbox(count);
    const id = ids(sim).pop();
    swipe(sim, id);
    await untilSent(sim);
    sim.world.markUnread(id);
    await sim.advance(2 * MINUTE - 1000);
    expect(ids(sim)).not.toContain(id);
    await sim.advance(MINUTE + 5000);
    expect(ids(sim)).toContain(id);
  });

  test('stays away when I comment on it while the list lags', async () => {
    const sim = await simulateInbox(count, {
      prepare: world => (world.inbox.lagSeconds = 90),
    });
    const {id, topic} = sim.world.inboxOf('ana').find(thread => thread.topic);
    swipe(sim, id);
    await untilSent(sim);
    sim.world.addComment(topic, {author: 'ana', body: 'Thanks'});
    expect(await sim.runUntil(() => ids(sim).includes(id), 3 * MINUTE)).toBe(
      false,
    );
  });

  test('that GitHub still lists but cannot find fails no refresh', async () => {
    const sim = await simulateInbox(count, {
      prepare: world => (world.inbox.lagSeconds = 600),
    });
    swipe(sim, ids(sim)[0]);
    await untilSent(sim);
    sim.faults.on({path: '/notifications/threads/*'}, 404);
    await sim.advance(130_000);
    await refresh(sim);
    expect(sim.select(selectListFailure)).toBeNull();
  });

  test('stays away however long the list lags, and whatever the clock does', async () => {
    const sim = await simulateInbox(count, {
      prepare: world => (world.inbox.lagSeconds = 600),
    });
    const id = ids(sim).pop();
    swipe(sim, id);
    await untilSent(sim);
    for (const jump of [0, 3_600_000, 0, -7_200_000, 0]) {
      sim.jumpPhoneClock(jump);
      expect(await sim.runUntil(() => ids(sim).includes(id), 3 * MINUTE)).toBe(
        false,
      );
    }
  });
});

test.each([0, 5, 40])(
  'a thread marked unread elsewhere is back at the next poll while I keep clearing, with %i s of lag',
  async lag => {
    const sim = await simulateInbox(300, {
      prepare: world => (world.inbox.lagSeconds = lag),
    });
    const id = ids(sim).pop();
    async function keepClearing(seconds: number) {
      for (let i = 0; i < seconds / 3; i++) {
        swipe(sim, ids(sim)[0]);
        await sim.advance(3000);
      }
    }
    swipe(sim, id);
    await keepClearing(240);
    expect(sim.requests.find(LATER_PAGE)).toEqual([]);
    sim.world.markUnread(id);
    await keepClearing(66);
    expect(ids(sim)).toContain(id);
  },
);

test('a clock that is set back does not revive a rate limit', async () => {
  const sim = await simulateInbox(3);
  sim.faults.once(LIST, 'rate-limit');
  await sim.advance(70 * MINUTE);
  sim.jumpPhoneClock(-24 * 60 * MINUTE);
  swipe(sim, ids(sim)[0]);
  await untilSent(sim);
  expect(sim.world.unreadIds('ana')).toHaveLength(2);
});

test('the stored list is there at launch, before any request', async () => {
  const sim = await simulateInbox(60);
  const before = rows(sim);
  sim.kill();
  await sim.launch({isForeground: false});
  expect([rows(sim), sim.requests.all]).toEqual([before, []]);
});

test('odd items give ordinary rows that can be cleared', async () => {
  const sim = await simulateInbox(0);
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
  sim.faults.on(LIST, {status: 200, body});
  sim.faults.on(PATCH, {status: 205});
  await refresh(sim);
  expect(rows(sim).map(row => row.title)).toEqual(['Untitled', 'Untitled']);
  swipe(sim, '1');
  swipe(sim, '2');
  await untilSent(sim);
  expect([sim.requests.find(PATCH).length, rows(sim)]).toEqual([2, []]);
});

test('neither a swipe nor a quiet poll rewrites the stored list', async () => {
  const sim = await simulateInbox(300);
  await sim.advance(MINUTE);
  const setItem = jest.mocked(AsyncStorage.setItem);
  setItem.mockClear();
  ids(sim)
    .slice(0, 2)
    .forEach(id => swipe(sim, id));
  await untilSent(sim);
  await sim.advance(MINUTE);
  const names = setItem.mock.calls.map(([key]) => key.split(':').pop());
  expect(names).toContain('queue');
  expect(names).not.toContain('inbox');
});

test('records and cleared rows go after a week, with no pull', async () => {
  const sim = await simulateInbox(120);
  markAll(sim);
  await untilSent(sim);
  expect(sim.requests.find(PUT)).toHaveLength(1);
  await sim.advance(5 * MINUTE);
  const recordCount = () =>
    Object.keys(sim.select(state => state.queue.records)).length;
  expect([inbox(sim).rows.length, recordCount()]).toEqual([0, 120]);
  sim.setDevice({isForeground: false});
  await sim.advance(7 * 24 * 60 * MINUTE);
  sim.setDevice({isForeground: true});
  await sim.advance(1000);
  expect(recordCount()).toBe(0);
});
