import {withPendingReactions} from 'src/domain/manage/reactions';
import {refreshThread} from 'src/redux/thread/threadApi';
import {PULL, WRITES, openedThreads} from 'test/manage';

import {selectComment, toggleReaction} from './reactionsApi';

async function start() {
  const t = await openedThreads();
  const {id} = t.comment;
  return {
    ...t,
    tap: type => t.write(toggleReaction.initiate({subject: PULL, id, type})),
    counts: () =>
      withPendingReactions(
        selectComment(t.getState(), PULL, id)!,
        t.getState().pendingReactions[id],
      ).reactions,
    onHost: () =>
      t.comment.reactions
        .filter(({user}) => user.login === 'ana')
        .map(({content}) => content),
  };
}

it('counts a tap at once, and takes it back at the next', async () => {
  const t = await start();
  const first = t.tap('heart');
  expect(t.counts()).toEqual({heart: 2});
  await first;
  expect([t.counts(), t.onHost()]).toEqual([{heart: 2}, ['HEART']]);
  await t.tap('heart');
  expect([t.counts(), t.onHost()]).toEqual([{heart: 1}, []]);
});

it.each([2, 3, 6, 7])(
  'ends right after %i rapid taps, in two calls at most',
  async count => {
    const t = await start();
    await Promise.all(Array.from({length: count}, () => t.tap('heart')));
    expect(t.counts()).toEqual({heart: 1 + (count % 2)});
    expect(t.onHost()).toHaveLength(count % 2);
    expect(t.requests.find(WRITES).length).toBeLessThanOrEqual(2);
  },
);

it('rolls back only the reaction that was refused', async () => {
  const t = await start();
  t.faults.once(WRITES, {graphqlError: 'FORBIDDEN', message: 'Blocked'});
  const taps = Promise.all([t.tap('rocket'), t.tap('eyes')]);
  expect(t.counts()).toEqual({heart: 1, rocket: 1, eyes: 1});
  expect(await taps).toMatchObject([{message: 'No permission: Blocked'}, null]);
  await t.settled();
  expect([t.counts(), t.onHost()]).toEqual([{heart: 1, eyes: 1}, ['EYES']]);
});

it('outlasts a refresh that was answered before it', async () => {
  const t = await start();
  const {reached, release} = t.faults.hold({operation: 'Thread'});
  const refreshing = t.dispatch(refreshThread(PULL));
  await reached;
  await t.tap('heart');
  release();
  await refreshing;
  expect(t.counts()).toEqual({heart: 2});
});

it('is not counted twice by a refresh that already holds it', async () => {
  const t = await start();
  const {reached, release} = t.faults.hold(WRITES);
  const tap = t.tap('heart');
  await reached;
  await t.dispatch(refreshThread(PULL));
  expect(t.counts()).toEqual({heart: 2});
  release();
  await tap;
  expect(t.counts()).toEqual({heart: 2});
});
