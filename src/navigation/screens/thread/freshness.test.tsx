import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {refreshThread, selectThread} from 'src/redux/thread/threadApi';
import {withQuickTiming} from 'test/inbox';
import {goTo, openApp, shown, tap} from 'test/screens';

withQuickTiming({settle: 600_000});

const repo = 'harbor/engine';
/** Also finds what a sheet or another screen covers. */
const COVERED = {includeHiddenElements: true};
const rowLabel = id =>
  screen.getByTestId(`inbox-row-${id}`, COVERED).props.accessibilityLabel;

test('an issue closed from its repository is closed in that list and in the inbox', async () => {
  let id;
  const {session} = await openApp(world => {
    const topic = world.addIssue(repo, {title: 'Crash'});
    id = world.notify('ana', {topic}).id;
  });
  await waitFor(() => expect(rowLabel(id)).toMatch(/Open issue/));
  goTo('Repository', {repo});
  for (const label of ['Issues', 'Crash', 'Actions', 'Close issue'])
    await tap(label);
  await waitFor(() => expect(rowLabel(id)).toMatch(/Closed issue/));
  await tap('Back');
  await shown('No open issues');
  await act(() => session.inbox.refresh());
  expect(rowLabel(id)).toMatch(/Closed issue/);
});

test('a comment posted while the user types shows after Send, in its place', async () => {
  let topic;
  const {github, session} = await openApp(world => {
    topic = world.addIssue(repo, {number: 1});
  });
  const subject = {type: 'Issue', repo, number: 1} as const;
  goTo('Thread', subject);
  await tap('Write a comment');
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Said by me');
  github.world.addComment(topic, {author: 'bo', body: 'Said meanwhile'});
  await tap('Send');
  await shown('Said meanwhile');
  await shown('Said by me');
  const {tail} = selectThread(session.store.getState(), subject)!.timeline;
  expect(tail).toMatchObject([{body: 'Said meanwhile'}, {body: 'Said by me'}]);
});

test('the header and the inbox row agree with the checks sheet', async () => {
  let topic, id;
  await openApp(world => {
    const checks = [{name: 'lint', state: 'FAILURE'}];
    topic = world.addPull(repo, {number: 1, checks});
    id = world.notify('ana', {topic}).id;
  });
  await waitFor(() => expect(rowLabel(id)).toMatch(/Checks fail/));
  goTo('Thread', {type: 'PullRequest', repo, number: 1});
  await screen.findByTestId('timeline');
  topic.checks[0].state = 'SUCCESS';
  await tap('Checks fail');
  await shown(/lint/);
  await screen.findByLabelText('Checks pass', COVERED);
  expect(screen.queryByLabelText('Checks fail', COVERED)).toBeNull();
  expect(rowLabel(id)).toMatch(/Checks pass/);
});

test('a comment that loads behind the Files tab is new at the next visit', async () => {
  let topic;
  const {github, session} = await openApp(world => {
    topic = world.addPull(repo, {number: 1, body: 'Opening post'});
  });
  const subject = {type: 'PullRequest', repo, number: 1} as const;
  goTo('Thread', subject);
  await shown('Opening post');
  await waitFor(() =>
    expect(session.store.getState().visits.byKey).not.toEqual({}),
  );
  await tap(/^Files/);
  github.world.clock.advance(60);
  github.world.addComment(topic, {author: 'bo'});
  await act(() => session.store.dispatch(refreshThread(subject, {})));
  await tap('Back');
  await waitFor(() =>
    expect(screen.queryByTestId('timeline', COVERED)).toBeNull(),
  );
  goTo('Thread', subject);
  await shown('1 new');
});
