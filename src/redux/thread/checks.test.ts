import {fetchChecks} from 'src/apis/github/thread/checks';
import {summarizeChecks} from 'src/domain/thread/checks';
import {loadedInbox, setDevice, until, withQuickTiming} from 'test/inbox';

import {openThread, selectThread} from './threadApi';

withQuickTiming({settle: 600_000});

const STATES = {operation: 'CheckStates'};
const OLD = '2020-01-01T00:00:00Z';
const run = (state, more = {}) => ({name: 'test', state, ...more});
const replaced = (state, more = {}) => run(state, {startedAt: OLD, ...more});
const many = Array.from({length: 120}, (_, n) =>
  run('SUCCESS', {name: `job ${n}`}),
);

/** An inbox with a pull request for each list of checks. */
async function start(...lists) {
  const pulls = [];
  const ids = [];
  const inbox = await loadedInbox(0, world => {
    for (const checks of lists) {
      pulls.push(world.addPull('o/n', {checks}));
      ids.push(world.notify('ana', {topic: pulls.at(-1)}).id);
    }
  });
  const row = n => inbox.session.store.getState().details.byId[ids[n]];
  const show = () => setDevice(inbox.runtime, {isForeground: true});
  return {...inbox, pulls, row, show};
}

test.each([
  [
    'a failure that was run again',
    [replaced('FAILURE'), run('SUCCESS')],
    'passing',
    1,
  ],
  [
    'the same, listed newest first',
    [run('SUCCESS'), replaced('CANCELLED')],
    'passing',
    1,
  ],
  [
    'a pass that then failed',
    [run('FAILURE'), replaced('SUCCESS')],
    'failing',
    1,
  ],
  [
    'a new run in the queue',
    [run('QUEUED', {startedAt: null}), run('FAILURE')],
    'pending',
    1,
  ],
  [
    'a run cancelled in the queue',
    [
      run('SUCCESS', {startedAt: '2099-01-01T00:00:00Z'}),
      run('CANCELLED', {startedAt: null}),
    ],
    'passing',
    1,
  ],
  [
    'one name in two workflows',
    [replaced('FAILURE', {workflow: 'Docs'}), run('SUCCESS')],
    'failing',
    2,
  ],
  [
    'one job for two events',
    [replaced('FAILURE', {event: 'push'}), run('SUCCESS')],
    'failing',
    2,
  ],
  [
    'a status with the name of a run',
    [replaced('ERROR', {isStatus: true}), run('SUCCESS')],
    'failing',
    2,
  ],
  [
    'a new run on the second page',
    [replaced('FAILURE'), ...many, run('SUCCESS')],
    'passing',
    121,
  ],
])(
  'the row, the header and the list agree on %s',
  async (_, checks, state, total) => {
    const {session, pulls, row, show} = await start(checks);
    show();
    await until(() => !!row(0)?.checks);
    expect(row(0).checks).toBe(state);

    const ref = {type: 'PullRequest', repo: 'o/n', number: pulls[0].number};
    const thread = () => selectThread(session.store.getState(), ref);
    session.store.dispatch(openThread(ref, {}));
    await until(() => !!thread()?.currentAsOf);
    expect(thread().pull.checks).toEqual({state, total});

    const list = await fetchChecks(session.github, pulls[0].id);
    expect(summarizeChecks(list.checks)).toEqual({state, total});
  },
);

test('only rows that are not green cost a second query, which holds up nothing else', async () => {
  const {github, pulls, row, show} = await start(
    [run('SUCCESS')],
    [run('FAILURE')],
  );
  const held = github.faults.hold(STATES);
  show();
  await until(() => !!row(0));
  expect(row(1)).toMatchObject({state: 'open', checks: null});
  held.release();
  await until(() => row(1).checks === 'failing');
  expect(github.requests.find(STATES)).toMatchObject([
    {points: 1, variables: {ids: [pulls[1].id]}},
  ]);
});

test('a row whose second query failed is asked for again', async () => {
  const {github, session, row, show} = await start([
    replaced('FAILURE'),
    run('SUCCESS'),
  ]);
  github.faults.on(STATES, 'drop');
  show();
  await until(() => !!session.store.getState().detailsLoading.failure);
  expect(row(0).checks).toBeNull();
  github.faults.clear();
  await until(() => !!row(0).checks);
  expect(row(0).checks).toBe('passing');
});

test('a refresh rereads the checks, and the row keeps its own meanwhile', async () => {
  const {github, session, pulls, row, show} = await start([run('FAILURE')]);
  show();
  await until(() => row(0)?.checks === 'failing');
  pulls[0].checks.push(run('SUCCESS'));
  const held = github.faults.hold(STATES);
  void session.inbox.refresh();
  await until(() => !!row(0).uncheckedPullId);
  expect(row(0).checks).toBe('failing');
  held.release();
  await until(() => row(0).checks === 'passing');
});
