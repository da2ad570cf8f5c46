import {isOwnActivityOnly} from './ownActivity';

const mine = (at: number) => ({at, isViewer: true});
const theirs = (at: number) => ({at, isViewer: false});

test.each([
  ['my comment', [theirs(1000), mine(60_000)], true],
  ['my comment, which the time trails', [mine(58_000)], true],
  ["someone's comment before mine", [theirs(30_000), mine(60_000)], false],
  ['my comment, then something that left no trace', [mine(30_000)], false],
  ['no trace at all', [], false],
])('%s', (_name, activity, expected) => {
  expect(isOwnActivityOnly(activity, 1000, {id: '1', updatedAt: 60_000})).toBe(
    expected,
  );
});
