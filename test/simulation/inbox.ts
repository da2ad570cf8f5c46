import {clearRows} from 'src/redux/inbox/actions';
import {selectQueuedCount} from 'src/redux/inbox/queue/selectors';
import {selectUnread} from 'src/redux/inbox/selectors';
import {clearCard, prepareSweep} from 'src/redux/inbox/sweeps';

// What a user does and sees in a simulated inbox.

export const MINUTE = 60_000;
export const LIST = {method: 'GET', path: '/notifications'};
export const PATCH = {method: 'PATCH'};
export const PUT = {method: 'PUT'};
/** A request that only a pass over the whole inbox makes. */
export const LATER_PAGE = {...LIST, where: call => Number(call.query.page) > 1};

export const rows = sim => sim.select(selectUnread);
export const ids = sim => rows(sim).map(row => row.id);
export const queued = sim => sim.select(selectQueuedCount);
export const notice = sim => sim.select(state => state.queue.notice?.message);

export function swipe(sim, id: string, options = {}) {
  sim.dispatch(
    clearRows(
      rows(sim).filter(row => row.id === id),
      options,
    ),
  );
}

export const markAll = sim => sim.dispatch(prepareSweep()).confirm();

export function tickCard(sim, repo: string) {
  sim.dispatch(clearCard(rows(sim).filter(row => row.repo === repo)));
}

export const untilSent = sim => sim.until(() => !queued(sim), 20 * MINUTE);

export async function restart(sim) {
  await sim.advance(0);
  sim.kill();
  await sim.launch({isForeground: true});
}

/** A thread of ana's whose time is in the past, as when GitHub delivers late. */
export const notifyOld = (world, fields = {}, age = '1h') =>
  world.notify('ana', {at: world.clock.ago(age), ...fields}).id;

export function expectSameAsHost(sim) {
  expect(ids(sim).sort()).toEqual(sim.world.unreadIds('ana').sort());
}
