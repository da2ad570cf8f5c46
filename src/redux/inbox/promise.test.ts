import fc from 'fast-check';

import {FILTER_KEYS} from 'src/domain/inbox/filters';
import {accountChosen} from 'src/redux/accounts/accountsSlice';
import {simulate} from 'test/simulation';
import {MINUTE, ids, queued} from 'test/simulation/inbox';
import {createOracle} from 'test/simulation/oracle';

import {clearRows, markOpened, undo} from './actions';
import {selectHistory} from './historySelectors';
import {selectUndoable} from './queue/selectors';
import {putBack, snooze} from './reminders/actions';
import {selectArrangement, selectListed} from './selectors';
import {addRule, clearCard, prepareSweep} from './sweeps';
import {filterChosen} from './viewSlice';

const LOGINS = ['ana', 'ben'];
const pickOf = (list, n) => list[n % list.length];

async function setUp({size, seed, maxLatency, loss, lag, isBrowser}) {
  const sim = await simulate({
    seed,
    isBrowser,
    latency: [20, maxLatency],
    loss,
  });
  const {world, network} = sim;
  Object.assign(world.inbox, {
    sweepLimit: 20,
    sweepSeconds: 8,
    lagSeconds: lag,
  });
  world.populate('ana', 6, {seed});
  world.populate('ben', size, {seed: seed + 1, repos: 4});
  const oracle = createOracle(sim, LOGINS, maxLatency);
  /** `ambushes` run as the next requests reach the host, so in mid-flight. */
  const run = {
    sim,
    world,
    oracle,
    undos: new Map(),
    ambushes: [],
    accountIds: [],
  };
  network.beforeHandle = request => {
    if (request.path !== '/graphql') run.ambushes.shift()?.(request);
    oracle.onRequest.before(request);
  };
  network.afterHandle = oracle.onRequest.after;

  await sim.launch({isForeground: true});
  for (const login of LOGINS) {
    await sim.signIn(login);
    run.accountIds.push(sim.session.account().id);
    // Not necessarily every page: the steps may begin in mid-pass.
    await sim.until(() => ids(sim).length);
  }
  return run;
}

const undoKey = (sim, batch) => `${sim.session.account().login} ${batch?.id}`;

function clear({sim, oracle, undos}, rows, action) {
  if (!rows.length) return;
  const takeBack = oracle.userCleared(rows);
  action();
  rememberUndo({sim, undos}, takeBack);
}

function rememberUndo({sim, undos}, takeBack) {
  undos.set(
    undoKey(
      sim,
      sim.select(state => state.queue.batches.at(-1)),
    ),
    takeBack,
  );
}

function onRow(run, n, actionFor) {
  const row = pickOf(run.sim.select(selectListed), n);
  if (row) clear(run, [row], () => run.sim.dispatch(actionFor(row)));
}

function onThread({world, sim}, n, change) {
  const queuedIds = sim.select(state =>
    state.queue.batches.flatMap(batch => Object.keys(batch.rows)),
  );
  const id = n % 2 && pickOf(queuedIds, n >> 1);
  change(
    id
      ? world.notification(id)
      : pickOf(world.inboxOf(pickOf(LOGINS, n >> 5)), n >> 1),
  );
}

function bump({world, oracle}, {id}) {
  oracle.othersActed(
    world.bump(id, {author: 'ines', body: 'Any news?', reason: 'mention'}),
  );
}

const showsSnoozed = ({sim}) =>
  sim.select(state => state.inboxView.filter) === 'snoozed';

const STEPS = {
  swipe: (run, n) => onRow(run, n, row => clearRows([row])),
  done: (run, n) =>
    onRow(run, n, row =>
      clearRows([row], {action: pickOf(['done', 'mute'], n)}),
    ),
  open(run, n) {
    // Opening a snoozed row does not clear it.
    if (!showsSnoozed(run)) onRow(run, n, markOpened);
  },
  markAll(run) {
    if (showsSnoozed(run)) return;
    clear(run, run.sim.select(selectListed), () =>
      run.sim.dispatch(prepareSweep()).confirm(),
    );
  },
  snooze(run, n) {
    const row = pickOf(run.sim.select(selectListed), n);
    if (!row) return;
    const takeBack = run.oracle.userKept(row, 'snoozed');
    run.sim.dispatch(snooze(row, pickOf(['laterToday', 'tomorrow'], n)));
    rememberUndo(run, takeBack);
  },
  putBack({sim, oracle}, n) {
    const row = pickOf(
      sim.select(selectHistory).flatMap(({rows}) => rows),
      n,
    );
    if (!row) return;
    oracle.userKept(row, 'putBack');
    sim.dispatch(putBack(row));
  },
  addRule({sim, oracle}, n) {
    const rule = {
      filter: pickOf(['everythingElse', 'bots', 'finished'], n),
      repo: n % 2 ? 'harbor/engine' : undefined,
    };
    oracle.ruleAdded(sim.session.account().login, rule);
    sim.dispatch(addRule(rule));
  },
  tickCard(run, n) {
    const card = pickOf(run.sim.select(selectArrangement).cards, n);
    if (card)
      clear(run, card.rows, () => run.sim.dispatch(clearCard(card.rows)));
  },
  filter: ({sim}, n) =>
    sim.dispatch(filterChosen(pickOf(['all', ...FILTER_KEYS], n))),
  undo({sim, undos}) {
    const batch = sim.select(selectUndoable);
    if (!batch) return;
    undos.get(undoKey(sim, batch))?.();
    sim.dispatch(undo());
  },
  pull: ({sim}) => void sim.session.inbox.refresh(),
  switchAccount: ({sim, accountIds}, n) =>
    sim.runtime.app.dispatch(accountChosen(pickOf(accountIds, n))),

  activity: (run, n) => onThread(run, n, thread => bump(run, thread)),
  activityInFlight: (run, n) =>
    run.ambushes.push(...Array(n % 3), ({path}) => {
      const [, id] = path.match(/threads\/(\d+)/) ?? [];
      if (id) bump(run, {id});
    }),
  ownComment: (run, n) =>
    onThread(run, n, thread => {
      const {topic, user} = thread;
      if (!topic) return;
      run.oracle.userCommented(thread);
      run.world.addComment(topic, {author: user.login, body: 'Thanks'});
    }),
  arrival: ({world, oracle}, n) =>
    oracle.othersActed(
      world.notify(pickOf(LOGINS, n), {repo: 'harbor/engine'}),
    ),
  lateArrival: ({world, oracle}, n) =>
    oracle.othersActed(
      world.notify(pickOf(LOGINS, n), {
        repo: 'harbor/engine',
        at: world.clock.ago('2h'),
      }),
      true,
    ),
  readElsewhere: (run, n) =>
    onThread(run, n, thread => {
      run.oracle.wasReadElsewhere(thread);
      run.world.markRead(thread.id);
    }),
  markUnread: (run, n) =>
    onThread(run, n, thread => {
      if (thread.unread) return;
      run.oracle.wasMarkedUnread(thread);
      run.world.markUnread(thread.id);
    }),

  outage({sim}, n) {
    const fault = pickOf(
      [502, 'drop', 'captive-portal', 'apply-then-drop', 'apply-then-hang'],
      n,
    );
    const {remove} = sim.faults.on(
      {where: ({path}) => path !== '/graphql'},
      fault,
      6,
    );
    sim.after(15_000, remove);
  },
  toggleNetwork: ({sim}, n) => sim.setDevice({isOnline: n % 3 > 0}),
  leave({sim}) {
    sim.setDevice({isForeground: false});
    sim.freezeTimers();
  },
  comeBack({sim}) {
    sim.thawTimers();
    sim.setDevice({isForeground: true});
  },
  jumpClock({sim, oracle}, n) {
    oracle.clockJumped();
    sim.jumpPhoneClock(pickOf([-30, -1, 1, 30], n) * 60 * MINUTE);
  },
  kill: ({sim}) => sim.kill(),
  killInFlight: ({sim, ambushes}, n) =>
    ambushes.push(...Array(n % 3), () => sim.kill()),
};

async function relaunchIfKilled({sim}) {
  if (!sim.isAlive) await sim.launch({isForeground: true});
}

/** On a good line, every clear reaches the host and the list comes to match it. */
async function expectToConverge(run) {
  const {sim, oracle, accountIds} = run;
  run.ambushes.length = 0;
  sim.network.loss = 0;
  await relaunchIfKilled(run);
  STEPS.comeBack(run);
  sim.setDevice({isOnline: true});
  await sim.runUntil(() => !oracle.unsent().length, 10 * MINUTE);
  expect(oracle.unsent()).toEqual([]);
  for (const [i, login] of LOGINS.entries()) {
    sim.runtime.app.dispatch(accountChosen(accountIds[i]));
    // Whatever is snoozed is due by now.
    STEPS.jumpClock(run, 3);
    STEPS.jumpClock(run, 3);
    STEPS.jumpClock(run, 3);
    const expected = () => oracle.expectedRows(login);
    const isSame = () => String(ids(sim).sort()) === String(expected());
    for (let minute = 0; minute < 40 && (queued(sim) || !isSame()); minute++) {
      await sim.advance(MINUTE);
      oracle.expectNoneBack();
    }
    expect([queued(sim), ids(sim).sort()]).toEqual([0, expected()]);
  }
}

test('nothing cleared comes back, no clear is lost, and nothing unseen is cleared', async () => {
  const names = [
    ...Object.keys(STEPS),
    'swipe',
    'swipe',
    'activity',
    'markAll',
    'tickCard',
    'comeBack',
  ];
  const pause = fc.constantFrom(
    0,
    30,
    300,
    1000,
    2500,
    5000,
    5200,
    12_000,
    65_000,
  );
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...names), fc.nat(255), pause),
    {minLength: 15, maxLength: 35},
  );
  const setting = fc.record({
    size: fc.constantFrom(8, 70, 130),
    seed: fc.nat(9999),
    maxLatency: fc.constantFrom(100, 3000),
    loss: fc.constantFrom(0, 0.3),
    lag: fc.constantFrom(0, 5),
    isBrowser: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(setting, steps, async (options, script) => {
      const run = await setUp(options);
      for (const [name, n, ms] of script) {
        await STEPS[name](run, n);
        await run.sim.advance(ms);
        await relaunchIfKilled(run);
        run.oracle.expectNoneBack();
        run.oracle.expectKeptRows();
      }
      await expectToConverge(run);
    }),
    {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: Number(process.env.RUNS ?? 40),
      path: process.env.REPLAY,
      endOnFailure: !process.env.SHRINK,
    },
  );
}, 3_600_000);
