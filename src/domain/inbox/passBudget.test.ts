import {canAffordPass, chargePass, isPassWanted} from './passBudget';
import {NO_DELAY} from './timing';

const MINUTE = 60_000;
const NOW = 1e9;

test.each([
  [null, 300, true],
  [NOW - 59 * MINUTE, 300, false],
  [NOW - 60 * MINUTE, 300, true],
  [NOW - 60 * MINUTE, 5000, false],
])(
  'verified at %j with %i rows, a pass is wanted: %j',
  (at, count, expected) => {
    expect(isPassWanted(at, count, NOW)).toBe(expected);
  },
);

test.each([
  [1000, 0, true],
  [5000, 0, false],
  [1000, 2, false],
])(
  'after a pass of %i rows and %i fruitless ones, another is affordable: %j',
  (count, fruitless, expected) => {
    expect(
      canAffordPass(chargePass(NO_DELAY, count, fruitless, NOW), NOW),
    ).toBe(expected);
  },
);
