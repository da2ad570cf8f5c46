import {act, fireEvent, screen} from '@testing-library/react-native';

import {setDevice} from 'test/inbox';
import {openScreen} from 'test/openScreen';

const repo = 'acme/app';
const button = name => screen.queryByRole('button', {name});
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}));
const open = (settings = {}, seed = (_github: any) => {}) =>
  openScreen('Repository', {repo}, github => {
    github.world.addRepo(repo, settings);
    seed(github);
  });

test.each([
  ['Markdown', {'README.md': '# Hello'}, 'Hello'],
  ['other text', {'README.rst': '# Hello'}, '# Hello'],
  ['blank', {'README.md': ''}, 'This file is empty'],
  ['too large', {'README.md': 'x'.repeat(1_100_000)}, 'Too large to display'],
  ['missing', {'main.c': ''}, 'No README'],
])('a README that is %s', async (_, contents, words) => {
  await open({contents});
  await screen.findByText(words);
});

test('an empty repository with issues turned off says so on each tab', async () => {
  await open({hasIssuesEnabled: false});
  await screen.findByText('No README');
  expect(button('New issue')).toBeNull();
  for (const [tab, words] of [
    ['Issues', 'Issues are turned off'],
    ['Pull requests', 'No open pull requests'],
    ['Code', 'This repository is empty'],
  ]) {
    await press(tab, 'tab');
    await screen.findByText(words);
  }
});

test('an archived repository takes no new issue', async () => {
  await open({isArchived: true});
  await screen.findByText(/Archived/);
  expect(button('New issue')).toBeNull();
});

test('offline, what was loaded stays, and only the bookmark can change', async () => {
  const {runtime} = await open({contents: {'README.md': 'Hello'}});
  await screen.findByText('Hello');
  expect(button('New issue')).toBeEnabled();
  act(() => void setDevice(runtime, {isOnline: false}));
  screen.getByText('You are offline. This may be out of date.');
  expect(button('New issue')).toBeDisabled();
  await press('Bookmark');
  expect(button('Bookmark')).toBeSelected();
});

test('a renamed repository is shown and bookmarked by its current name', async () => {
  const {session} = await open({}, ({world}) =>
    world.renameRepo(world.findRepo(repo), 'acme/new'),
  );
  await press('Bookmark');
  screen.getByRole('heading', {name: 'acme/new'});
  expect(session.store.getState().bookmarks.all).toMatchObject([
    {kind: 'repo', repo: 'acme/new'},
  ]);
});

test('a typed state sets the filter, until a chip is tapped', async () => {
  await open({}, ({world}) => {
    world.addIssue(repo, {title: 'New leak'});
    world.addIssue(repo, {title: 'Old leak', state: 'CLOSED'});
  });
  await press('Issues', 'tab');
  const field = await screen.findByLabelText('Search issues');
  fireEvent.changeText(field, 'is:issue is:closed leak');
  await screen.findByText('Old leak');
  expect(screen.getByLabelText('Closed')).toBeSelected();
  fireEvent.press(screen.getByLabelText('Open'));
  await screen.findByText('New leak');
  expect(field).toHaveDisplayValue('leak');
  fireEvent.changeText(field, 'is:pr leak');
  await screen.findByText('Search for pull requests in their own tab.');
});

test('a hidden repository is not found', async () => {
  await open({permission: null});
  await screen.findByText('Not found or no access');
  expect(button('Bookmark')).toBeNull();
});

test.each([
  [{operation: 'RepositoryOverview'}, 'README', 'Hello'],
  ['/repos/acme/app/readme', 'README', 'Hello'],
  [{operation: 'RepositoryIssues'}, 'Issues', 'No open issues'],
])('a failure of %j can be retried', async (match, tab, words) => {
  await open({contents: {'README.md': 'Hello'}}, ({faults}) =>
    faults.once(match, 500),
  );
  if (tab !== 'README') await press(tab, 'tab');
  await press('Retry');
  await screen.findByText(words);
});

test('closed pull requests include merged ones, and a search has a limit', async () => {
  await open({}, ({world}) => {
    world.addPull(repo, {title: 'Waiting'});
    world.merge(world.addPull(repo, {title: 'Landed'}));
  });
  await press('Pull requests', 'tab');
  await screen.findByText('Waiting');
  await press('Closed');
  await screen.findByText('Landed');
  expect(screen.queryByText('Waiting')).toBeNull();
  fireEvent.changeText(
    screen.getByLabelText('Search pull requests'),
    'x'.repeat(257),
  );
  await screen.findByText('A search can have at most 256 characters.');
});
