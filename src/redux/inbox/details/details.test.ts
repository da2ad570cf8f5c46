import {selectFilterCounts} from 'src/redux/inbox/selectors';
import {
  loadedInbox,
  setDevice,
  unread,
  until,
  withQuickTiming,
} from 'test/inbox';

withQuickTiming({settle: 600_000});

const DETAILS = {operation: 'RowDetails'};
const detailsOf = session => session.store.getState().details.byId;

async function withDetails(seed, expected: number) {
  const inbox = await loadedInbox(0, seed);
  setDevice(inbox.runtime, {isForeground: true});
  await until(() => Object.keys(detailsOf(inbox.session)).length >= expected);
  return inbox;
}

const BOT = 'depbot[bot]';

test.each([
  [
    'a new issue',
    world =>
      world.addIssue('a/b', {
        author: 'ines',
        body: '\r\n## It *crashes*\r\nAlways',
      }),
    {state: 'open', actor: 'ines', line: 'It crashes'},
  ],
  [
    'Copilot',
    world => world.addIssue('a/b', {author: 'copilot-swe-agent[bot]'}),
    {actor: 'Copilot'},
  ],
  [
    'a deleted author',
    world => world.addIssue('a/b', {author: null, body: ''}),
    {actor: 'ghost', line: 'Opened this'},
  ],
  [
    'a draft',
    world =>
      world.addPull('a/b', {
        isDraft: true,
        checks: [{name: 'unit', state: 'SUCCESS'}],
      }),
    {state: 'draft', checks: 'passing'},
  ],
  [
    'a merge',
    (world, pull = world.addPull('a/b', {at: world.clock.ago('1h')})) => (
      world.merge(pull, {actor: 'ines'}),
      pull
    ),
    {state: 'merged', actor: 'ines', line: 'Merged into main'},
  ],
  [
    'an approval',
    (world, pull = world.addPull('a/b')) => (
      world.addReview(pull, {author: 'tomas', state: 'APPROVED', body: 'Nice'}),
      pull
    ),
    {actor: 'tomas', line: 'Approved: Nice'},
  ],
  [
    "a bot's own",
    world => world.addPull('a/b', {author: BOT}),
    {isBotsAlone: true},
  ],
  [
    "a bot's, where a person spoke before its push",
    (
      world,
      pull = world.addPull('a/b', {author: BOT, at: world.clock.ago('2h')}),
    ) => {
      world.addComment(pull, {
        author: 'ines',
        body: 'Hold on',
        at: world.clock.ago('1h'),
      });
      world.push(pull, 'Rebase', {actor: BOT});
      return pull;
    },
    {isBotsAlone: false, line: 'Pushed Rebase'},
  ],
])('describes %s', async (_name, make, expected) => {
  const {session} = await withDetails(
    world => world.notify('ana', {topic: make(world)}),
    1,
  );
  expect(Object.values(detailsOf(session))[0]).toMatchObject(expected);
});

test('a row that cannot be looked up affects no other, and is not asked for again', async () => {
  const {session, requests} = await withDetails(world => {
    world.notify('ana', {repo: world.addRepo('a/hidden', {permission: null})});
    world.notify('ana', {repo: 'a/open'});
  }, 1);
  await session.inbox.checkOnce();
  await session.github.whenIdle();
  expect(unread(session).map(row => !!detailsOf(session)[row.id])).toEqual([
    true,
    false,
  ]);
  expect(requests.find(DETAILS)).toHaveLength(1);
});

test('only a changed row is looked up again, and until then it is not Finished or Bots', async () => {
  let id;
  const {world, session, faults, requests} = await withDetails(world => {
    world.notify('ana');
    const topic = world.addPull('a/b', {author: BOT});
    world.merge(topic, {actor: BOT});
    ({id} = world.notify('ana', {topic}));
  }, 2);
  const counts = () => selectFilterCounts(session.store.getState());
  expect(counts()).toMatchObject({finished: 1, bots: 1});

  const held = faults.hold(DETAILS);
  world.bump(id, {author: 'ines', body: 'This broke the build'});
  await session.inbox.checkOnce();
  await held.reached;
  expect(counts()).toMatchObject({finished: 0, bots: 0});
  expect(Object.keys(requests.find(DETAILS).pop().variables)).toHaveLength(3);

  held.release();
  await until(() => counts().finished);
  expect(counts().bots).toBe(0);
});

test('a query that the host gives up on is asked again in smaller parts', async () => {
  const {runtime, session, faults} = await loadedInbox(0, world => {
    for (let i = 0; i < 30; i++) world.notify('ana');
  });
  faults.on({...DETAILS, where: call => 'n10' in call.variables}, 502);
  setDevice(runtime, {isForeground: true});
  await until(() => Object.keys(detailsOf(session)).length === 30);
  expect(unread(session).every(row => detailsOf(session)[row.id])).toBe(true);
});
