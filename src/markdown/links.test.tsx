import {fireEvent, screen} from '@testing-library/react-native';

import {drawMarkdown, visibleText} from 'test/markdown';

const REPO = 'https://github.com/harbor/engine';
const HASH = '0a1b2c3d4e5f60718293a4b5c6d7e8f901234567';
const readme = {
  mode: 'readme',
  file: {ref: 'v1#x', path: 'docs/my guide/README.md'},
};

function linksIn(body, options) {
  const {onLink} = drawMarkdown(body, options);
  screen.queryAllByRole('link').forEach(link => fireEvent.press(link));
  return onLink.mock.calls.flat();
}

test.each([
  ['(@mira), @a-b.', ['https://github.com/mira', 'https://github.com/a-b']],
  ['@harbor/core', ['https://github.com/orgs/harbor/teams/core']],
  ['#12,#13: 见#14。 gh-15', [12, 13, 14, 15].map(n => `${REPO}/issues/${n}`)],
  ['"a/b.js#3"', ['https://github.com/a/b.js/issues/3']],
  [`${HASH}.`, [`${REPO}/commit/${HASH}`]],
  ['a/b@1234567', ['https://github.com/a/b/commit/1234567']],
  ['(www.example.com/a_(b)).', ['http://www.example.com/a_(b)']],
  ['_https://example.com/_a_/b_', ['https://example.com/_a_/b']],
  ['me@example.com', ['mailto:me@example.com']],
  ['[#12 @mira](HTTPS://Example.com)', ['https://example.com/']],
  ['[up](../pull/3)', [`${REPO}/pull/3`]],
  ['`#12 @mira` C#1 #12px #0 1234567 defaced README.md a/@b', []],
  ['#000000 #1a2b3c #1a2b3c4d', []],
  ['GH-123456', [`${REPO}/issues/123456`]],
  ['123e4567-e89b-12d3-a456-426614174000', []],
])('links in %j', (body, links) => {
  expect(linksIn(body)).toEqual(links);
});

test.each([
  '[x](javascript:alert(1))',
  '[x](tel:123)',
  '<a href=" java&#10;script:alert(1)">x</a>',
  '<a href="file:///etc/hosts">x</a>',
])('%j is text and no link', body => {
  drawMarkdown(body);
  expect(screen.queryByRole('link')).toBeNull();
  expect(visibleText()).toBe('x');
});

test('shortens hashes and pasted links to issues', () => {
  drawMarkdown(
    `${HASH}! ${REPO}/pull/3#issuecomment-9 https://github.com/a/b/issues/4`,
  );
  expect(visibleText()).toBe('0a1b2c3! #3 (comment) a/b#4');
});

test.each([
  [900, []],
  [120_000, [123456]],
  [undefined, [123456, 12345678]],
])(
  'where the newest issue is %s, digits link to %j',
  (newestNumber, linked) => {
    expect(linksIn('#123456 #12345678', {newestNumber})).toEqual(
      linked.map(number => `${REPO}/issues/${number}`),
    );
  },
);

test.each([
  [`${REPO}/issues/3?from=mail#event-5`, '#3 (comment)'],
  [`${REPO}/pull/3#pullrequestreview-5`, '#3 (review)'],
  [`${REPO}/pull/3/files#r5`, '#3 (comment)'],
  ['http://www.github.com/Harbor/Engine/discussions/9/', '#9'],
  [`${REPO}/commit/${HASH}`, '0a1b2c3'],
  [`${REPO}/pull/3/commits/${HASH}`, '0a1b2c3'],
  [
    `https://github.com/a/b/commit/${HASH}#commitcomment-1`,
    'a/b@0a1b2c3 (comment)',
  ],
  [`https://github.com/a/b/compare/v1...${HASH}`, 'a/b@v1...0a1b2c3'],
  ['https://github.com/advisories/GHSA-2222-3333-4444', 'GHSA-2222-3333-4444'],
  ['https://github.com/user-attachments/assets/0a1b-2c3d', 'Video'],
  ['https://user-images.githubusercontent.com/1/2-a.MOV', 'Video'],
  [`[these lines](${REPO}/blob/${HASH}/a.js#L2)`, 'these lines'],
  ...[
    `${REPO}/pull/3/files`,
    `${REPO}/blob/main/a.js#L2`,
    'https://example.com/a/b/issues/3',
  ].map(url => [url, url]),
])('%s reads %s', (body, words) => {
  drawMarkdown(body);
  expect(screen.getByRole('link')).toHaveTextContent(words);
});

test('a README resolves links against its file, and has no references', () => {
  expect(
    linksIn('[a](a.md) [b](../b.md#c) [d](/d) [e](//e.dev) #12 @mira', readme),
  ).toEqual([
    `${REPO}/blob/v1%23x/docs/my%20guide/a.md`,
    `${REPO}/blob/v1%23x/docs/b.md#c`,
    `${REPO}/blob/v1%23x/d`,
    'https://e.dev/',
  ]);
});

test.each([
  ['#über-the-api-1', '## Über the `API`!\n\ntarget'],
  ['#%C3%BCber-the-api-1', '## Über the API\n\ntarget'],
  ['#Old', 'Text <a name="old"></a> target'],
])('%s scrolls to its cell', (hash, target) => {
  const filler = 'filler\n\n'.repeat(900);
  const body = `[go](${hash})\n\n# Über the API\n\n${filler}${target}\n\n${filler}`;
  const {cells, onJump, onLink} = drawMarkdown(body, {onJump: jest.fn()});
  fireEvent.press(screen.getByText('go'));
  const cell = cells.find(({to}) => to > body.indexOf(target));
  expect(onJump).toHaveBeenCalledWith(cell.key);
  expect(onLink).not.toHaveBeenCalled();
});

test('a footnote scrolls to its note and back', () => {
  const body = `Claim[^n]\n\n[^n]: Proof\n\n${'filler\n\n'.repeat(50)}`;
  const {cells, onJump} = drawMarkdown(body, {onJump: jest.fn()});
  fireEvent.press(screen.getByText('1'));
  fireEvent.press(screen.getByText('↩'));
  expect(onJump.mock.calls.flat()).toEqual([cells.at(-1).key, cells[0].key]);
});

test('an anchor that is not in the text opens the page', () => {
  expect(linksIn('[x](#issuecomment-5)', {onJump: jest.fn()})).toEqual([
    `${REPO}/issues/7#issuecomment-5`,
  ]);
});
