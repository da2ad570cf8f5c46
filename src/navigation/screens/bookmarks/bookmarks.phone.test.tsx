import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {bookmarkAdded} from 'src/redux/bookmarks/bookmarksSlice';
import {followRenames} from 'src/redux/bookmarks/followRenames';
import {changeState} from 'src/redux/manage/writesApi';
import {dragRow} from 'test/gestures';
import {setDevice} from 'test/inbox';
import {PULL, openedThreads} from 'test/manage';
import {launch, restart, signIn, startGitHub} from 'test/phone';
import {renderApp} from 'test/screens';

const LOCATE = {operation: 'LocateBookmarks'};
const EMPTY = 'Tap the bookmark icon on any repository, issue or pull request';
const row = name => screen.findByRole('button', {name});
const bookmarksOf = session => session.store.getState().bookmarks.all;

function bookmark(session, node) {
  const {
    id: nodeId,
    number = null,
    title = node.nameWithOwner,
    repository = node,
  } = node;
  const kind = {Repository: 'repo', Issue: 'issue', PullRequest: 'pr'}[
    node.__typename
  ];
  const repo = repository.nameWithOwner;
  session.store.dispatch(
    bookmarkAdded({nodeId, kind, repo, number, title, createdAt: 0}),
  );
}

async function withBookmarks() {
  const github = await startGitHub();
  const {world} = github;
  const runtime = await launch();
  const session = await signIn(runtime, github);
  const repo = world.addRepo('tide/charts');
  const issue = world.addIssue(repo, {number: 1, title: 'Axis is off'});
  const pull = world.addPull(repo, {number: 2, title: 'Mend the axis'});
  [repo, issue, pull].forEach(node => bookmark(session, node));
  return {github, world, runtime, session, repo, issue};
}

async function openTab(runtime) {
  await renderApp(runtime);
  fireEvent.press(screen.getByRole('tab', {name: 'Bookmarks'}));
}

test('after a restart offline, rows show, and go by a swipe or their button', async () => {
  const {github, runtime: before} = await withBookmarks();
  github.faults.on({}, 'drop');
  const runtime = await restart(before);
  await openTab(runtime);
  act(() => void setDevice(runtime, {isOnline: false}));
  dragRow(await row('Axis is off, Issue · tide/charts#1'), -200);
  await waitFor(() => expect(screen.queryByText('Axis is off')).toBeNull());
  fireEvent.press(await row('Remove Mend the axis'));
  expect(screen.queryByText(EMPTY)).toBeNull();
  fireEvent.press(await row('Remove tide/charts'));
  expect(screen.getByText(EMPTY)).toBeTruthy();
});

test('a bookmark follows a rename, even when the old name is taken', async () => {
  const {github, world, runtime, repo, issue} = await withBookmarks();
  world.renameRepo(repo, 'tide/graphs');
  world.repos.delete('tide/charts');
  world.addIssue('tide/charts', {number: 1, title: 'A stranger'});
  issue.title = 'Axis is off by one';
  await openTab(runtime);
  await row('tide/graphs, Repository');
  github.requests.clear();
  const renamed = await row('Axis is off by one, Issue · tide/graphs#1 · Open');
  await act(async () => fireEvent.press(renamed));
  const asked = () => github.requests.all.map(call => call.variables);
  await waitFor(() =>
    expect(asked()).toContainEqual(
      expect.objectContaining({name: 'graphs', number: 1}),
    ),
  );
});

test('Undo puts a bookmark back in its place, with its last known state', async () => {
  const {runtime, session, issue} = await withBookmarks();
  issue.state = 'CLOSED';
  await openTab(runtime);
  await row('Axis is off, Issue · tide/charts#1 · Closed');
  const before = bookmarksOf(session);
  fireEvent.press(await row('Remove Axis is off'));
  expect(bookmarksOf(session)).toHaveLength(2);
  fireEvent.press(await row('Undo'));
  expect(bookmarksOf(session)).toEqual(before);
  expect(screen.queryByText('Bookmark removed')).toBeNull();
});

test('a bookmark takes the state of its thread when that is read or changed', async () => {
  const t = await openedThreads();
  bookmark(t.session, t.pull);
  await t.write(changeState.initiate({subject: PULL, action: 'close'}));
  expect(bookmarksOf(t.session)).toMatchObject([{state: 'closed'}]);
});

test('locating asks for 100 at a time, and keeps what it cannot reach', async () => {
  const {github, world, session, repo} = await withBookmarks();
  for (let n = 0; n < 100; n++) bookmark(session, world.addRepo(`many/r${n}`));
  world.renameRepo(world.addRepo('many/r0'), 'many/first');
  repo.permission = null;
  await session.store.dispatch(followRenames());
  const sizes = github.requests
    .find(LOCATE)
    .map(call => call.variables.ids.length);
  expect(sizes).toEqual([100, 3]);
  expect(
    bookmarksOf(session)
      .slice(99)
      .map(one => one.repo),
  ).toEqual(['many/first', ...Array(3).fill('tide/charts')]);
});

test('bookmarks are unique by id and by place, and belong to one account', async () => {
  const {github, runtime, session, repo, issue} = await withBookmarks();
  bookmark(session, issue);
  bookmark(session, {...repo, nameWithOwner: 'tide/renamed'});
  bookmark(session, {...repo, id: 'R_other', nameWithOwner: 'Tide/Charts'});
  expect(bookmarksOf(session).map(one => one.kind)).toEqual([
    'pr',
    'issue',
    'repo',
  ]);
  expect(bookmarksOf(await signIn(runtime, github, 'ben'))).toEqual([]);
});
