import {createGitHubClient} from 'src/apis/github/client';
import {
  excerptLines,
  linesLabel,
  suggestionBase,
} from 'src/domain/thread/excerpt';
import {startGitHub} from 'test/phone';

import {fetchIssueOrPull} from './fetchIssueOrPull';

const PATCH = [
  '@@ -1,9 +1,10 @@',
  ' a',
  ' b',
  '-c',
  '+C',
  '+D',
  ' e',
  ' f',
  ' g',
  ' h',
  ' i',
  ' j',
].join('\r\n');

async function fetchRemark(seed) {
  const {world, host} = await startGitHub();
  const files = [{filename: 'a.ts', patch: PATCH}];
  world.addReview(world.addPull('o/n', {number: 1, files}), {threads: [seed]});
  const token = world.addToken('ana');
  const github = createGitHubClient(host, {token: async () => token});
  const ref = {type: 'PullRequest', repo: 'o/n', number: 1} as const;
  return (await fetchIssueOrPull(github, ref, {})).reviewThreads[0];
}

const shownLines = thread =>
  excerptLines(thread)
    .map(({left, right, text}) => `${right ?? left ?? '-'}${text.trim()}`)
    .join(' ');

const TWO_TO_NINE = '2b -c 3C 4D 5e 6f 7g 8h 9i';

test.each([
  [{line: 9}, 'line 9', '6f 7g 8h 9i', 'i'],
  [{startLine: 2, line: 9}, 'lines 2–9', TWO_TO_NINE, 'bCDefghi'],
  [
    {startLine: 2, line: 9, isOutdated: true},
    'lines 2–9',
    TWO_TO_NINE,
    'bCDefghi',
  ],
  [{line: 9, isOutdated: true}, 'line 9', '6f 7g 8h 9i', 'i'],
  [{startLine: 8, line: 9, movedBy: 20}, 'lines 28–29', '28h 29i', 'hi'],
  [
    {startLine: 2, line: 4, diffSide: 'LEFT'},
    'old lines 2–4',
    '2b 3c -C -D 4e',
    'bce',
  ],
  [
    {startLine: 3, startDiffSide: 'LEFT', line: 4},
    'old line 3 to new line 4',
    '3c 3C 4D',
    'CD',
  ],
])('a remark at %j is on %s', async (seed, label, lines, replaced) => {
  const thread = await fetchRemark(seed);
  expect(linesLabel(thread)).toBe(label);
  expect(shownLines(thread)).toBe(lines);
  expect(
    suggestionBase(thread)
      .lines.map(one => one.trim())
      .join(''),
  ).toBe(replaced);
});

test('a remark on the whole file has no lines', async () => {
  const thread = await fetchRemark({line: null});
  expect([linesLabel(thread), shownLines(thread)]).toEqual(['', '']);
});

test('a copy stored by 0.1.0 shows its lines, and guesses none for a suggestion', () => {
  const stored = {line: 9, side: 'RIGHT', hunk: [' h', '-x', '+i']};
  expect(linesLabel(stored)).toBe('line 9');
  expect(shownLines(stored)).toBe('8h -x 9i');
  expect(suggestionBase(stored)).toBeUndefined();
});
