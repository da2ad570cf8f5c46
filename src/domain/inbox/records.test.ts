import {listedAfterClear, pruneRecords} from './records';

const DAY = 86_400_000;
const NOW = 100 * DAY;

test.each([
  ['within two minutes', {confirmedAt: NOW - 119_000}, 0],
  ['after two minutes', {confirmedAt: NOW - 120_000}, 1],
  [
    'while GitHub is still sweeping',
    {confirmedAt: NOW - 600_000, isSweeping: true},
    0,
  ],
  ['in a newer version', {confirmedAt: 1, cleared: 4}, 0],
  ['before any confirmation', {}, 0],
])('a cleared row listed %s', (_name, fields, count) => {
  const records = {a: {at: 0, cleared: 5, ...fields}};
  expect(
    listedAfterClear([{id: 'a', updatedAt: 5}], records, NOW),
  ).toHaveLength(count);
});

test.each([
  ['six days old', NOW - 6 * DAY, [], NOW - 6 * DAY],
  ['a week old', NOW - 7 * DAY, [], undefined],
  ['a week old, whose row is stored', NOW - 7 * DAY, ['a'], NOW - 7 * DAY],
  ['from the future', NOW + DAY, [], NOW],
])('pruning a record %s', (_name, at, listed, expected) => {
  expect(pruneRecords({a: {at}}, new Set(listed), NOW).a?.at).toBe(expected);
});
