import {isTooHeavy, mayHaveLanded} from './failure';

test.each([
  ['server', 502, true, true],
  ['server', 504, true, true],
  ['server', undefined, true, true],
  ['server', 500, false, true],
  ['server', 503, false, true],
  ['timeout', undefined, false, true],
  ['unreachable', undefined, false, true],
  ['garbled', undefined, false, true],
  ['unexpected', undefined, false, true],
  ['rejected', 422, false, false],
  ['forbidden', 403, false, false],
  ['notFound', 404, false, false],
  ['rateLimit', undefined, false, false],
  ['signedOut', 401, false, false],
])('%s %s: too heavy %s, may have landed %s', (kind, status, heavy, landed) => {
  const failure = {kind, status, message: ''};
  expect([isTooHeavy(failure), mayHaveLanded(failure)]).toEqual([
    heavy,
    landed,
  ]);
});
