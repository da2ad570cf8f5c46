import {fetchChoices} from 'src/apis/github/manage/choices';
import {fetchMergeability} from 'src/apis/github/manage/merge';
import {chosenIn} from 'src/domain/manage/choices';
import {findMergeBlocker} from 'src/domain/manage/merging';
import {canDelete, canDo} from 'src/domain/manage/rights';
import {commentsOf} from 'src/domain/thread/timeline';
import {ISSUE, PULL, WRITES, openedThreads} from 'test/manage';

import {changeState, mergePull, saveChoices} from './writesApi';

const ACTIONS = [
  'close',
  'reopen',
  'lock',
  'unlock',
  'labels',
  'assignees',
  'milestone',
  'reviewers',
  'merge',
] as const;
const offered = thread => ACTIONS.filter(one => canDo(thread, one)).join(' ');

it.each([
  [{permission: 'READ'}, {}, ''],
  [{permission: 'READ'}, {author: 'ana'}, 'close'],
  [{permission: 'TRIAGE'}, {}, 'close labels assignees milestone reviewers'],
  [{}, {}, 'close lock labels assignees milestone reviewers merge'],
  [
    {},
    {state: 'CLOSED', locked: true},
    'reopen unlock labels assignees milestone reviewers',
  ],
  [{permission: 'ADMIN', isArchived: true}, {}, ''],
])(
  'a repository %j and a pull request %j offer "%s"',
  async (repo, seed, expected) => {
    expect(offered((await openedThreads(repo, seed)).shown())).toBe(expected);
  },
);

it('offers an issue no reviewers and no merge', async () => {
  const t = await openedThreads();
  expect(offered(t.shown(ISSUE))).toBe('close lock labels assignees milestone');
});

it('lets even an admin delete only their own comments and review comments', async () => {
  const t = await openedThreads({permission: 'ADMIN'}, {author: 'ana'});
  t.world.addComment(t.pull, {author: 'bo', body: 'Theirs'});
  await t.write(changeState.initiate({subject: PULL, action: 'lock'}));
  await t.settled();
  const comments = commentsOf(t.shown());
  expect(comments.map(({body}) => body)).toContain('Theirs');
  expect(comments.filter(canDelete).map(({body}) => body)).toEqual([
    'Mine',
    'On a line',
  ]);
});

it.each([
  [{}, null],
  [{mergeStateStatus: 'UNSTABLE'}, null],
  [{mergeStateStatus: 'HAS_HOOKS'}, null],
  [{mergeStateStatus: 'DIRTY'}, 'conflicts'],
  [{mergeStateStatus: 'BLOCKED'}, 'unapproved'],
  [{mergeStateStatus: 'BEHIND'}, 'behind'],
  [{unknownReads: 1}, 'unknown'],
  [{isDraft: true}, 'draft'],
  [{isMergeQueueEnabled: true}, 'queue'],
  [{stack: {id: 'S_1', number: 1, size: 2}}, 'stack'],
  [{headRefOid: 'f'.repeat(40)}, 'moved'],
  [{baseRefName: 'release'}, 'retargeted'],
  [{state: 'MERGED'}, 'finished'],
])('the blocker to merging with %j is %s', async (facts, expected) => {
  const t = await openedThreads();
  Object.assign(t.pull, facts);
  const pull = await fetchMergeability(t.session.github, PULL);
  expect(findMergeBlocker(pull, t.shown().pull)).toBe(expected);
});

it.each([
  ['squash', ' \n', undefined],
  ['merge', ' Two\r\nlines ', 'Two lines'],
  ['rebase', 'Unused', undefined],
] as const)(
  'a %s titled %j sends the title %j',
  async (method, title, sent) => {
    const t = await openedThreads();
    const headOid = t.pull.headRefOid;
    await t.write(
      mergePull.initiate({
        subject: PULL,
        method,
        title,
        headOid,
        baseRef: 'main',
      }),
    );
    expect(t.shown().state).toBe('merged');
    expect(offered(t.shown())).toBe(
      'lock labels assignees milestone reviewers',
    );
    expect(t.requests.find(WRITES)[0]!.body).toEqual({
      merge_method: method,
      sha: headOid,
      commit_title: sent,
    });
  },
);

it('reopens a draft as a draft', async () => {
  const t = await openedThreads({}, {state: 'CLOSED', isDraft: true});
  await t.write(changeState.initiate({subject: PULL, action: 'reopen'}));
  await t.settled();
  expect(t.shown().state).toBe('draft');
});

it('names an assignee whom the host left out, and shows what it holds', async () => {
  const t = await openedThreads();
  const search = {repo: 'o/r', kind: 'assignees', text: ''} as const;
  const {items} = await fetchChoices(t.session.github, search, null);
  const added = items.filter(({name}) => name === 'ana' || name === 'cy');
  t.repo.permissions.cy = 'READ';
  expect(
    await t.write(
      saveChoices.initiate({
        subject: PULL,
        kind: 'assignees',
        change: {added, removed: []},
      }),
    ),
  ).toMatchObject({
    message: 'GitHub ignored the change to cy.',
  });
  expect(chosenIn(t.shown(), 'assignees').map(({name}) => name)).toEqual([
    'bo',
    'ana',
  ]);
});

it('withdraws the review requests of a team and of bots', async () => {
  const t = await openedThreads();
  t.pull.reviewers.push(
    t.world.addTeam('o/core'),
    t.world.addUser('lint[bot]'),
    t.world.addUser('copilot-pull-request-reviewer[bot]'),
  );
  await t.write(changeState.initiate({subject: PULL, action: 'lock'}));
  await t.settled();
  const removed = chosenIn(t.shown(), 'reviewers').filter(
    ({name}) => name !== 'cy',
  );
  expect(removed.map(({name}) => name)).toEqual(['o/core', 'lint', 'Copilot']);
  expect(
    await t.write(
      saveChoices.initiate({
        subject: PULL,
        kind: 'reviewers',
        change: {added: [], removed},
      }),
    ),
  ).toBeNull();
  expect(t.pull.reviewers).toMatchObject([{login: 'cy'}]);
});
