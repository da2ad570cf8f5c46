import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {nestedReplyTo} from 'src/domain/composer/allowedTargets';
import {selectThread} from 'src/redux/thread/threadApi';
import {withQuickTiming} from 'test/inbox';
import {goTo, openApp, shown, tap} from 'test/screens';

withQuickTiming({settle: 600_000});

const repo = 'harbor/engine';

/** Opens the notification about what `seed` returns. */
async function openRow(seed, beforeTap = (_github: any) => {}) {
  let subject, id;
  const app = await openApp(world => {
    subject = seed(world);
    id = world.notify('ana', {subject, lastReadAt: world.clock.ago('1h')}).id;
  });
  beforeTap(app.github);
  fireEvent.press(await screen.findByTestId(`inbox-row-${id}`));
  const isOpened = () => !!app.session.store.getState().queue.records[id];
  return {...app, subject, isOpened};
}

function question(world) {
  const at = world.clock.ago('2h');
  const discussion = world.addDiscussion(repo, {
    number: 9,
    category: 'Q&A',
    body: 'How?',
    author: 'bo',
    at,
  });
  const first = world.addDiscussionComment(discussion, {
    author: 'ana',
    body: 'Like so',
    at,
  });
  world.addDiscussionComment(first, {author: 'di', body: 'It works', at});
  world.addDiscussionComment(discussion, {
    author: 'cy',
    body: 'Or so',
    at,
    isAnswer: true,
  });
  return discussion;
}

const threadOf = ({store}) =>
  selectThread(store.getState(), {type: 'Discussion', repo, number: 9})!;

async function send(text) {
  fireEvent.changeText(await screen.findByLabelText('Comment'), text);
  await tap(/^(Send|Save)$/);
}

const composerClosed = () =>
  waitFor(() => expect(screen.queryByLabelText('Comment')).toBeNull());

test('a new reply to an old comment shows with what it answers', async () => {
  const {isOpened} = await openRow(world => {
    const discussion = question(world);
    world.addDiscussionComment(discussion.comments[0], {body: 'Not for me'});
    return discussion;
  });
  await shown('Not for me');
  for (const text of ['Answer', '1 new', 'ana: Like so']) await shown(text);
  expect(screen.queryByText('It works')).toBeNull();
  expect(screen.getByTestId('thread-state')).toHaveTextContent('Answered');
  await waitFor(() => expect(isOpened()).toBe(true));
  await tap('2 earlier comments');
  await shown('It works');
});

test('a discussion stays unread while some of its replies have failed', async () => {
  const {github, isOpened} = await openRow(question, ({faults}) =>
    faults.on({operation: 'Discussion'}, {resourceLimit: 12}),
  );
  await shown('GitHub failed to send part of this conversation.');
  expect(isOpened()).toBe(false);
  github.faults.clear();
  await tap('Retry');
  await shown('Or so');
  await waitFor(() => expect(isOpened()).toBe(true));
});

test('each comment keeps its own draft, and a reply whose answer is lost is posted once', async () => {
  const {github, session, subject} = await openRow(question);
  await shown('Or so');
  goTo('Composer', nestedReplyTo(threadOf(session), subject.comments[1])!);
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Later');
  await tap('Back');
  await screen.findByLabelText('Continue your reply');
  await composerClosed();

  await tap("Menu for di's comment");
  await tap('Quote reply');
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue(
    '> It works\n\n',
  );
  github.faults.once({operation: 'PostDiscussionComment'}, 'apply-then-drop');
  await send('Glad');
  await tap('Retry');
  await composerClosed();
  await shown('Glad');
  expect(
    subject.comments.map(({replies}) => replies.map(({body}) => body)),
  ).toEqual([['It works', 'Glad'], []]);
  const drafts = Object.values(session.store.getState().drafts.byKey);
  expect(drafts).toMatchObject([{body: 'Later'}]);
});

test('a discussion takes a comment, and a reaction to it', async () => {
  const {subject} = await openRow(world => world.addDiscussion(repo));
  await tap('Write a comment');
  await send('Or not');
  await composerClosed();
  await shown('Or not');
  screen.getAllByLabelText('React').forEach(button => fireEvent.press(button));
  await waitFor(() =>
    expect(
      [subject, ...subject.comments].map(({reactions}) => reactions.length),
    ).toEqual([1, 1]),
  );
});

test('my comment can be edited, and deleting it keeps its replies', async () => {
  const {subject} = await openRow(question);
  await tap("Menu for ana's comment");
  await tap('Edit');
  await send('Or never');
  await composerClosed();
  expect(subject.comments[0].body).toBe('Or never');

  await tap("Menu for ana's comment");
  await tap('Delete');
  await tap('Delete comment');
  await shown('This comment was deleted.');
  await shown('It works');
  expect(subject.comments[0].deletedAt).not.toBeNull();
});

test('a release shows its notes, and "#9" in them opens a discussion', async () => {
  const {isOpened} = await openRow(world => {
    question(world);
    return world.addRelease(repo, {
      tagName: 'v2',
      body: 'Fixes #9',
      isPrerelease: true,
    });
  });
  await shown('Pre-release');
  expect(screen.queryByText(/Write a comment|locked/)).toBeNull();
  await waitFor(() => expect(isOpened()).toBe(true));
  fireEvent.press(await screen.findByText('#9'));
  await shown('Or so');
  await tap('Write a comment');
  await send('Found it');
  await composerClosed();
  await shown('Found it');
});

test('a commit shows its message as written, its comments and its diff', async () => {
  const {isOpened} = await openRow(world => {
    const commit = world.addCommit(
      world.addRepo(repo),
      'Tidy\r\n\r\n# Keep *all* of <b>__init__ &amp; #12',
      {
        files: [{filename: 'a.ts', patch: '@@ -0,0 +1 @@\n+added'}],
      },
    );
    world.commentOnCommit(commit, [{body: 'Why?'}], 'a.ts');
    return commit;
  });
  await shown('# Keep *all* of <b>__init__ &amp; #12');
  expect(screen.getByText('#12')).toHaveProp('role', 'link');
  for (const text of ['1 new', 'Why?', 'On a.ts']) await shown(text);
  await waitFor(() => expect(isOpened()).toBe(true));
  await tap('Files 1');
  await tap(/^a\.ts, /);
  expect(await screen.findByTestId('diff-line')).toHaveTextContent(/added/);
});

test('a number that nothing has is not found', async () => {
  await openApp(world => world.addRepo(repo));
  goTo('Thread', {type: 'Issue', repo, number: 9});
  await shown('Not found or no access');
  expect(screen.getByLabelText('Open on GitHub')).toBeVisible();
});
