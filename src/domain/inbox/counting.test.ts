import {ageBounds, judgeCount} from './counting';

test.each([
  [97, 'rowsStale'],
  [98, 'plausible'],
  [100, 'exact'],
  [105, 'plausible'],
  [106, 'rowsMissing'],
])('a count of %i is %s', (count, verdict) => {
  expect(judgeCount(count, {listed: 100, unconfirmed: 2, lagging: 5})).toBe(
    verdict,
  );
});

test.each([
  [[], []],
  [
    [80, 70, 60, 50, 40, 30, 20, 10],
    [41, 61, 71, 81],
  ],
  [
    [20, 12, 11, 10],
    [13, 21],
  ],
])('rows of the seconds %j are counted before %j', (times, bounds) => {
  const rows = times.map(time => ({updatedAt: time * 1000}));
  expect(ageBounds(rows).map(bound => bound / 1000)).toEqual(bounds);
});
