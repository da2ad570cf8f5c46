import fc from 'fast-check';

import {setDevice, settle, unread, withQuickTiming} from 'test/inbox';
import {launch, resetPhone, restart, signIn, startGitHub} from 'test/phone';

import {accountChosen} from '../accounts/accountsSlice';
import {clearCard, clearRows, prepareSweep} from './actions';
import {heldUndone} from './queueSlice';
import {selectArrangement, selectListed, selectQueuedCount} from './selectors';
import {filterChosen} from './viewSlice';

withQuickTiming({settle: 600_000});

const LOGINS = ['ana', 'ben'];
const pickOf = (list, n) => list[n % list.length];

/** The app, its host, and an independent record of what the user cleared. */
async function setUp(size: number) {
  const github = await startGitHub();
  const {world} = github;
  world.inbox.sweepLimit = 20;
  world.inbox.sweepSeconds = 8;
  world.clock.freeze();
  const runtime = await launch();
  const users = {};
  for (const [seed, login] of LOGINS.entries()) {
    world.populate(login, seed ? size : 6, {seed: seed + 1});
    const session = await signIn(runtime, github, login);
    await session.inbox.checkOnce();
    // Each is thread id -> the time of the version that the user cleared.
    users[login] = {
      id: session.account().id,
      held: new Map(),
      cleared: new Map(),
    };
  }
  return {...github, runtime, users, elsewhere: new Map()};
}

const sessionOf = app => app.runtime.activeSession();
const loginOf = app => sessionOf(app).account().login;
const userOf = app => app.users[loginOf(app)];
const stateOf = app => sessionOf(app).store.getState();
const timeOf = thread => Date.parse(thread.updatedAt);

function clear(app, rows, action) {
  rows.forEach(row => userOf(app).held.set(row.id, row.updatedAt));
  action();
}

function endUndoWindow(app) {
  const {held, cleared} = userOf(app);
  held.forEach((time, id) => cleared.set(id, time));
  held.clear();
}

async function send(app) {
  endUndoWindow(app);
  await settle(sessionOf(app));
}

function onRow(app, n, action) {
  const row = pickOf(selectListed(stateOf(app)), n);
  if (row)
    clear(app, [row], () =>
      sessionOf(app).store.dispatch(clearRows([row], {action})),
    );
}

function onThread(app, n, change) {
  const thread = pickOf(app.world.inboxOf(pickOf(LOGINS, n >> 4)), n);
  if (thread) change(thread);
}

const STEPS = {
  swipe: (app, n) => onRow(app, n, 'read'),
  done: (app, n) => onRow(app, n, 'done'),
  markAll: app =>
    clear(
      app,
      selectListed(stateOf(app)),
      sessionOf(app).store.dispatch(prepareSweep()).confirm,
    ),
  clearRepository(app, n) {
    const card = pickOf(selectArrangement(stateOf(app)).cards, n);
    if (card)
      clear(app, card.rows, () =>
        sessionOf(app).store.dispatch(clearCard(card.rows)),
      );
  },
  filter: (app, n) =>
    sessionOf(app).store.dispatch(
      filterChosen(pickOf(['all', 'all', 'forMe', 'finished', 'bots'], n)),
    ),
  undo(app) {
    userOf(app).held.clear();
    sessionOf(app).store.dispatch(heldUndone());
  },
  send,
  poll: app => sessionOf(app).inbox.checkOnce(),
  async pull(app) {
    await sessionOf(app).inbox.refresh();
    await sessionOf(app).inbox.checkOnce();
  },
  activity: (app, n) => onThread(app, n, thread => app.world.bump(thread.id)),
  arrival: (app, n) => app.world.notify(pickOf(LOGINS, n)),
  lateArrival: (app, n) =>
    app.world.notify(pickOf(LOGINS, n), {at: app.world.clock.ago('2h')}),
  readElsewhere: (app, n) =>
    onThread(app, n, thread => {
      app.elsewhere.set(thread.id, timeOf(thread));
      app.world.markRead(thread.id);
    }),
  async failingWrites(app, n) {
    const fault = pickOf(['drop', 'apply-then-drop', 'captive-portal'], n);
    for (const method of ['PATCH', 'PUT', 'DELETE'])
      app.faults.on({method}, fault);
    await send(app);
    app.faults.clear();
  },
  async outage(app, n) {
    app.faults.on({}, pickOf(['drop', 'captive-portal'], n));
    await send(app);
    app.faults.clear();
  },
  async offline(app) {
    setDevice(app.runtime, {isOnline: false});
    await send(app);
  },
  async online(app) {
    setDevice(app.runtime, {isOnline: true});
    await sendEverywhere(app);
  },
  async restart(app) {
    const active = loginOf(app);
    for (const login of LOGINS) {
      await choose(app, login);
      endUndoWindow(app);
    }
    await choose(app, active);
    app.runtime = await restart(app.runtime);
    await sendEverywhere(app);
  },
  switchAccount: app =>
    choose(
      app,
      LOGINS.find(login => login !== loginOf(app)),
    ),
};

async function choose(app, login) {
  app.runtime.app.dispatch(accountChosen(app.users[login].id));
  await sessionOf(app).persistence.loaded;
}

/** Waits for each account's sending, so that no step overlaps a request. */
async function sendEverywhere(app) {
  const active = loginOf(app);
  for (const login of LOGINS) {
    await choose(app, login);
    await sessionOf(app).inbox.checkOnce();
  }
  await choose(app, active);
}

function checkPromise(app) {
  const {held, cleared} = userOf(app);
  const own = new Set(app.world.inboxOf(loginOf(app)).map(thread => thread.id));
  const seen = id => Math.max(held.get(id) ?? 0, cleared.get(id) ?? 0);
  const cameBack = unread(sessionOf(app)).filter(
    row => !own.has(row.id) || row.updatedAt <= seen(row.id),
  );
  expect(cameBack).toEqual([]);

  for (const login of LOGINS) {
    const known = id =>
      Math.max(
        app.users[login].cleared.get(id) ?? 0,
        app.elsewhere.get(id) ?? 0,
      );
    const markedUnseen = app.world
      .inboxOf(login)
      .filter(thread => !thread.unread && timeOf(thread) > known(thread.id));
    expect(markedUnseen.map(thread => thread.id)).toEqual([]);
  }
}

async function checkNothingIsLost(app) {
  setDevice(app.runtime, {isOnline: true});
  for (const login of LOGINS) {
    await choose(app, login);
    await send(app);
    app.world.finishSweeps();
    await sessionOf(app).inbox.refresh();
    checkPromise(app);
    const onHost = app.world.inboxOf(login).filter(thread => thread.unread);
    const lost = onHost.filter(
      thread => timeOf(thread) <= userOf(app).cleared.get(thread.id),
    );
    expect(lost.map(thread => thread.id)).toEqual([]);
    expect(selectQueuedCount(stateOf(app))).toBe(0);
    expect(new Set(unread(sessionOf(app)).map(row => row.id))).toEqual(
      new Set(onHost.map(thread => thread.id)),
    );
  }
}

test('nothing cleared comes back, no queued read is lost, and nothing unseen is marked', async () => {
  const names = [
    ...Object.keys(STEPS),
    'swipe',
    'swipe',
    'activity',
    'activity',
    'send',
    'markAll',
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(255)), {
    minLength: 15,
    maxLength: 35,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(8, 70), steps, async (size, script) => {
      await resetPhone();
      const app = await setUp(size);
      for (const [name, n] of script) {
        await STEPS[name](app, n);
        checkPromise(app);
      }
      await checkNothingIsLost(app);
    }),
    {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: Number(process.env.RUNS ?? 40),
      endOnFailure: true,
    },
  );
}, 180_000);
