import {setTimeout as sleep} from 'node:timers/promises';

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
import {restart} from 'test/phone';

import {clearCard, prepareSweep} from './actions';
import {heldReleased, heldUndone} from './queueSlice';
import {selectProgress, selectQueuedCount} from './selectors';
import {TIMING} from './timing';
import {filterChosen} from './viewSlice';

withQuickTiming();

const PATCH = {method: 'PATCH'};
const PUT = {method: 'PUT'};
const queued = session => selectQueuedCount(session.store.getState());
const markAll = session => session.store.dispatch(prepareSweep()).confirm();
const old = (world, fields = {}) =>
  world.notify('ana', {at: world.clock.ago('1h'), ...fields}).id;

describe('a swipe', () => {
  test('is sent when the undo window ends, unless it was undone', async () => {
    TIMING.undo = 150;
    const {world, session, requests} = await loadedInbox(3);
    const [first, second, third] = unreadIds(session);
    swipe(session, first);
    session.store.dispatch(heldUndone());
    swipe(session, second);
    await until(() => !queued(session));
    expect(world.unreadIds('ana')).toEqual([first, third]);
    expect(requests.find(PATCH)).toHaveLength(1);
  });

  test('comes back unmarked if the thread has moved on', async () => {
    const {world, session, requests} = await loadedInbox(80);
    const id = unreadIds(session)[70];
    swipe(session, id);
    world.bump(id);
    await settle(session);
    expect(requests.find(PATCH)).toEqual([]);
    expect(unreadIds(session)[0]).toBe(id);
  });

  test('is not sent on the word of a poll that the phone slept through', async () => {
    const {world, session, faults} = await loadedInbox(1);
    const [id] = unreadIds(session);
    const held = faults.hold({method: 'GET', path: '/notifications'});
    swipe(session, id);
    const settling = settle(session);
    await held.reached;
    world.bump(id);
    const {now} = Date;
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => now() + 3_600_000);
    held.release();
    await settling;
    clock.mockRestore();
    expect([world.unreadIds('ana'), unreadIds(session)]).toEqual([[id], [id]]);
  });

  test('stays away through a stale reply, until there is newer activity', async () => {
    const {world, session} = await loadedInbox(2);
    const [id, other] = unreadIds(session);
    swipe(session, id);
    await settle(session);
    await session.inbox.refresh();
    world.notification(id).unread = true;
    await session.inbox.refresh();
    expect(unreadIds(session)).toEqual([other]);
    world.bump(id);
    await session.inbox.refresh();
    expect(unreadIds(session)).toEqual([id, other]);
  });

  test.each([
    'drop',
    'captive-portal',
    'apply-then-drop',
    {limit: 'secondary', seconds: 1},
  ])('stays queued after %j, and is sent later', async fault => {
    const {runtime, world, session, faults} = await loadedInbox(1);
    faults.once(PATCH, fault);
    swipe(session, unreadIds(session)[0]);
    await settle(session);
    expect([queued(session), unread(session)]).toEqual([1, []]);

    setDevice(runtime, {isForeground: true});
    await until(() => !queued(session));
    expect(world.unreadIds('ana')).toEqual([]);
  });

  test.each([403, 404, 500])(
    'is restored with the reason after a %i',
    async status => {
      const {session, faults} = await loadedInbox(1);
      const ids = unreadIds(session);
      faults.once(PATCH, status);
      swipe(session, ids[0]);
      await settle(session);
      expect([queued(session), unreadIds(session)]).toEqual([0, ids]);
      expect(session.store.getState().inboxView.notice.message).toMatch(
        /^Could not mark as read\. \w/,
      );
    },
  );

  test('is not replayed after a restart until the list has been refreshed', async () => {
    const {runtime, world, session, faults, requests} = await loadedInbox(1);
    swipe(session, unreadIds(session)[0]);
    faults.on({method: 'GET'}, 502);
    const again = (await restart(runtime)).activeSession();
    await again.inbox.checkOnce();
    expect([queued(again), requests.find(PATCH)]).toEqual([1, []]);
    faults.clear();
    await again.inbox.checkOnce();
    expect(world.unreadIds('ana')).toEqual([]);
  });
});

test('a mute stands though the thread moved on, but the new activity shows', async () => {
  const {world, session} = await loadedInbox(1);
  const [id] = unreadIds(session);
  swipe(session, id, {action: 'mute'});
  world.bump(id);
  await settle(session);
  expect(world.notification(id)).toMatchObject({isMuted: true, unread: true});
  expect(unreadIds(session)).toEqual([id]);
});

describe('mark all', () => {
  test.each([-86_400, 86_400])(
    "uses the host's time when the phone's is %i s out, also from offline",
    async skew => {
      const {runtime, world, session, requests} = await loadedInbox(
        0,
        world => {
          world.clock.advance(skew);
          world.clock.freeze();
          [1, 2].forEach(() => old(world));
        },
      );
      const fetchedAt = world.clock.now();
      setDevice(runtime, {isOnline: false});
      markAll(session);
      const newer = world.notify('ana');
      const again = (await restart(runtime)).activeSession();
      await settle(again);
      expect(requests.find(PUT).map(call => call.body)).toEqual([
        {last_read_at: fetchedAt},
      ]);
      expect([world.unreadIds('ana'), unreadIds(again)]).toEqual([
        [newer.id],
        [newer.id],
      ]);
    },
  );

  test('keeps rows away while the host is still working on it', async () => {
    const {world, session, requests} = await loadedInbox(
      300,
      world => (world.inbox.sweepSeconds = 600),
    );
    markAll(session);
    await settle(session);
    await session.inbox.refresh();
    expect(requests.find(PUT).map(call => call.status)).toEqual([202]);
    expect([world.unreadIds('ana').length, unread(session)]).toEqual([300, []]);
  });

  test('of thousands keeps away rows that a pass missed as the host worked', async () => {
    const {session, faults} = await loadedInbox(2050, world => {
      world.inbox.sweepSeconds = 600;
    });
    markAll(session);
    await settle(session);
    faults.once(
      {path: '/notifications', where: call => call.query.page === '30'},
      {status: 200, body: []},
    );
    await session.inbox.refresh();
    await session.inbox.refresh();
    expect(unread(session).length).toBe(0);
  });

  test('spares what was delivered late with an older time', async () => {
    const {world, session} = await loadedInbox(120);
    markAll(session);
    const late = old(world, {repo: 'late/arrival'});
    // This keeps the host's count the same.
    world.markRead(world.unreadIds('ana').pop());
    await settle(session);
    expect([world.unreadIds('ana'), unreadIds(session)]).toEqual([
      [late],
      [late],
    ]);
  });

  test('waits if the list could not be read in full', async () => {
    const {world, session, faults} = await loadedInbox(5);
    markAll(session);
    const late = old(world, {repo: 'late/arrival'});
    faults.on({method: 'GET'}, 502);
    await settle(session);
    faults.clear();
    await settle(session);
    expect(world.unreadIds('ana')).toEqual([late]);
  });

  test('clears only what its question counted', async () => {
    const {world, session} = await loadedInbox(5);
    const sweep = session.store.dispatch(prepareSweep());
    const {id} = world.notify('ana');
    await session.inbox.refresh();
    sweep.confirm();
    await settle(session);
    expect([sweep.count, world.unreadIds('ana')]).toEqual([5, [id]]);
  });

  test('under a filter, is paced, shows progress and resumes after a restart', async () => {
    TIMING.writeGap = 60;
    let kept;
    const {runtime, world, session, requests} = await loadedInbox(0, world => {
      kept = old(world, {repo: 'a/mixed'});
      for (const repo of ['a/mixed', 'a/whole']) {
        [1, 2, 3].forEach(() => old(world, {repo, reason: 'mention'}));
      }
    });
    setDevice(runtime, {isForeground: true});
    session.store.dispatch(filterChosen('forMe'));
    markAll(session);
    session.store.dispatch(heldReleased());
    await until(() => queued(session) < 3);
    expect(selectProgress(session.store.getState()).total).toBe(6);
    const [bulk] = requests.find(PUT);
    expect(bulk.path).toBe('/repos/a/whole/notifications');
    expect(requests.find(PATCH)[0].startedAt - bulk.endedAt).toBeGreaterThan(
      50,
    );

    await settle((await restart(runtime)).activeSession());
    expect(world.unreadIds('ana')).toEqual([kept]);
  });

  test('takes earlier sweeps along in its one call', async () => {
    const {world, session, requests} = await loadedInbox(60);
    session.store.dispatch(filterChosen('forMe'));
    markAll(session);
    session.store.dispatch(filterChosen('all'));
    markAll(session);
    await settle(session);
    expect(world.unreadIds('ana')).toEqual([]);
    expect([...requests.find(PUT), ...requests.find(PATCH)]).toHaveLength(1);
  });
});

test("a repository's clear goes thread by thread if its call is refused", async () => {
  const {world, session, faults} = await loadedInbox(0, world =>
    [1, 2].forEach(() => old(world)),
  );
  faults.on(PUT, 404);
  session.store.dispatch(clearCard(unread(session)));
  await settle(session);
  expect(world.unreadIds('ana')).toEqual([]);
});

test('a bulk call that keeps failing does not reread a long list in a loop', async () => {
  TIMING.firstRetry = 1;
  const {runtime, session, faults, requests} = await loadedInbox(300);
  faults.on(PUT, 'cut-off');
  setDevice(runtime, {isForeground: true});
  markAll(session);
  await settle(session);
  await sleep(1000);
  expect([requests.find(PUT).length, queued(session)]).toEqual([1, 300]);
});
