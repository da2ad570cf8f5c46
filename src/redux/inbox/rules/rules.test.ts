import {clearRows, markOpened, undo} from 'src/redux/inbox/actions';
import {selectHistory} from 'src/redux/inbox/historySelectors';
import {putBack} from 'src/redux/inbox/reminders/actions';
import {
  selectFilterCounts,
  selectPrefetchOrder,
} from 'src/redux/inbox/selectors';
import {addRule, prepareSweep} from 'src/redux/inbox/sweeps';
import {filterChosen} from 'src/redux/inbox/viewSlice';
import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {addMorning} from 'test/morning';
import {simulateInbox} from 'test/simulation';
import {
  MINUTE,
  PATCH,
  PUT,
  ids,
  markAll,
  notifyOld,
  restart,
  rows,
  swipe,
  untilSent,
} from 'test/simulation/inbox';

import {ruleAdded} from './rulesSlice';

const CI = {type: 'CheckSuite', reason: 'ci_activity'};
const rules = sim => sim.select(state => state.rules.all);

function sweepTheRest(sim, options) {
  sim.dispatch(filterChosen('everythingElse'));
  sim.dispatch(prepareSweep()).confirm(options);
}

test('three taps leave only what needs me, and background runs clear the next morning', async () => {
  let wanted;
  const sim = await simulateInbox(0, {
    prepare: world => (wanted = addMorning(world)),
  });
  await sim.advance(10_000);
  expect(sim.select(selectFilterCounts)).toMatchObject({
    all: 300,
    forMe: 14,
    everythingElse: 286,
    finished: 48,
    bots: 60,
    ci: 30,
    releases: 10,
  });
  expect(
    sim
      .select(selectPrefetchOrder)
      .slice(0, 14)
      .map(row => row.id)
      .sort(),
  ).toEqual(wanted.sort());
  sweepTheRest(sim, {addsRule: true});
  await untilSent(sim);
  expect([ids(sim).sort(), sim.world.unreadIds('ana').sort()]).toEqual([
    wanted,
    wanted,
  ]);

  sim.kill();
  await sim.advance(24 * 60 * MINUTE);
  wanted = [...wanted, ...addMorning(sim.world)].sort();
  await sim.launch({isForeground: false});
  await sim.wait(sim.session.inbox.checkOnce(25_000));
  expect(ids(sim).sort()).toEqual(wanted);
  await untilSent(sim);
  expect(sim.world.unreadIds('ana').sort()).toEqual(wanted);
  expect(sim.select(selectHistory)[0].cause).toEqual({
    kind: 'rule',
    name: 'Everything else',
  });
});

test('after a night that brought many pages, "Mark all" is still one write', async () => {
  const sim = await simulateInbox(0);
  sim.setDevice({isForeground: false});
  await sim.advance(24 * 60 * MINUTE);
  addMorning(sim.world);
  sim.setDevice({isForeground: true});
  await sim.advance(5000);
  markAll(sim);
  await sim.until(() => !sim.world.unreadIds('ana').length);
  expect([PUT, PATCH].map(it => sim.requests.find(it).length)).toEqual([1, 0]);
});

test.each([
  ['a person', {author: 'ines'}, 1],
  ['a bot', {author: 'stale[bot]'}, 0],
  ['me', {author: 'ana'}, 0],
])('words by %s on my closed issue', async (_who, comment, forMe) => {
  const sim = await simulateInbox(0, {
    prepare(world) {
      const topic = world.addIssue('a/b', {
        author: 'ana',
        state: 'CLOSED',
        at: world.clock.ago('2h'),
      });
      world.addComment(topic, {
        ...comment,
        body: 'Still broken',
        at: world.clock.ago('1h'),
      });
      world.addComment(topic, {author: 'lock[bot]', body: 'Locked'});
      world.notify('ana', {topic, reason: 'author'});
    },
  });
  await sim.advance(5000);
  expect(sim.select(selectFilterCounts).forMe).toBe(forMe);
});

test('a rule keeps to its repository, and waits for details', async () => {
  const sim = await simulateInbox(0);
  sim.dispatch(addRule({filter: 'everythingElse', repo: 'a/noisy'}));
  const noDetails = sim.faults.on({operation: 'RowDetails'}, 500);
  const [issue, elsewhere] = ['a/noisy', 'a/quiet'].map(
    repo => sim.world.notify('ana', {repo}).id,
  );
  sim.world.notify('ana', {repo: 'a/noisy', ...CI});
  await sim.advance(3 * MINUTE);
  expect(sim.world.unreadIds('ana')).toEqual([elsewhere, issue]);
  noDetails.remove();
  await sim.advance(3 * MINUTE);
  expect(sim.world.unreadIds('ana')).toEqual([elsewhere]);
});

test('a rule leaves a row that was put back, undone, refused or marked unread', async () => {
  const sim = await simulateInbox(0, {
    prepare: world => [1, 2, 3, 4].map(() => notifyOld(world, CI)),
  });
  const [first, undone, refused, markedUnread] = rows(sim);
  sim.faults.on(
    {
      path: '/notifications/threads/*',
      where: call => call.path.endsWith(refused.id),
    },
    403,
  );
  sim.faults.on({method: 'PUT'}, 403);
  swipe(sim, undone.id);
  sim.dispatch(undo());
  sim.dispatch(ruleAdded({filter: 'ci'}));
  await untilSent(sim);
  sim.dispatch(putBack(first));
  sim.world.bump(first.id);
  sim.world.markUnread(markedUnread.id);
  await sim.advance(10 * MINUTE);
  expect(ids(sim)).toHaveLength(4);
});

test('Undo takes back the rule with its sweep, and the filter outlasts a restart', async () => {
  const sim = await simulateInbox(0, {prepare: world => notifyOld(world, CI)});
  sweepTheRest(sim, {addsRule: true});
  expect(rules(sim)).toEqual([{filter: 'everythingElse'}]);
  sim.dispatch(undo());
  await restart(sim);
  expect([
    rules(sim),
    ids(sim).length,
    sim.select(state => state.inboxView.filter),
  ]).toEqual([[], 1, 'everythingElse']);
});

test('a rule takes no arrival while it can be undone, and can be chosen again', async () => {
  const sim = await simulateInbox(0, {prepare: world => notifyOld(world, CI)});
  sim.dispatch(addRule({filter: 'ci'}));
  sim.world.notify('ana', CI);
  await sim.wait(sim.session.inbox.refresh());
  await sim.advance(1000);
  sim.dispatch(undo());
  expect([rules(sim), ids(sim).length]).toEqual([[], 2]);

  expect(sim.dispatch(addRule({filter: 'ci'}))).toBe(2);
  await untilSent(sim);
  expect(sim.world.unreadIds('ana')).toEqual([]);
});

test('Undo keeps a rule that was there before', async () => {
  const sim = await simulateInbox(0, {prepare: world => notifyOld(world, CI)});
  swipe(sim, ids(sim)[0]);
  sim.dispatch(undo());
  sim.dispatch(ruleAdded({filter: 'ci'}));
  expect(sim.dispatch(addRule({filter: 'ci'}))).toBe(1);
  sim.dispatch(undo());
  expect(rules(sim)).toEqual([{filter: 'ci'}]);
});

test('with Done chosen in Settings, every kind of clear marks done, but "Mark read" does not', async () => {
  const sim = await simulateInbox(0, {
    prepare: world => [1, 2, 3, 4, 5].map(() => notifyOld(world, CI)),
  });
  sim.runtime.app.dispatch(settingsChanged({clearAction: 'done'}));
  const [read, swiped, opened] = rows(sim);
  swipe(sim, read.id, {action: 'read'});
  swipe(sim, swiped.id);
  sim.dispatch(markOpened(opened));
  sweepTheRest(sim, {});
  await untilSent(sim);
  const notDone = sim.world.inboxOf('ana').filter(thread => !thread.isDone);
  expect([notDone.map(({id}) => id), sim.world.unreadIds('ana')]).toEqual([
    [read.id],
    [],
  ]);
});

test('Done on a thread whose opening is still being sent is not lost', async () => {
  const sim = await simulateInbox(1);
  const [row] = rows(sim);
  sim.dispatch(markOpened(row));
  await sim.advance(150);
  sim.dispatch(clearRows([row], {action: 'done'}));
  await untilSent(sim);
  expect(sim.world.notification(row.id).isDone).toBe(true);
});
