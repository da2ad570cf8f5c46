import {HTTP} from 'src/apis/http';
import {chosenIn} from 'src/domain/manage/choices';
import {commentsOf} from 'src/domain/thread/timeline';
import {setDevice} from 'test/inbox';
import {ISSUE, PULL, WRITES, openedThreads} from 'test/manage';

import {toggleReaction} from './reactionsApi';
import {changeState, deleteComment, mergePull, saveChoices} from './writesApi';

const deleting = kind => t =>
  deleteComment.initiate({
    subject: PULL,
    comment: commentsOf(t.shown()).find(one => one.kind === kind)!,
  });
const emptying =
  (kind, ref: any = PULL) =>
  t =>
    saveChoices.initiate({
      subject: ref,
      kind,
      change: {added: [], removed: chosenIn(t.shown(ref), kind)},
    });
const merging = t =>
  mergePull.initiate({
    subject: PULL,
    method: 'squash',
    title: '',
    headOid: t.shown().pull.headOid,
    baseRef: t.shown().pull.baseRef,
  });
const CLOSED = {state: 'CLOSED'};

// A name, the write, what it needs seeded, and how the host shows it made.
const EACH_WRITE: [string, (t) => any, object, (t) => unknown][] = [
  [
    'react',
    t =>
      toggleReaction.initiate({subject: PULL, id: t.comment.id, type: 'eyes'}),
    {},
    t => t.comment.reactions.length === 2,
  ],
  [
    'delete a comment',
    deleting('comment'),
    {},
    t => !t.pull.timeline.includes(t.comment),
  ],
  [
    'delete a review comment',
    deleting('reviewComment'),
    {},
    t => !t.pull.reviewThreads.length,
  ],
  [
    'close an issue',
    () => changeState.initiate({subject: ISSUE, action: 'close'}),
    {},
    t => t.issue.state === 'CLOSED',
  ],
  [
    'reopen an issue',
    () => changeState.initiate({subject: ISSUE, action: 'reopen'}),
    CLOSED,
    t => t.issue.state === 'OPEN',
  ],
  [
    'close a pull request',
    () => changeState.initiate({subject: PULL, action: 'close'}),
    {},
    t => t.pull.state === 'CLOSED',
  ],
  [
    'reopen a pull request',
    () => changeState.initiate({subject: PULL, action: 'reopen'}),
    CLOSED,
    t => t.pull.state === 'OPEN',
  ],
  [
    'lock',
    () => changeState.initiate({subject: PULL, action: 'lock'}),
    {},
    t => t.pull.locked,
  ],
  [
    'unlock',
    () => changeState.initiate({subject: PULL, action: 'unlock'}),
    {locked: true},
    t => !t.pull.locked,
  ],
  ['labels', emptying('labels'), {}, t => !t.pull.labels.length],
  ['assignees', emptying('assignees'), {}, t => !t.pull.assignees.length],
  ['reviewers', emptying('reviewers'), {}, t => !t.pull.reviewers.length],
  [
    'an issue’s milestone',
    emptying('milestone', ISSUE),
    {milestone: 'v1'},
    t => !t.issue.milestone,
  ],
  [
    'a pull request’s milestone',
    emptying('milestone'),
    {milestone: 'v1'},
    t => !t.pull.milestone,
  ],
  ['merge', merging, {}, t => t.pull.state === 'MERGED'],
];

afterEach(() => void jest.restoreAllMocks());

describe.each(EACH_WRITE)('%s', (_name, write, seed, isMade) => {
  it('is not sent by a read-only account in a locked thread', async () => {
    const t = await openedThreads(
      {permission: 'READ'},
      {...seed, locked: true},
    );
    expect(await t.write(write(t))).toMatchObject({kind: 'forbidden'});
    expect(t.requests.find(WRITES)).toEqual([]);
  });

  it('is not sent offline, and is made once back online', async () => {
    const t = await openedThreads({}, seed);
    setDevice(t.runtime, {isOnline: false});
    expect(await t.write(write(t))).toMatchObject({
      message: 'You are offline.',
    });
    expect(t.requests.find(WRITES)).toEqual([]);

    setDevice(t.runtime, {isOnline: true});
    expect(await t.write(write(t))).toBeNull();
    expect(isMade(t)).toBe(true);
  });

  it('gives the reason for a 403, 404, 422 or time-out, and changes nothing', async () => {
    const t = await openedThreads({}, seed);
    const before = [t.shown(), t.shown(ISSUE)];
    jest.replaceProperty(HTTP, 'timeoutMs', 700);
    const cases = [
      [{status: 403, message: 'Not yours'}, 'No permission: Not yours'],
      [404, 'Not found or no access'],
      [{status: 422, message: 'Too many'}, 'Too many'],
      ['hang', expect.stringContaining('The request timed out.')],
    ];
    for (const [fault, message] of cases) {
      t.requests.clear();
      t.faults.once(WRITES, fault);
      expect(await t.write(write(t))).toMatchObject({message});
      await t.settled();
      expect(t.requests.find(WRITES)).toHaveLength(1);
      expect([t.shown(), t.shown(ISSUE)]).toEqual(before);
      expect(t.getState().pendingReactions).toEqual({});
      expect(isMade(t)).toBe(false);
    }
  });

  it('counts as made, with no second try, when only its reply was lost', async () => {
    const t = await openedThreads({}, seed);
    const before = [t.shown(), t.shown(ISSUE)];
    t.faults.once(WRITES, 'apply-then-drop');
    expect(await t.write(write(t))).toBeNull();
    expect(isMade(t)).toBe(true);
    expect([t.shown(), t.shown(ISSUE)]).not.toEqual(before);
    expect(t.requests.find(WRITES)).toHaveLength(1);
  });
});

it('says that the outcome is unknown when the check fails too', async () => {
  const t = await openedThreads();
  t.faults.once(WRITES, 'apply-then-drop');
  t.faults.on({operation: 'Thread'}, 'drop');
  const {message} = await t.write(merging(t));
  expect(message).toMatch(/Refresh to see whether it went through/);
});

it('gives the host’s message for a merge that meets 405 or 409', async () => {
  const t = await openedThreads();
  t.pull.mergeStateStatus = 'BEHIND';
  expect(await t.write(merging(t))).toMatchObject({
    status: 405,
    message: 'Head branch is out of date',
  });
  await t.settled();

  t.pull.mergeStateStatus = 'CLEAN';
  t.world.push(t.pull, 'One more');
  expect(await t.write(merging(t))).toMatchObject({
    status: 409,
    message: 'Head branch was modified. Review and try the merge again.',
  });
  await t.settled();
  expect(t.pull.state).toBe('OPEN');
  expect(t.shown().pull.headOid).toBe(t.pull.headRefOid);
});
