import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, within} from '@testing-library/react-native';

import {goTo, openApp, shown, tap} from 'test/screens';

const repo = 'harbor/engine';
const files = [
  {filename: 'a.ts', patch: '@@ -0,0 +1,3 @@\n+one\n+two\n+three'},
];

async function openPull(seed, threads = []) {
  const app = await openApp(world => {
    const pull = world.addPull(repo, {number: 1, files, ...seed});
    world.addReview(pull, {threads});
  });
  goTo('Thread', {type: 'PullRequest', repo, number: 1});
  return app;
}

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

test.each([
  ['TWO\n', ['2−two', '3−three', '2+TWO']],
  ['', ['2−two', '3−three']],
  ['\n', ['2−two', '3−three', '2+']],
])('a suggestion of %j is drawn as a diff', async (code, lines) => {
  const body = `\`\`\`suggestion\n${code}\`\`\``.replaceAll('\n', '\r\n');
  await openPull({}, [{startLine: 2, line: 3, body}]);
  const box = await screen.findByLabelText(/^Suggested change/);
  expect(within(box).getAllByTestId('diff-line').map(textOf)).toEqual(lines);
});

test('a suggestion longer than a cell is one diff, shown in steps', async () => {
  const body = `\`\`\`suggestion\n${'line\n'.repeat(90)}\`\`\``;
  await openPull({}, [{line: 3, body}]);
  await tap('Show 67 more lines');
  const box = screen.getByLabelText('Suggested change');
  expect(within(box).getAllByTestId('diff-line')).toHaveLength(91);
});

test("a comment's menu copies only the code that it suggests", async () => {
  const body = 'Try:\r\n```suggestion\r\n  two();\r\n```\r\n```\r\nlog\r\n```';
  await openPull({}, [{line: 2, body}]);
  fireEvent(await screen.findByText('Try:'), 'longPress');
  await tap('Copy suggested code');
  await shown('Code copied');
  expect(Clipboard.setString).toHaveBeenLastCalledWith('  two();');
});

test('a failing check says why, after a failed try too', async () => {
  const check = {
    name: 'test',
    state: 'FAILURE',
    summary: 'Two tests failed',
    steps: {Install: 'SUCCESS', 'Run tests': 'FAILURE', Upload: 'SKIPPED'},
    annotations: [
      {level: 'WARNING', message: 'Old runner'},
      {message: 'Expected 2', path: 'a.ts', line: 2, endLine: 3},
    ],
  };
  const {github} = await openPull({checks: [check]});
  github.faults.on({operation: 'CheckFailure'}, 'drop');
  await screen.findByTestId('timeline');
  await tap('Checks fail');
  await screen.findByLabelText('Retry');
  github.faults.clear();
  await tap('Retry');
  await shown('Two tests failed');
  expect(screen.getAllByText(/^Failed step/).map(textOf)).toEqual([
    'Failed step: Run tests',
  ]);
  expect(screen.getAllByText(/^(Expected 2|Old runner)$/).map(textOf)).toEqual([
    'Expected 2',
    'Old runner',
  ]);
  expect(screen.getByLabelText('a.ts, lines 2–3')).toBeTruthy();
  expect(screen.queryByText(/\.github/)).toBeNull();
});
