import {nextTask} from './pacing';

const NOW = 1_000_000;
const IDLE = {
  runningKeys: [],
  retries: {},
  lastStartAt: 0,
  writeTimes: [],
  failureCount: 0,
};
const failed = (ms: number) => ({failureCount: 1, delay: {from: NOW, ms}});

test.each([
  ['at rest', {}, true, ['a', 0]],
  ['just after a write', {writeTimes: [NOW - 300]}, true, ['a', 700]],
  ['the same, off screen', {writeTimes: [NOW - 300]}, false, ['a', 0]],
  [
    'after 100 writes off screen',
    {writeTimes: Array(100).fill(NOW - 10_000)},
    false,
    ['a', 50_000],
  ],
  [
    'beside a slow task',
    {runningKeys: ['a'], lastStartAt: NOW - 400},
    true,
    ['b', 600],
  ],
  ['beside a failed task', {retries: {a: failed(0)}}, true, ['b', 0]],
  [
    'when all have failed',
    {retries: {a: failed(8000), b: failed(2000)}},
    true,
    ['b', 2000],
  ],
  ['in an outage', {failureCount: 20, lastStartAt: NOW}, true, ['a', 8000]],
  ['with the clock set back', {writeTimes: [NOW + 3_600_000]}, true, ['a', 0]],
  [
    'with too many running',
    {runningKeys: ['x', 'y']},
    false,
    [undefined, undefined],
  ],
])('%s', (_name, pace, isForeground, expected) => {
  const next = nextTask(
    [{key: 'a'}, {key: 'b'}],
    {...IDLE, ...pace},
    isForeground,
    NOW,
  );
  expect([next?.task.key, next?.wait]).toEqual(expected);
});
