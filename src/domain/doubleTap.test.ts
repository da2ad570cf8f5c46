import {isStrayTap} from './doubleTap';

const first = {x: 100, y: 100, time: 1000, target: 'Clear a/b'};

test.each([
  ['on what slid under the thumb', {}, true],
  ['on the same control', {target: first.target}, false],
  ['somewhere else', {y: 160}, false],
  ['after a pause', {time: 1400}, false],
])('a second tap %s', (_name, change, isStray) => {
  const second = {x: 105, y: 95, time: 1150, target: 'Clear c/d', ...change};
  expect(isStrayTap(first, second)).toBe(isStray);
});
