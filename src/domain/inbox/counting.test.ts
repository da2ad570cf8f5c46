import {judgeCount} from './counting';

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
