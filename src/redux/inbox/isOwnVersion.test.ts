import {simulateInbox} from 'test/simulation';
import {MINUTE, ids, notifyOld, rows} from 'test/simulation/inbox';

import {markOpened} from './actions';
import {snooze} from './reminders/actions';

const SUBJECTS = {
  discussion(world, at) {
    const subject = world.addDiscussion('a/b', {at});
    const first = world.addDiscussionComment(subject, {author: 'bo', at});
    return {subject, write: seed => world.addDiscussionComment(first, seed)};
  },
  commit(world, at) {
    const subject = world.addCommit(world.addRepo('a/b'), 'Tidy', {at});
    return {subject, write: seed => world.commentOnCommit(subject, [seed])};
  },
};

describe.each(Object.keys(SUBJECTS))('in a %s', kind => {
  async function setUp() {
    let made;
    const sim = await simulateInbox(0, {
      prepare(world) {
        made = SUBJECTS[kind](world, world.clock.ago('2h'));
        notifyOld(world, {subject: made.subject});
      },
    });
    const [row] = rows(sim);
    const reply = author => made.write({author, body: 'Hello'});
    return {sim, row, reply};
  }

  test('my own reply does not bring a cleared row back', async () => {
    const {sim, row, reply} = await setUp();
    sim.setDevice({isOnline: false});
    sim.dispatch(markOpened(row));
    reply('ana');
    sim.setDevice({isOnline: true});
    expect(await sim.runUntil(() => rows(sim).length, 3 * MINUTE)).toBe(false);
    expect(sim.world.unreadIds('ana')).toEqual([]);
  });

  test("someone else's reply before mine does", async () => {
    const {sim, row, reply} = await setUp();
    sim.setDevice({isOnline: false});
    sim.dispatch(markOpened(row));
    reply('ines');
    await sim.advance(2000);
    reply('ana');
    sim.setDevice({isOnline: true});
    await sim.advance(3 * MINUTE);
    expect([ids(sim), sim.world.unreadIds('ana')]).toEqual([
      [row.id],
      [row.id],
    ]);
  });

  test("a snooze outlasts my reply, and ends on someone else's", async () => {
    const {sim, row, reply} = await setUp();
    sim.dispatch(snooze(row, 'nextWeek'));
    reply('ana');
    expect(await sim.runUntil(() => rows(sim).length, 3 * MINUTE)).toBe(false);
    reply('ines');
    sim.world.bump(row.id);
    await sim.advance(MINUTE + 1000);
    expect(ids(sim)).toEqual([row.id]);
  });
});
