import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {setDevice} from 'test/inbox';
import {restart, signIn} from 'test/phone';
import {openApp} from 'test/screens';

const SEARCH = {operation: 'SearchRepositories'};
const field = () => screen.getByLabelText('Search repositories');
const type = text => fireEvent.changeText(field(), text);
const shown = text => screen.findByText(text);
const press = name => fireEvent.press(screen.getByRole('button', {name}));
const results = () => screen.getByTestId('search-results');
const recent = session =>
  session.store.getState().searches.recent.map(({query}) => query);

function submit(text) {
  type(text);
  fireEvent(field(), 'submitEditing');
}

async function openSearch(count = 1) {
  const app = await openApp(world => {
    world.addRepo('lantern/docs', {isPrivate: true, stargazerCount: 1});
    for (let n = 1; n <= count; n++) {
      world.addRepo(`tide/react-${n}`, {stargazerCount: 1000 - n});
    }
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Search'}));
  await shown('Find a repository');
  return app;
}

function reachEnd() {
  const list = results().findAll(node => node.props.onEndReachedThreshold)[0];
  act(() => list.props.onEndReached?.());
  return list;
}

test('typing searches once after a pause, and is kept only when acted on', async () => {
  const {github, session} = await openSearch();
  ['d', 'do', ' docs\n'].forEach(type);
  await shown('lantern/docs');
  expect(github.requests.find(SEARCH).map(call => call.variables.text)).toEqual(
    ['docs'],
  );
  expect(recent(session)).toEqual([]);
  press('lantern/docs, Private, 1 star');
  expect(recent(session)).toEqual(['docs']);
  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Back'})).toBeTruthy(),
  );
});

test('a pasted address finds its repository, or says that there is none', async () => {
  const {github} = await openSearch();
  submit(` ${github.host.webUrl}/Lantern/docs/issues/3\n`);
  await shown('lantern/docs');
  submit('https://github.com/lantern/gone');
  await shown('No repositories found');
});

test('an answer never shows under other text, however late it comes', async () => {
  const {github} = await openSearch();
  submit('docs');
  await shown('lantern/docs');
  const held = github.faults.hold(SEARCH);
  type('react');
  expect(screen.queryByText('lantern/docs')).toBeNull();
  await screen.findByTestId('search-results');
  await act(() => held.reached);
  expect(within(results()).getByLabelText('Loading')).toBeTruthy();
  submit('nothing');
  await shown('No repositories found');
  held.release();
  await waitFor(() => expect(github.requests.find(SEARCH)[1].status).toBe(200));
  expect(screen.queryByText('tide/react-1')).toBeNull();
});

test.each([
  [404, 'Not found or no access'],
  ['rate-limit', /^Rate limited, retry at \d\d:\d\d$/],
])('a failure (%s) says why', async (fault, message) => {
  const {github} = await openSearch();
  github.faults.on(SEARCH, fault);
  submit('docs');
  expect(await within(results()).findByText(message)).toBeTruthy();
});

test('Retry loads what failed', async () => {
  const {github} = await openSearch();
  github.faults.once(SEARCH, 500);
  submit('docs');
  await shown('Retry');
  press('Retry');
  expect(await shown('lantern/docs')).toBeTruthy();
});

test('offline, it says so, loads on reconnecting, and keeps what it has', async () => {
  const {github, runtime} = await openSearch();
  github.faults.on(SEARCH, 'drop');
  act(() => void setDevice(runtime, {isOnline: false}));
  submit('docs');
  await shown('You are offline. This will load when you reconnect.');
  github.faults.clear();
  act(() => void setDevice(runtime, {isOnline: true}));
  await shown('lantern/docs');
  act(() => void setDevice(runtime, {isOnline: false}));
  expect(results()).toHaveTextContent(/may be out of date.*lantern\/docs/);
});

test('a failed next page keeps the first, and waits for Retry', async () => {
  const {github} = await openSearch(45);
  github.faults.once({...SEARCH, where: call => !!call.variables.after}, 500);
  submit('react');
  await shown('tide/react-1');
  reachEnd();
  await shown('Retry');
  expect(reachEnd().props.data).toHaveLength(30);
  expect(github.requests.find(SEARCH)).toHaveLength(2);
  press('Retry');
  await waitFor(() => expect(reachEnd().props.data).toHaveLength(45));
  expect(github.requests.find(SEARCH)).toHaveLength(3);
});

test('a search that is too long is refused, with the text kept', async () => {
  const {github, session} = await openSearch();
  submit('x'.repeat(257));
  await shown('A search can have at most 256 characters.');
  expect(field()).toHaveDisplayValue('x'.repeat(257));
  expect(recent(session)).toEqual([]);
  submit('😀'.repeat(256));
  await waitFor(() => expect(github.requests.find(SEARCH)).toHaveLength(1));
});

test('recent searches repeat, go one by one, outlast a restart and are per account', async () => {
  const {github, runtime, session} = await openSearch();
  ['docs', 'Été  chaud', 'react', '  ', ' e\u0301té chaud '].forEach(submit);
  press('Clear');
  expect(recent(session)).toEqual(['été chaud', 'react', 'docs']);
  press('Remove react');
  press('docs');
  await shown('lantern/docs');
  screen.unmount();
  const again = await restart(runtime);
  expect(recent(again.activeSession())).toEqual(['docs', 'été chaud']);
  expect(recent(await signIn(again, github, 'ben'))).toEqual([]);
});
