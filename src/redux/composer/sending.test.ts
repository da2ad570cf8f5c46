import {HTTP} from 'src/apis/http';
import {type ComposerTarget, draftKey} from 'src/domain/composer/target';
import {launch, restart, signIn, startGitHub} from 'test/phone';

import {clearSentDrafts, locateDrafts} from './checkDrafts';
import {selectDraft, selectDrafts, selectHasDraft, storeDraft} from './drafts';
import {composerClosed, composerOpened, draftSaved} from './draftsSlice';
import {sendDraft} from './sendApi';

const WRITING = {title: 'Title', body: 'Same words'};
const bodies = posts => posts.map(({body}) => body);

async function setUp(repoOptions = {}, author = 'ana') {
  const github = await startGitHub();
  const {world} = github;
  // Everything happens within one of the host's seconds, long ago.
  world.clock.freeze('2020-01-01T00:00:00Z');
  const repo = world.addRepo('o/n', repoOptions);
  const old = {author, body: WRITING.body};
  const issue = world.addIssue(repo, {...old, title: WRITING.title});
  const pull = world.addPull(repo, old);
  const comment = world.addComment(issue, old);
  const review = world.addReview(pull, {
    ...old,
    state: 'COMMENTED',
    threads: [{path: 'a.ts', line: 1, body: old.body}],
  });
  const thread = pull.reviewThreads[0]!;
  const first = thread.comments[0]!;
  const ref = {type: 'PullRequest', repo: 'o/n', number: pull.number};
  const issueRef = {...ref, type: 'Issue', number: issue.number};
  const edit = (post, record, operation, home = ref) => ({
    target: {...home, kind: 'edit', post, id: record.id, body: record.body},
    write: {operation},
    read: () => [record.body],
    record,
  });
  const writes = {
    comment: {
      target: {
        ...issueRef,
        kind: 'comment',
        subjectId: issue.id,
      },
      write: {operation: 'PostComment'},
      read: () => bodies(issue.timeline),
    },
    reply: {
      target: {
        ...ref,
        kind: 'reply',
        reviewThreadId: thread.id,
        firstCommentId: String(first.databaseId),
      },
      write: {path: '/repos/o/n/pulls/*/comments/*/replies'},
      read: () => bodies(thread.comments),
    },
    issue: {
      target: {kind: 'issue', repo: 'o/n'},
      write: {operation: 'PostIssue'},
      read: () =>
        bodies([...repo.topics.values()].filter(topic => topic !== pull)),
    },
    'issue edit': edit('Issue', issue, 'EditIssue', issueRef),
    'pull edit': edit('PullRequest', pull, 'EditPull'),
    'comment edit': edit('comment', comment, 'EditComment', issueRef),
    'review edit': edit('review', review, 'EditReview'),
    'review comment edit': edit('reviewComment', first, 'EditReviewComment'),
  } as Record<
    string,
    {target: ComposerTarget; write: object; read(): string[]; record?: any}
  >;
  const runtime = await launch();
  const session = await signIn(runtime, github);
  return {github, runtime, session, writes, repo, issue, pull, comment};
}

function writingFor(target, body = WRITING.body) {
  return {title: target.kind === 'issue' ? WRITING.title : '', body};
}
async function send(session, target, body?) {
  const {data, error} = await session.store.dispatch(
    sendDraft(target, writingFor(target, body)),
  );
  return {...data, failure: error};
}
const draftOf = (session, target) =>
  selectDraft(session.store.getState(), target);

afterEach(() => jest.restoreAllMocks());

const POSTS = ['comment', 'reply', 'issue'];
const EDITS = ['issue', 'pull', 'comment', 'review', 'review comment'].map(
  name => `${name} edit`,
);

describe.each([...POSTS, ...EDITS])('%s', name => {
  test('keeps its draft through every failure, and clears it once sent', async () => {
    const {github, session, writes} = await setUp();
    const {target, write, read} = writes[name]!;
    const before = read();
    for (const [fault, message] of [
      [{status: 403, message: 'Blocked'}, 'No permission: Blocked'],
      [404, 'Not found or no access'],
      [{status: 422, message: 'Spam'}, 'Spam'],
      ['drop', 'Could not connect. You may be offline.'],
      ['hang', 'The request timed out.'],
    ] as const) {
      github.faults.once(write, fault);
      // On a busy machine, any other call could outlast a short time-out.
      if (fault === 'hang') jest.replaceProperty(HTTP, 'timeoutMs', 700);
      expect((await send(session, target, 'New')).failure?.message).toBe(
        message,
      );
      jest.restoreAllMocks();
      github.faults.clear();
      expect(draftOf(session, target)?.body).toBe('New');
      expect(read()).toEqual(before);
    }
    expect((await send(session, target, 'New\r\n')).failure).toBeUndefined();
    expect(read()).toEqual(POSTS.includes(name) ? [...before, 'New'] : ['New']);
    expect(draftOf(session, target)).toBeUndefined();
  });

  test("gives the host's reason to a read-only account", async () => {
    // A reader may open an issue anywhere but in an archive.
    const repo = {permission: 'READ', isArchived: name === 'issue'};
    const {session, writes, issue, pull} = await setUp(repo, 'mira');
    issue.locked = pull.locked = true;
    const {target, read} = writes[name]!;
    const before = read();
    const {failure} = await send(session, target, 'New');
    expect(failure?.kind).toMatch(/forbidden|rejected/);
    expect(draftOf(session, target)).toMatchObject(writingFor(target, 'New'));
    expect(read()).toEqual(before);
  });
});

describe.each([...POSTS, ...EDITS])('the draft of a %s', name => {
  test.each(['today', 'by version 1'])(
    'stored %s follows a rename',
    async when => {
      const {github, session, writes, repo} = await setUp();
      const {dispatch, getState} = session.store;
      const {target, read} = writes[name]!;
      const writing = writingFor(target, 'New');
      dispatch(
        when === 'today'
          ? storeDraft(target, writing)
          : draftSaved({key: draftKey(target), writing}),
      );
      github.world.renameRepo(repo, 'o/renamed');
      await dispatch(locateDrafts());
      const renamed = {...target, repo: 'o/renamed'};
      expect(selectDrafts(getState())).toMatchObject([{target: renamed}]);
      expect(draftOf(session, renamed)?.body).toBe('New');
      if (renamed.kind !== 'issue')
        expect(selectHasDraft(getState(), renamed)).toBe(true);
      await send(session, renamed, 'New');
      expect(read().at(-1)).toBe('New');
      expect(getState().drafts.byKey).toEqual({});
    },
  );
});

test('a draft is not shown on a thread that took over its name', async () => {
  const {session, writes} = await setUp();
  const {target} = writes.comment!;
  const stranger = {...target, subjectId: 'I_other'};
  session.store.dispatch(storeDraft(target, writingFor(target, 'Mine')));
  expect(draftOf(session, stranger)).toBeUndefined();
  session.store.dispatch(storeDraft(stranger, writingFor(target, 'Other')));
  expect(draftOf(session, {...target, repo: 'o/new'})?.body).toBe('Mine');
  expect(draftOf(session, stranger)?.body).toBe('Other');
});

test.each(EDITS)(
  'an %s stops at newer text, until told to replace just that',
  async name => {
    const {runtime, session, writes} = await setUp();
    const {target, record} = writes[name]!;
    const writing = writingFor(target, 'Mine');
    session.store.dispatch(storeDraft(target, writing));
    record.body = 'Newer';
    // The thread has been loaded again since the draft began.
    const reopened = {...target, body: 'Newer'};
    const {dispatch} = (await restart(runtime)).activeSession().store;
    const save = async replaces =>
      (await dispatch(sendDraft(reopened, writing, replaces))).data;
    expect(await save(undefined)).toEqual({newerBody: 'Newer'});
    record.body = 'Newest';
    expect(await save('Newer')).toEqual({newerBody: 'Newest'});
    expect(await save('Newest')).toEqual({});
    expect(record.body).toBe('Mine');
  },
);

describe.each(POSTS)('a %s that repeats an older one', name => {
  test('is posted once when cut and pasted back after a lost reply', async () => {
    const {github, session, writes} = await setUp();
    const {target, write, read} = writes[name]!;
    github.faults.once(write, 'apply-then-drop');
    await send(session, target);
    session.store.dispatch(storeDraft(target, {title: '', body: ''}));
    await session.store.dispatch(clearSentDrafts());
    expect(selectDrafts(session.store.getState())).toEqual([]);
    expect((await send(session, target)).failure).toBeUndefined();
    expect(read()).toHaveLength(2);
  });

  test.each([
    ['apply-then-drop', 1],
    ['drop', 0],
  ] as const)(
    'after %s, has %i draft cleared once its composer closes',
    async (fault, count) => {
      const {github, session, writes} = await setUp();
      const {dispatch, getState} = session.store;
      const {target, write} = writes[name]!;
      dispatch(composerOpened());
      github.faults.once(write, fault);
      await send(session, target);
      expect(await dispatch(clearSentDrafts())).toBe(0);
      dispatch(composerClosed());
      expect(await dispatch(clearSentDrafts())).toBe(count);
      expect(selectDrafts(getState())).toHaveLength(1 - count);
    },
  );

  test('is posted once on a double tap', async () => {
    const {session, writes} = await setUp();
    const {target, read} = writes[name]!;
    await Promise.all([send(session, target), send(session, target)]);
    expect(read()).toHaveLength(2);
  });

  test.each(['apply-then-drop', 'drop', 502] as const)(
    'is posted once when retried after %s and a restart',
    async fault => {
      const {github, runtime, session, writes} = await setUp();
      const {target, write, read} = writes[name]!;
      github.faults.once(write, fault);
      expect((await send(session, target)).failure).toBeDefined();
      const again = (await restart(runtime)).activeSession();
      const outcome = await send(again, target);
      expect(outcome.issueNumber ?? outcome.comment?.body).toBe(
        name === 'issue' ? 3 : WRITING.body,
      );
      expect(read()).toHaveLength(2);
      expect(draftOf(again, target)).toBeUndefined();
    },
  );
});

test('a lost comment is found behind many others, with its baseline deleted', async () => {
  const {github, session, writes, issue} = await setUp();
  const {target, write, read} = writes.comment!;
  github.faults.once(write, 'apply-then-drop');
  await send(session, target);
  issue.timeline.shift();
  for (let i = 0; i < 70; i++)
    github.world.addComment(issue, {author: 'mira', body: 'Me too'});
  expect((await send(session, target)).failure).toBeUndefined();
  expect(read()).toHaveLength(71);
});

test('nothing is posted again while the host cannot be asked', async () => {
  const {github, session, writes} = await setUp();
  const {target, write, read} = writes.comment!;
  github.faults.once(write, 'apply-then-drop');
  await send(session, target);
  github.faults.once({operation: 'CommentHistory'}, 403);
  expect((await send(session, target)).failure).toBeDefined();
  await send(session, target);
  expect(read()).toHaveLength(2);
});

test('text changed after a lost reply is posted only when asked twice', async () => {
  const {github, session, writes} = await setUp();
  const {target, write, read} = writes.comment!;
  github.faults.once(write, 'apply-then-drop');
  await send(session, target, 'Frist');
  expect((await send(session, target, 'First')).failure?.message).toMatch(
    /Send again/,
  );
  expect(read().slice(1)).toEqual(['Frist']);
  await send(session, target, 'First');
  expect(read().slice(1)).toEqual(['Frist', 'First']);
});

test('a reply is not hidden in a pending review', async () => {
  const {github, session, writes, pull} = await setUp();
  github.world.addReview(pull, {author: 'ana', state: 'PENDING'});
  const {failure} = await send(session, writes.reply!.target);
  expect(failure?.message).toMatch(/pending review. Submit that first/);
});

test("one account's draft is not another's", async () => {
  const {github, runtime, session, writes} = await setUp();
  const {target} = writes.comment!;
  session.store.dispatch(storeDraft(target, writingFor(target)));
  expect(draftOf(await signIn(runtime, github, 'bo'), target)).toBeUndefined();
  const back = await signIn(await restart(runtime), github, 'ana');
  expect(draftOf(back, target)?.body).toBe(WRITING.body);
});

test('a send under way is joined after switching accounts and back', async () => {
  const {github, runtime, session, writes} = await setUp();
  const {target, write, read} = writes.comment!;
  const {reached, release} = github.faults.hold(write);
  const first = send(session, target);
  await reached;
  await signIn(runtime, github, 'bo');
  const second = send(await signIn(runtime, github, 'ana'), target);
  release();
  expect(await second).toEqual(await first);
  expect((await first).failure).toBeUndefined();
  expect(github.requests.find({operation: 'CommentHistory'})).toHaveLength(1);
  expect(read()).toHaveLength(2);
});
