import {accountChosen} from 'src/redux/accounts/accountsSlice';
import {markOpened, undo} from 'src/redux/inbox/actions';
import {simulateInbox} from 'test/simulation';
import {
  LATER_PAGE,
  LIST,
  MINUTE,
  PATCH,
  PUT,
  ids,
  notice,
  notifyOld,
  queued,
  restart,
  rows,
  swipe,
  untilSent,
} from 'test/simulation/inbox';

import {selectSendingFailure, selectUndoable} from './selectors';

const threadOf = id => ({path: `/notifications/threads/${id}`});
const withIssues = (count: number, options = {}) =>
  simulateInbox(0, {
    ...options,
    prepare: world => Array.from({length: count}, () => notifyOld(world)),
  });

describe('undo', () => {
  test('gives each clear its own five seconds', async () => {
    const sim = await simulateInbox(6);
    const swiped = rows(sim).slice(0, 5);
    for (const {id} of swiped) {
      await sim.advance(3000);
      swipe(sim, id);
    }
    expect(sim.requests.find(PATCH)).toHaveLength(3);
    expect([sim.dispatch(undo()), sim.dispatch(undo())]).toEqual(
      [4, 3].map(i => `“${swiped[i].title}”`),
    );
    expect(sim.select(selectUndoable)).toBeUndefined();
    await sim.advance(MINUTE);
    expect([ids(sim).length, sim.world.unreadIds('ana').length]).toEqual([
      3, 3,
    ]);
  });

  test('is over after a restart, and the clear is sent', async () => {
    const sim = await simulateInbox(1);
    swipe(sim, ids(sim)[0]);
    await restart(sim);
    await sim.advance(2000);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });
});

describe('new activity before the write', () => {
  test('by someone else returns the row unmarked, with no look at the whole list', async () => {
    const sim = await simulateInbox(80);
    const id = ids(sim)[70];
    swipe(sim, id);
    sim.world.bump(id);
    await untilSent(sim);
    expect([
      ids(sim)[0],
      sim.requests.find(PATCH),
      sim.requests.find(LIST),
    ]).toEqual([id, [], []]);
  });

  test.each([
    [
      'comment',
      (world, topic) => world.addComment(topic, {author: 'ana', body: 'On it'}),
    ],
    ['close', (world, topic) => world.close(topic, {actor: 'ana'})],
  ])('that is my own %s stays cleared', async (_name, act) => {
    const sim = await withIssues(1);
    const [row] = rows(sim);
    sim.setDevice({isOnline: false});
    sim.dispatch(markOpened(row));
    act(sim.world, sim.world.notification(row.id).topic);
    sim.setDevice({isOnline: true});
    expect(await sim.runUntil(() => rows(sim).length, 3 * MINUTE)).toBe(false);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });

  test('that is my own stays cleared when it moves the row past a pass', async () => {
    const sim = await simulateInbox(120, {
      prepare: world => notifyOld(world, {repo: 'a/oldest'}, '900d'),
    });
    const {id} = rows(sim).find(row => row.repo === 'a/oldest');
    swipe(sim, id);
    const laterPages = sim.faults.hold(LATER_PAGE, Infinity);
    const activity = sim.faults.hold({operation: 'RecentActivity'});
    sim.network.afterHandle = ({query}) => {
      if (query.page !== '1') return;
      sim.network.afterHandle = undefined;
      const {topic} = sim.world.notification(id);
      sim.world.addComment(topic, {author: 'ana', body: 'Done'});
    };
    const pass = sim.session.inbox.refresh();
    await sim.until(
      () => sim.requests.find({operation: 'RecentActivity'}).length,
    );
    laterPages.release();
    await sim.wait(pass);
    activity.release();
    await sim.advance(3 * MINUTE);
    expect(ids(sim)).not.toContain(id);
    expect(sim.world.unreadIds('ana')).not.toContain(id);
  });

  test("returns the row if my own comment followed someone else's", async () => {
    const sim = await withIssues(1);
    const [id] = ids(sim);
    swipe(sim, id);
    const {topic} = sim.world.bump(id, {author: 'ines', body: '@ana wait'});
    await sim.advance(2000);
    sim.world.addComment(topic, {author: 'ana', body: 'Done'});
    await untilSent(sim);
    expect([ids(sim), sim.world.unreadIds('ana')]).toEqual([[id], [id]]);
  });

  test('is not missed by a check that the phone slept through', async () => {
    const sim = await withIssues(1);
    const [id] = ids(sim);
    swipe(sim, id);
    sim.network.afterHandle = ({path}) => {
      if (!path.endsWith(id)) return;
      sim.network.afterHandle = undefined;
      sim.world.bump(id);
      sim.jumpPhoneClock(3_600_000);
    };
    await untilSent(sim);
    expect([ids(sim), sim.world.unreadIds('ana')]).toEqual([[id], [id]]);
  });
});

describe('a write that fails', () => {
  test.each([
    'drop',
    'hang',
    'captive-portal',
    'apply-then-drop',
    502,
    '502-without-cors',
    {limit: 'secondary', seconds: 30},
  ])('with %j stays queued, and is sent later', async fault => {
    const sim = await simulateInbox(1, {isBrowser: true});
    sim.faults.once(PATCH, fault);
    swipe(sim, ids(sim)[0]);
    await sim.until(() => sim.select(selectSendingFailure));
    expect([queued(sim), rows(sim)]).toEqual([1, []]);
    await untilSent(sim);
    expect([sim.world.unreadIds('ana'), notice(sim)]).toEqual([[], undefined]);
  });

  test.each([
    [403, 0],
    [404, 0],
    [500, 2 * MINUTE],
  ])(
    'with %i is restored after %i ms, and the reason outlasts a restart',
    async (status, wait) => {
      const sim = await simulateInbox(1);
      const before = ids(sim);
      sim.faults.on(PATCH, status);
      swipe(sim, before[0]);
      await sim.advance(5000 + wait);
      expect(rows(sim)).toEqual([]);
      await sim.advance(20_000);
      expect(ids(sim)).toEqual(before);
      expect(sim.requests.find(PATCH).length).toBeLessThan(15);
      await restart(sim);
      expect(notice(sim)).toMatch(/^Could not mark as read\. \w/);
    },
  );

  test.each(['hang', 500])('with %j holds up no other', async fault => {
    const sim = await simulateInbox(4);
    const [stuck, ...others] = ids(sim);
    sim.faults.on(threadOf(stuck), fault);
    [stuck, ...others].forEach(id => swipe(sim, id));
    await sim.advance(10_000);
    expect(sim.world.unreadIds('ana')).toEqual([stuck]);
  });

  test('at its check is not sent unchecked', async () => {
    const sim = await simulateInbox(1);
    sim.faults.on({method: 'GET'}, 502);
    swipe(sim, ids(sim)[0]);
    await restart(sim);
    await sim.advance(MINUTE);
    expect([queued(sim), sim.requests.find(PATCH)]).toEqual([1, []]);
  });
});

test('writes are a second apart, each within a round trip and a second of its check', async () => {
  const sim = await simulateInbox(30, {seed: 3, latency: [200, 4000]});
  ids(sim).forEach(id => swipe(sim, id));
  await untilSent(sim);
  const writes = sim.requests
    .find(PATCH)
    .sort((a, b) => a.startedAt - b.startedAt);
  expect(writes).toHaveLength(30);
  writes.forEach((write, i) => {
    const check = sim.requests.find({method: 'GET', path: write.path}).pop();
    expect(write.startedAt - check.endedAt).toBeLessThanOrEqual(1500);
    if (i)
      expect(write.startedAt - writes[i - 1].startedAt).toBeGreaterThanOrEqual(
        999,
      );
  });
});

test.each([5, 30])(
  '%i clears are sent and stored on leaving, with timers frozen',
  async count => {
    const sim = await simulateInbox(count);
    ids(sim).forEach(id => swipe(sim, id));
    // The first is between its check and its write.
    await sim.advance(5050);
    sim.freezeTimers();
    sim.setDevice({isForeground: false});
    await sim.advance(5000);
    expect(sim.world.unreadIds('ana')).toEqual([]);
    sim.kill();
    await sim.launch({isOnline: false});
    expect([queued(sim), rows(sim)]).toEqual([0, []]);
  },
);

test('a background run keeps retrying until its time is up, and no longer', async () => {
  const sim = await simulateInbox(2);
  const [first, second] = ids(sim);
  sim.setDevice({isForeground: false, isOnline: false});
  [first, second].forEach(id => swipe(sim, id));
  sim.faults.on(threadOf(first), 'drop', 3);
  sim.faults.on(threadOf(second), 'hang');
  sim.setDevice({isOnline: true});
  const startedAt = sim.now();
  await sim.wait(sim.session.inbox.checkOnce(25_000));
  expect([sim.now() - startedAt, sim.world.unreadIds('ana')]).toEqual([
    25_000,
    [second],
  ]);
});

test("an inactive account's clears are sent after a restart", async () => {
  const sim = await simulateInbox(2);
  const ana = sim.session.account().id;
  await sim.signIn('ben');
  const ben = sim.session.account().id;
  sim.setDevice({isOnline: false});
  sim.runtime.app.dispatch(accountChosen(ana));
  ids(sim).forEach(id => swipe(sim, id));
  sim.runtime.app.dispatch(accountChosen(ben));
  await restart(sim);
  await sim.advance(5000);
  expect([sim.session.account().login, sim.world.unreadIds('ana')]).toEqual([
    'ben',
    [],
  ]);
});

test('Done queues offline, and is sent even if the thread was read elsewhere', async () => {
  const sim = await simulateInbox(1);
  const [id] = ids(sim);
  sim.setDevice({isOnline: false});
  swipe(sim, id, {action: 'done'});
  sim.world.markRead(id);
  await restart(sim);
  await untilSent(sim);
  expect(sim.world.notification(id).isDone).toBe(true);
});

describe('a mute', () => {
  test('stands though the thread moved on, but the new activity shows', async () => {
    const sim = await withIssues(1);
    const [id] = ids(sim);
    swipe(sim, id, {action: 'mute'});
    sim.world.bump(id);
    await untilSent(sim);
    expect(sim.world.notification(id)).toMatchObject({
      isMuted: true,
      unread: true,
    });
    expect(ids(sim)).toEqual([id]);
  });

  test.each([
    [PUT, false, /^Could not mute\./],
    [PATCH, true, /^Muted, but could not mark as read\./],
  ])('refused at %j says what happened', async (call, isMuted, message) => {
    const sim = await withIssues(1);
    const [id] = ids(sim);
    sim.faults.on(call, 403);
    swipe(sim, id, {action: 'mute'});
    await untilSent(sim);
    expect([sim.world.notification(id).isMuted, ids(sim)]).toEqual([
      isMuted,
      [id],
    ]);
    expect(notice(sim)).toMatch(message);
  });
});
