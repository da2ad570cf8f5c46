import {fireEvent, screen} from '@testing-library/react-native';

import {light} from 'src/theme/colors';
import {openScreen} from 'test/openScreen';

const MEGABYTE = 1024 * 1024;
const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));
const open = (contents, path = '', seed = (_github: any) => {}) =>
  openScreen('Code', {repo: 'acme/app', ref: 'HEAD', path}, github => {
    github.world.addRepo('acme/app', {contents});
    seed(github);
  });
const rowNames = () =>
  screen
    .getAllByHintText(/^(Folder|File|Link|Submodule)$/)
    .map(row => row.props.accessibilityLabel);

test('folders come first, and odd names lead to their file', async () => {
  await open({
    'B.txt': '',
    'a.txt': '',
    'z #1 100%/日本語+?.txt': 'こんにちは',
  });
  await screen.findByText('a.txt');
  expect(rowNames()).toEqual(['z #1 100%', 'a.txt', 'B.txt']);
  await press('z #1 100%');
  await press('日本語+?.txt');
  await screen.findByText('こんにちは');
});

test('a file over 1 MB is refused from its listing, with no request', async () => {
  const {github} = await open({'big.log': 'x'.repeat(MEGABYTE + 1)});
  await press('big.log');
  await screen.findByText('Too large to display');
  expect(github.requests.find('/repos/acme/app/contents/big.log')).toEqual([]);
});

test.each([
  ['over 1 MB', 'x'.repeat(MEGABYTE + 1), 'Too large to display'],
  ['binary', Buffer.from([0x89, 0x50, 0, 0xff]), 'Too large to display'],
  ['a PDF', '%PDF-1.4\n1 0 obj', 'This is a binary file.'],
  ['UTF-16', Buffer.from('\uFEFFGrüße', 'utf16le'), 'Grüße'],
  ['Latin-1', Buffer.from('café', 'latin1'), 'café'],
  [
    'long Latin-1',
    Buffer.from('café'.repeat(200_000), 'latin1'),
    /only part of this file/,
  ],
  ['empty', '', 'This file is empty'],
  ['a submodule', {submodule: 'git@example.com:x/y.git'}, 'Open repository'],
  [
    'a link out of the repository',
    {symlink: '/etc/hosts'},
    'It points to /etc/hosts',
  ],
])('a path that is %s', async (_, content, words) => {
  await open({thing: content}, 'thing');
  await screen.findByText(words);
});

test("GitHub's refusal of a huge file reads as too large", async () => {
  const message = 'The requested blob is too large to fetch via the API.';
  await open({big: ''}, 'big', ({faults}) =>
    faults.on('/repos/acme/app/contents/big', {status: 403, message}),
  );
  await screen.findByText('Too large to display');
});

test('a link to a folder can be followed', async () => {
  await open(
    {'docs/latest': {symlink: 'v2'}, 'docs/v2/intro.md': ''},
    'docs/latest',
  );
  await press('Follow link');
  await screen.findByText('intro.md');
});

test('a former name is never sent where it would be redirected', async () => {
  const {github} = await open({a: 'Found'}, 'a', ({world}) =>
    world.renameRepo(world.findRepo('acme/app'), 'acme/new'),
  );
  await screen.findByText('Found');
  expect(github.requests.all.map(({status}) => status)).not.toContain(301);
});

test('a failure offers a retry, and a missing path GitHub', async () => {
  await open({a: ''}, 'gone', ({faults}) =>
    faults.once('/repos/acme/app/contents/gone', 500),
  );
  await press('Retry');
  await screen.findByText('Not found or no access');
  screen.getByRole('button', {name: 'Open on GitHub'});
});

test.each([
  ['many lines', 'fifteen letters\n'],
  ['one line', 'sixteen letters '],
])('a 1 MB file of %s mounts a few screens of rows', async (_, piece) => {
  await open({big: piece.repeat(MEGABYTE / 16)}, 'big');
  expect((await screen.findAllByTestId('file-row')).length).toBeLessThan(30);
  expect(
    JSON.stringify(
      screen.getAllByText(/letters/).map(text => text.props.children),
    ).length,
  ).toBeLessThan(12_000);
});

test('a long folder mounts a few screens of rows, with folders past the 1,000th first', async () => {
  const files = Array.from({length: 1000}, (_, n) => [`file-${n}`, '']);
  await open({...Object.fromEntries(files), 'zoo/a': ''});
  await screen.findByText('zoo');
  expect(rowNames()[0]).toBe('zoo');
  expect(rowNames().length).toBeLessThan(30);
});

test('a Markdown file is formatted, and its source is a tap away', async () => {
  await open(
    {'README.md': '[Guide](docs/guide.md)', 'docs/guide.md': '# Set up'},
    'README.md',
  );
  fireEvent.press(await screen.findByRole('link', {name: 'Guide'}));
  await screen.findByRole('heading', {name: 'Set up'});
  await press('Show source');
  await screen.findByText('# Set up');
});

test('a branch with slashes is told from the path, and kept on the way down', async () => {
  const place = {repo: 'acme/app', ref: 'fix', path: 'ui/menu/docs'};
  const {github} = await openScreen('Code', place, ({world}) =>
    world.addRepo('acme/app', {
      contents: {'docs/a.txt': 'Found'},
      otherRefs: ['fix/ui/menu'],
    }),
  );
  await press('a.txt');
  await screen.findByText('Found');
  expect(github.requests.all.filter(({status}) => status === 404)).toHaveLength(
    2,
  );
});

test('colouring carries on through a block comment', async () => {
  await open({'a.js': '/*\nreturn it\n*/\nconst a = 1;'}, 'a.js');
  expect(await screen.findByText('const')).toHaveStyle({
    color: light.syntaxKeyword,
  });
  expect(screen.getByText('return it')).toHaveStyle({
    color: light.syntaxComment,
  });
});
