import {remedyFor} from './failedTask';

test.each([
  ['thread', 'timeout', 600_000, 'retry'],
  ['thread', 'rateLimit', 0, 'retry'],
  ['thread', 'signedOut', 0, 'retry'],
  ['inbox', 'server', 119_000, 'retry'],
  ['thread', 'server', 120_000, 'restoreBatch'],
  ['thread', 'forbidden', 0, 'restoreRows'],
  ['repository', 'notFound', 0, 'goByThread'],
  ['inbox', 'rejected', 0, 'restoreBatch'],
] as const)('%s, %s after %i ms: %s', (task, kind, ms, remedy) => {
  expect(remedyFor(task, {kind, message: ''}, ms)).toBe(remedy);
});
