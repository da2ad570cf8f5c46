import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {fetchThread} from 'src/apis/github/thread/fetchThread';
import {subjectKey} from 'src/domain/subject';
import {selectThread} from 'src/redux/thread/threadApi';
import {getThreadCache} from 'src/redux/thread/threadCache';
import {setDevice, unreadIds, withQuickTiming} from 'test/inbox';
import {goTo, openApp, shown, tap} from 'test/screens';

withQuickTiming({settle: 600_000});

const repo = 'harbor/engine';
const openRow = async id =>
  fireEvent.press(await screen.findByTestId(`inbox-row-${id}`));
const untilUnread = (world, ids) =>
  waitFor(() => expect(world.unreadIds('ana')).toEqual(ids));

async function openWithComments(count: number) {
  let topic, id;
  const app = await openApp(world => {
    topic = world.addIssue(repo, {number: 1, body: 'Opening post'});
    for (let n = 1; n <= count; n++) {
      world.addComment(topic, {body: `Comment ${n}`});
    }
    id = world.notify('ana', {topic}).id;
  });
  return {...app, world: app.github.world, topic, id};
}

/** No scroll view moves here, so this plays back where the list sent it. */
async function followScroll(text: string) {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  await waitFor(() => {
    const {y} = scrollTo.mock.lastCall![0] as {y: number};
    const [list] = screen.getByTestId('timeline').findAllByType(ScrollView);
    fireEvent.scroll(list!, {
      nativeEvent: {
        contentOffset: {x: 0, y},
        contentSize: {height: 100_000},
        layoutMeasurement: {height: 844},
      },
    });
    expect(y).toBeGreaterThan(844);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
  expect(screen.queryByText('Opening post')).toBeNull();
}

test('a pull request is read from the inbox, marked, and Next leads on', async () => {
  let pull, issue;
  const {github} = await openApp(world => {
    const at = span => ({at: world.clock.ago(span)});
    const other = world.addIssue(repo, {body: 'The next one'});
    issue = world.notify('ana', {topic: other}).id;
    const topic = world.addPull(repo, {body: 'Opening post', ...at('9h')});
    world.addComment(topic, {body: 'An old comment', ...at('8h')});
    world.addReview(topic, {
      state: 'APPROVED',
      threads: [{path: 'a.ts', body: 'A review comment'}],
      ...at('2h'),
    });
    world.merge(topic, at('1h'));
    pull = world.notify('ana', {topic, lastReadAt: world.clock.ago('3h')}).id;
  });
  await openRow(pull);
  for (const text of [/^\d new$/, /approved/i, 'A review comment', /merged/]) {
    await shown(text);
  }
  expect(screen.getByTestId('thread-state')).toHaveTextContent(/merged/i);
  expect(screen.queryByTestId('thread-banner')).toBeNull();
  await untilUnread(github.world, [issue]);

  await tap(/^Next/);
  await shown('The next one');
  await untilUnread(github.world, []);
});

test('a link opens at its comment, though that is not in the first page', async () => {
  const {topic} = await openWithComments(90);
  const anchor = `issuecomment-${topic.timeline[29].databaseId}`;
  goTo('Thread', {type: 'Issue', repo, number: 1, anchor});
  await followScroll('Comment 30');
  expect(screen.queryByText('Comment 90')).toBeNull();
});

test('the list scrolls to a comment that the user adds', async () => {
  const {id} = await openWithComments(30);
  await openRow(id);
  await tap('Write a comment');
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'My answer');
  await tap('Send');
  await followScroll('My answer');
});

test('an outdated copy is readable offline, and marks nothing until it is current', async () => {
  const {github, runtime, session, world, id} = await openWithComments(1);
  await openRow(id);
  await untilUnread(world, []);
  await tap('Back');
  world.bump(id, {body: 'Unseen'});
  await act(() => session.inbox.refresh());
  await screen.findByTestId(`inbox-row-${id}`);

  github.faults.on({}, 'drop');
  act(() => void setDevice(runtime, {isOnline: false}));
  await openRow(id);
  await shown(/lacks the latest activity, which stays unread/);
  await shown('Comment 1');
  expect(unreadIds(session)).toEqual([id]);

  github.faults.clear();
  act(() => void setDevice(runtime, {isOnline: true}));
  await shown('Unseen');
  await untilUnread(world, []);
});

test('a copy that lacks some of the unread part leaves the thread unread until it is whole', async () => {
  const {github, runtime, session, world, id} = await openWithComments(90);
  // A link stores only the newest items.
  const subject = {type: 'Issue', repo, number: 1} as const;
  const thread = await fetchThread(session.github, subject, {});
  await getThreadCache(session.storage.cache).update(
    subjectKey(subject),
    'opened',
    () => ({...thread, currentAsOf: 2e12}),
  );

  github.faults.on({}, 'drop');
  act(() => void setDevice(runtime, {isOnline: false}));
  await openRow(id);
  await shown(/lacks some of what is unread/);
  expect(unreadIds(session)).toEqual([id]);

  github.faults.clear();
  act(() => void setDevice(runtime, {isOnline: true}));
  await shown('Comment 1');
  await untilUnread(world, []);
});

test('from a bookmark, a commit made before the last visit and pushed after it is new', async () => {
  let topic;
  const {github, session} = await openApp(world => {
    topic = world.addPull(repo, {number: 1});
  });
  const subject = {type: 'PullRequest', repo, number: 1} as const;
  const visits = () => session.store.getState().visits.byKey;
  goTo('Thread', subject);
  await waitFor(() => expect(visits()).toHaveProperty([subjectKey(subject)]));
  await tap('Back');
  await waitFor(() =>
    expect(selectThread(session.store.getState(), subject)).toBeNull(),
  );
  github.world.push(topic, 'Made last week', {
    at: github.world.clock.ago('7d'),
  });
  goTo('Thread', subject);
  await shown('1 new');
});
