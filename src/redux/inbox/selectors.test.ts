import {simulateInbox} from 'test/simulation';
import {rows, swipe, untilSent} from 'test/simulation/inbox';

import {
  selectArrangement,
  selectInboxRows,
  selectUnreadCount,
} from './selectors';

test('a clear and its confirmation hide a row without reading every row again', async () => {
  const sim = await simulateInbox(6);
  const known = sim.select(selectInboxRows);
  const [{id}] = rows(sim);
  const drawnIds = () =>
    sim
      .select(selectArrangement)
      .cards.flatMap(card => card.rows.map(row => row.id));
  const others = drawnIds().filter(other => other !== id);

  swipe(sim, id);
  await untilSent(sim);
  expect(sim.world.notification(id).unread).toBe(false);
  expect(drawnIds()).toEqual(others);
  expect(sim.select(selectUnreadCount)).toBe(5);
  expect(sim.select(selectInboxRows)).toBe(known);
});
