import {INBOX_LIMITS} from 'src/domain/inbox/notification';
import {prepareSweep} from 'src/redux/inbox/sweeps';
import {filterChosen} from 'src/redux/inbox/viewSlice';
import {simulateInbox} from 'test/simulation';
import {
  LATER_PAGE,
  LIST,
  MINUTE,
  PATCH,
  PUT,
  ids,
  markAll,
  notice,
  notifyOld,
  queued,
  restart,
  rows,
  swipe,
  tickCard,
  untilSent,
} from 'test/simulation/inbox';

import {selectProgress, selectSendingFailure} from './selectors';

const putPaths = sim => sim.requests.find(PUT).map(call => call.path);
const MINE = {reason: 'mention'};

function sweepForMe(sim) {
  sim.dispatch(filterChosen('forMe'));
  markAll(sim);
}

/** One repository whose oldest row is spared, so that each clear is a call. */
const mixed = (count: number) => world => {
  notifyOld(world, {repo: 'a/mixed'}, '2h');
  for (let i = 0; i < count; i++) notifyOld(world, {repo: 'a/mixed', ...MINE});
};

afterEach(() => jest.restoreAllMocks());

describe('mark all', () => {
  test('is one call, with no full read', async () => {
    const sim = await simulateInbox(1000, {
      prepare: world => (world.inbox.lagSeconds = 5),
    });
    swipe(sim, ids(sim)[0]);
    await sim.advance(4000);
    markAll(sim);
    await sim.advance(5 * MINUTE);
    expect([putPaths(sim), sim.world.unreadIds('ana')]).toEqual([
      ['/notifications'],
      [],
    ]);
    expect(sim.network.bytes).toBeLessThan(200_000);
  });

  test.each([-86_400, 86_400])(
    "uses the host's time when the phone's is %i s out, also from offline",
    async skew => {
      const sim = await simulateInbox(2, {
        prepare(world) {
          world.clock.advance(skew + 2 * 86_400);
          world.clock.freeze();
        },
      });
      const fetchedAt = sim.world.clock.now();
      sim.jumpPhoneClock(2 * 86_400_000);
      sim.setDevice({isOnline: false});
      markAll(sim);
      sim.world.clock.advance(5);
      const {id} = sim.world.notify('ana');
      await restart(sim);
      await untilSent(sim);
      expect(sim.requests.find(PUT).map(call => call.body)).toEqual([
        {last_read_at: fetchedAt},
      ]);
      expect([sim.world.unreadIds('ana'), ids(sim)]).toEqual([[id], [id]]);
    },
  );

  test('keeps rows away while the host is still working on it', async () => {
    const sim = await simulateInbox(300, {
      prepare: world => (world.inbox.sweepSeconds = 600),
    });
    markAll(sim);
    await sim.advance(8 * MINUTE);
    expect(sim.requests.find(LATER_PAGE)).toEqual([]);
    await sim.wait(sim.session.inbox.refresh());
    expect(sim.requests.find(PUT).map(call => call.status)).toEqual([202]);
    expect([sim.world.unreadIds('ana').length, rows(sim)]).toEqual([300, []]);
  });

  test.each([
    [120, 0],
    [120, 1],
    [120, 2],
    [20, 1],
  ])(
    'of %i spares what was delivered late, with %i read elsewhere',
    async (count, readCount) => {
      const sim = await simulateInbox(count);
      markAll(sim);
      sim.world
        .unreadIds('ana')
        .slice(count - readCount)
        .forEach(id => sim.world.markRead(id));
      const late = notifyOld(sim.world, {repo: 'harbor/engine'});
      await sim.advance(3 * MINUTE);
      expect([sim.world.unreadIds('ana'), ids(sim)]).toEqual([[late], [late]]);
    },
  );

  test('past the limit is still one call after a restart', async () => {
    jest.replaceProperty(INBOX_LIMITS, 'listed', 200);
    jest.replaceProperty(INBOX_LIMITS, 'stored', 100);
    const sim = await simulateInbox(300);
    markAll(sim);
    await restart(sim);
    await sim.advance(5 * MINUTE);
    expect([putPaths(sim), sim.requests.find(PATCH)]).toEqual([
      ['/notifications'],
      [],
    ]);
    expect([sim.world.unreadIds('ana'), rows(sim)]).toEqual([[], []]);
  });

  test('reads a short list, and does not count it, also just after a long one was cleared', async () => {
    const sim = await simulateInbox(130);
    markAll(sim);
    await untilSent(sim);
    const [readElsewhere] = [1, 2, 3].map(() => sim.world.notify('ana').id);
    await sim.until(() => rows(sim).length === 3);
    markAll(sim);
    sim.world.markRead(readElsewhere);
    const late = notifyOld(sim.world);
    await untilSent(sim);
    expect(sim.world.unreadIds('ana')).toEqual([late]);
  });

  test('keeps cleared a thread whose new version, by me, is listed while the write is in flight', async () => {
    const sim = await simulateInbox(120);
    const {topic} = sim.world.inboxOf('ana').find(thread => thread.topic);
    const write = sim.faults.hold(PUT);
    markAll(sim);
    await sim.until(() => sim.requests.find(PUT).length);
    await sim.advance(2000);
    const activity = sim.faults.hold({operation: 'RecentActivity'});
    sim.world.addComment(topic, {author: 'ana', body: 'Thanks'});
    await sim.wait(sim.session.inbox.refresh());
    await sim.advance(2000);
    write.release();
    await sim.advance(1000);
    activity.release();
    expect(await sim.runUntil(() => rows(sim).length, 3 * MINUTE)).toBe(false);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });

  test('clears only what its question counted, once', async () => {
    const sim = await simulateInbox(5);
    const sweep = sim.dispatch(prepareSweep());
    const {id} = sim.world.notify('ana');
    await sim.advance(MINUTE);
    sweep.confirm();
    sweep.confirm();
    expect(queued(sim)).toBe(5);
    await untilSent(sim);
    expect(sim.world.unreadIds('ana')).toEqual([id]);
  });

  test('takes earlier sweeps along in its one call', async () => {
    const sim = await simulateInbox(60);
    sweepForMe(sim);
    sim.dispatch(filterChosen('all'));
    markAll(sim);
    await untilSent(sim);
    expect([
      sim.world.unreadIds('ana'),
      putPaths(sim),
      sim.requests.find(PATCH),
    ]).toEqual([[], ['/notifications'], []]);
  });

  test.each([502, 'apply-then-drop', 'hang'])(
    'waits and retries after %j',
    async fault => {
      const sim = await simulateInbox(300);
      sim.faults.once(PUT, fault);
      markAll(sim);
      await sim.until(() => sim.select(selectSendingFailure));
      expect(await sim.runUntil(() => rows(sim).length, 5 * MINUTE)).toBe(
        false,
      );
      expect([
        queued(sim),
        sim.world.unreadIds('ana'),
        sim.requests.find(LATER_PAGE),
      ]).toEqual([0, [], []]);
    },
  );

  test('does not take a jump of the clock for minutes of server errors', async () => {
    const sim = await simulateInbox(20);
    sim.faults.on(PUT, 502, 3);
    markAll(sim);
    await sim.until(() => sim.select(selectSendingFailure));
    sim.jumpPhoneClock(60 * MINUTE);
    await untilSent(sim);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });

  test.each([403, 500])(
    'is restored with the reason if %i lasts',
    async status => {
      const sim = await simulateInbox(300);
      sim.faults.on(PUT, status);
      markAll(sim);
      await sim.advance(2.5 * MINUTE);
      expect(rows(sim)).toHaveLength(300);
      expect(notice(sim)).toMatch(/^Could not mark as read/);
      expect(sim.requests.find(LIST).length).toBeLessThan(40);
    },
  );

  test.each([20, 120])(
    'of %i goes by repository once single sign-on hides rows',
    async count => {
      const sim = await simulateInbox(count);
      const hidden = notifyOld(sim.world, {repo: 'secret/plans'});
      sim.world.inbox.ssoOwners = ['secret'];
      markAll(sim);
      await untilSent(sim);
      expect(sim.world.unreadIds('ana')).toEqual([hidden]);
      expect(putPaths(sim)).not.toContain('/notifications');
    },
  );

  test('leaves cleared a thread that only I have commented on since', async () => {
    const sim = await simulateInbox(120);
    const {topic} = sim.world.inboxOf('ana').find(thread => thread.topic);
    markAll(sim);
    await sim.advance(2000);
    sim.world.addComment(topic, {author: 'ana', body: 'Thanks'});
    expect(await sim.runUntil(() => rows(sim).length, 3 * MINUTE)).toBe(false);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });

  test.each([
    ['ana', 0],
    ['ines', 1],
  ])(
    'meets a comment by %s while the host is still working, and leaves %i',
    async (author, left) => {
      const sim = await simulateInbox(300, {
        prepare: world => (world.inbox.sweepSeconds = 30),
      });
      const {id, topic} = sim.world.inboxOf('ana').find(thread => thread.topic);
      markAll(sim);
      await untilSent(sim);
      await sim.advance(2000);
      if (left) sim.world.bump(id, {author, body: 'Thanks'});
      else sim.world.addComment(topic, {author, body: 'Thanks'});
      expect(await sim.runUntil(() => rows(sim).length, 3 * MINUTE)).toBe(
        !!left,
      );
      await sim.advance(MINUTE);
      expect(sim.world.unreadIds('ana')).toHaveLength(left);
    },
  );

  test('keeps rows away if the clock jumps while the host is still working', async () => {
    const sim = await simulateInbox(300, {
      prepare: world => (world.inbox.sweepSeconds = 60),
    });
    markAll(sim);
    await untilSent(sim);
    sim.jumpPhoneClock(120 * MINUTE);
    void sim.session.inbox.refresh();
    expect(await sim.runUntil(() => rows(sim).length, 5 * MINUTE)).toBe(false);
  });
});

describe('a sweep', () => {
  test("uses an earlier cut-off for the rows older than a repository's oldest spared one", async () => {
    let spared;
    const sim = await simulateInbox(0, {
      prepare(world) {
        for (const age of ['5h', '4h', '3h', '1h'])
          notifyOld(world, {repo: 'a/b', ...MINE}, age);
        spared = notifyOld(world, {repo: 'a/b'}, '2h');
      },
    });
    sweepForMe(sim);
    await untilSent(sim);
    expect([putPaths(sim), sim.requests.find(PATCH).length]).toEqual([
      ['/repos/a/b/notifications'],
      1,
    ]);
    expect(sim.world.unreadIds('ana')).toEqual([spared]);
  });

  test('returns a thread that mentions me while it is still queued', async () => {
    const sim = await simulateInbox(0, {prepare: mixed(20)});
    sweepForMe(sim);
    await sim.until(() => queued(sim) === 15);
    const [id] = Object.keys(sim.select(state => state.queue.batches[0].rows));
    sim.world.bump(id, {author: 'ines', body: '@ana look', reason: 'mention'});
    await untilSent(sim);
    expect([ids(sim)[0], sim.world.notification(id).unread]).toEqual([
      id,
      true,
    ]);
  });

  test('shows its progress, and resumes after a restart', async () => {
    const sim = await simulateInbox(0, {prepare: mixed(6)});
    sweepForMe(sim);
    await sim.until(() => queued(sim) === 4);
    expect(sim.select(selectProgress)).toEqual({total: 6, sent: 2});
    await restart(sim);
    await untilSent(sim);
    expect(sim.world.unreadIds('ana')).toHaveLength(1);
  });

  test.each([
    [1, 1],
    [3, 38],
  ])('that meets %i minutes of 502 leaves %i rows', async (minutes, left) => {
    const sim = await simulateInbox(0, {prepare: mixed(37)});
    const outage = sim.faults.on({}, 502);
    sweepForMe(sim);
    await sim.advance(minutes * MINUTE);
    expect(
      sim.requests.find({path: '/notifications/threads/*'}).length,
    ).toBeLessThan(25);
    outage.remove();
    await untilSent(sim);
    expect([rows(sim).length, sim.world.unreadIds('ana').length]).toEqual([
      left,
      left,
    ]);
  });
});

describe("a card's tick", () => {
  const big = world =>
    Array.from({length: 250}, () => notifyOld(world, {repo: 'a/big'}));

  test('spares a row that the list lacks, though a stale one evens the count', async () => {
    const sim = await simulateInbox(100, {prepare: big});
    sim.world.markRead(rows(sim).find(row => row.repo === 'a/big').id);
    const unseen = notifyOld(sim.world, {repo: 'a/big'}, '30m');
    tickCard(sim, 'a/big');
    await untilSent(sim);
    expect(sim.requests.find(LIST)).toEqual([]);
    expect([
      sim.world.notification(unseen).unread,
      ids(sim).includes(unseen),
    ]).toEqual([true, true]);
  });

  test('does not read a long list again after a lost write', async () => {
    const sim = await simulateInbox(0, {prepare: big});
    sim.faults.on(PUT, 'drop', 3);
    tickCard(sim, 'a/big');
    await untilSent(sim);
    expect(
      sim.requests.find({
        path: '/repos/a/big/notifications',
        where: call => 'page' in call.query,
      }),
    ).toHaveLength(4);
    await sim.advance(5000);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });

  test.each([
    ['its call is refused', sim => sim.faults.on(PUT, 404)],
    [
      'the repository was renamed',
      sim => sim.world.renameRepo(sim.world.addRepo('a/b'), 'a/c'),
    ],
  ])('still clears if %s', async (_name, change) => {
    const sim = await simulateInbox(0, {
      prepare: world => [1, 2].map(() => notifyOld(world, {repo: 'a/b'})),
    });
    change(sim);
    tickCard(sim, 'a/b');
    await untilSent(sim);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });
});
