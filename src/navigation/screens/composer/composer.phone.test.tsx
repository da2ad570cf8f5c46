import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import MarkdownIt from 'markdown-it';
import {AppState} from 'react-native';

import {deviceChanged} from 'src/redux/device/deviceSlice';
import {signIn} from 'test/phone';
import {openApp} from 'test/screens';

afterEach(() => jest.restoreAllMocks());

const button = (name: string) => screen.getByRole('button', {name});
const field = () => screen.getByLabelText('Comment');
const type = (text: string) => fireEvent.changeText(field(), text);
const drafts = session =>
  Object.values(session.store.getState().drafts.byKey).map(
    (draft: any) => draft.body,
  );
const closed = () =>
  waitFor(() => expect(screen.queryByLabelText('Comment')).toBeNull());

const appStateListener = () =>
  (AppState.addEventListener as jest.Mock).mock.lastCall[1];

async function press(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function openThread(repoOptions = {}, locked = false) {
  let pull, id;
  const app = await openApp(world => {
    const repo = world.addRepo('o/n', repoOptions);
    pull = world.addPull(repo, {author: 'mira', body: 'Please look', locked});
    world.addComment(pull, {author: 'ana', body: 'Old words'});
    world.addReview(pull, {
      author: 'tomas',
      state: 'COMMENTED',
      threads: [{path: 'a.ts', line: 1, body: 'Why?'}],
    });
    id = world.notify('ana', {topic: pull}).id;
  });
  fireEvent.press(await screen.findByTestId(`inbox-row-${id}`));
  await screen.findByText('Old words');
  return {...app, pull};
}

test('a quote joins the draft, and the comment appears once sent', async () => {
  const {pull, session} = await openThread();
  await press('Write a comment');
  expect(button('Send')).toBeDisabled();
  type('make it so');
  fireEvent(field(), 'selectionChange', {
    nativeEvent: {selection: {start: 10, end: 8}},
  });
  await press('Bold');
  expect(field().props.selection).toEqual({start: 10, end: 12});
  await press('Back');
  await screen.findByLabelText('Continue your draft');
  await closed();

  await press("Menu for mira's comment");
  expect(screen.queryByLabelText('Edit')).toBeNull();
  await press('Quote reply');
  expect(field()).toHaveDisplayValue('make it **so**\n\n> Please look\n\n');
  await press('Send');
  await screen.findByText('so');
  expect(pull.timeline.at(-1).body).toBe('make it **so**\n\n> Please look');
  await screen.findByLabelText('Write a comment');
  expect(drafts(session)).toEqual([]);
});

test('a reply waits out being offline and a lost answer', async () => {
  const {pull, github, runtime} = await openThread();
  const setOnline = isOnline =>
    act(() => void runtime.app.dispatch(deviceChanged({isOnline})));
  await press('Reply');
  setOnline(false);
  type('Because');
  expect(button('Send')).toBeDisabled();
  setOnline(true);
  github.faults.once(
    {path: '/repos/o/n/pulls/*/comments/*/replies'},
    'apply-then-drop',
  );
  await press('Send');
  await press('Retry');
  await screen.findByText('Because');
  expect(pull.reviewThreads[0].comments.map(({body}) => body)).toEqual([
    'Why?',
    'Because',
  ]);
});

test('an edit can be discarded, or saved', async () => {
  const {pull, session} = await openThread();
  await press("Menu for ana's comment");
  await press('Edit');
  type('Second thoughts');
  await waitFor(() => expect(drafts(session)).toEqual(['Second thoughts']));
  await press('Discard changes');
  await press('Discard');
  expect(field()).toHaveDisplayValue('Old words');
  await waitFor(() => expect(drafts(session)).toEqual([]));
  type('New words');
  await press('Save');
  await screen.findByText(/edited/);
  expect(screen.getByText('New words')).toBeOnTheScreen();
  expect(pull.timeline[0].body).toBe('New words');
});

test('an edit shows newer text beside mine, and replaces it only when asked', async () => {
  const {pull} = await openThread();
  await press("Menu for ana's comment");
  await press('Edit');
  type('Mine');
  pull.timeline[0].body = 'From my laptop';
  await press('Save');
  await screen.findByText(/Not saved/);
  expect(screen.getByText('From my laptop')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('Mine');
  expect(pull.timeline[0].body).toBe('From my laptop');
  await press('Replace it');
  await closed();
  expect(pull.timeline[0].body).toBe('Mine');
});

test("a reply shows what it answers, and @ offers the thread's people first", async () => {
  const {github} = await openThread();
  github.world.addUser('aaron');
  await press('Reply');
  expect(screen.getByText('tomas: Why?')).toBeOnTheScreen();
  type('cc @');
  await screen.findByLabelText('@aaron');
  expect(
    screen
      .getAllByLabelText(/^@/)
      .map(one => one.props.accessibilityLabel)
      .slice(0, 3),
  ).toEqual(['@tomas', '@mira', '@aaron']);
  type('cc @MI');
  await press('@mira');
  expect(field()).toHaveDisplayValue('cc @mira ');
  type('me@');
  expect(screen.queryByTestId('suggestions')).toBeNull();
});

test('a composer opened during a send joins it', async () => {
  const {pull, github, session} = await openThread();
  const {reached, release} = github.faults.hold({operation: 'PostComment'});
  await press('Write a comment');
  type('Once');
  await press('Send');
  await act(() => reached);
  await press('Back');
  await closed();
  await press('Continue your draft');
  expect(button('Send')).toBeDisabled();
  release();
  await closed();
  expect(pull.timeline.filter(({body}) => body === 'Once')).toHaveLength(1);
  expect(drafts(session)).toEqual([]);
});

test.each(['the app is left', 'the account changes', 'the token is refused'])(
  'the last keystroke is kept when %s',
  async event => {
    const {github, runtime, session} = await openThread();
    await press('Write a comment');
    const leaveApp = appStateListener();
    type('Half a thou');
    expect(drafts(session)).toEqual([]);
    await act(async () => {
      if (event === 'the app is left') return leaveApp('inactive');
      if (event === 'the account changes') return signIn(runtime, github, 'bo');
      github.world.revoke('ana');
      await session.github.send({path: '/user'}).catch(() => {});
    });
    expect(drafts(session)).toEqual(['Half a thou']);
  },
);

test.each([
  [{permission: 'READ'}, 'This conversation is locked'],
  [{isArchived: true}, 'This repository is archived'],
])('with %j, a locked thread takes no comment', async (repo, reason) => {
  await openThread(repo, true);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  await press("Menu for mira's comment");
  for (const label of ['Write a comment', 'Reply', 'Quote reply']) {
    expect(screen.queryByLabelText(label)).toBeNull();
  }
});

test('a long draft is counted, and a huge paste is refused', async () => {
  await openThread({}, true);
  await press('Write a comment');
  type('a'.repeat(65_537));
  expect(screen.getByText('Too long: 65,537 / 65,536')).toBeOnTheScreen();
  expect(button('Send')).toBeDisabled();
  type('a'.repeat(3_000_000));
  expect(screen.getByText(/more text than a draft can hold/)).toBeOnTheScreen();
  expect(field().props.value).toHaveLength(65_537);
});

test('typing in a long draft redraws nothing else and parses no Markdown', async () => {
  const {session} = await openThread();
  await press('Write a comment');
  const leaveApp = appStateListener();
  const long = 'Some **text**.\n'.repeat(4000);
  type(long);
  await waitFor(() => expect(drafts(session)).toEqual([long]));

  // The inbox behind first finishes with the row that was opened.
  await act(() => session.inbox.checkOnce());
  await waitFor(() =>
    expect(session.store.getState().queue.batches).toEqual([]),
  );
  await act(() => session.persistence.flush());

  // A component that is drawn again gives its children new props.
  const isOutside = node =>
    !node || (node.type.name !== 'ComposerScreen' && isOutside(node.parent));
  const outside = screen.UNSAFE_root.findAll(isOutside);
  const props = outside.map(node => node.props);
  const {block} = new MarkdownIt();
  const parse = jest.spyOn(Object.getPrototypeOf(block), 'tokenize');
  for (const more of ['a', 'ab', 'abc']) type(long + more);
  // Saved without a wait, in which the inbox could redraw for its own reasons.
  act(() => leaveApp('inactive'));
  expect(drafts(session)).toEqual([`${long}abc`]);
  expect(outside.length).toBeGreaterThan(100);
  expect(
    outside
      .filter((node, i) => node.props !== props[i])
      .map(node => node.type.name ?? node.type),
  ).toEqual([]);
  expect(parse).not.toHaveBeenCalled();

  await press('Preview');
  expect(parse).toHaveBeenCalled();
});
