import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {openOutside} from 'src/device/browser';
import {unreadIds, withQuickTiming} from 'test/inbox';
import {openApp, shown, tap} from 'test/screens';

jest.mock('src/device/browser', () => ({openOutside: jest.fn()}));
withQuickTiming({settle: 600_000});

const FAILED = 'GitHub failed to send part of this conversation.';
const WITHHELD = 'GitHub left out part of this conversation.';
const banner = () => screen.queryByTestId('thread-banner');

/** Opens a pull request whose true reply to `operation` is spoilt once. */
async function openSpoilt(
  spoil,
  errors?,
  {operation = 'Thread', more = 0} = {},
) {
  let topic, id;
  const {github, session} = await openApp(world => {
    topic = world.addPull('harbor/engine', {
      body: 'Opening',
      labels: ['bug'],
      checks: [{name: 'lint', state: 'FAILURE'}],
    });
    for (const body of ['First', 'Second']) world.addComment(topic, {body});
    world.addReview(topic, {threads: [{path: 'a.ts', body: 'On a line'}]});
    for (let n = 0; n < more; n++) world.addComment(topic, {body: 'More'});
    id = world.notify('ana', {topic}).id;
  });
  const {send} = session.github;
  const spy = jest.spyOn(session.github, 'send');
  spy.mockImplementation(async (call: any) => {
    const reply = await send(call);
    if (call.body?.operationName !== operation) return reply;
    spy.mockRestore();
    const {repository, node} = reply.body.data;
    spoil(node ?? repository.issueOrPullRequest);
    return {...reply, body: {...reply.body, errors}};
  });
  fireEvent.press(await screen.findByTestId(`inbox-row-${id}`));
  await shown('Opening');
  const untilMarked = () =>
    waitFor(() => expect(github.world.unreadIds('ana')).toEqual([]));
  return {session, id, untilMarked};
}

const dropFirst = pull => (pull.pullItems.nodes[0] = null);

test.each([
  ['a timeline entry', dropFirst],
  ['a review thread', pull => (pull.reviewThreads.nodes[0] = null)],
  [
    'a review comment',
    pull => pull.reviewThreads.nodes[0].comments.nodes.fill(null),
  ],
  ['all review threads', pull => (pull.reviewThreads = null)],
  ['the labels', pull => (pull.labels = null)],
])(
  'when %s failed, it says so and stays unread until Retry',
  async (_what, spoil) => {
    const errors = [{type: 'INTERNAL', message: 'Something went wrong.'}];
    const {session, id, untilMarked} = await openSpoilt(spoil, errors);
    await shown(FAILED);
    await shown('Second');
    expect(unreadIds(session)).toEqual([id]);

    await tap('Retry');
    await untilMarked();
    await shown('First');
    await shown('On a line');
    expect(banner()).toBeNull();
  },
);

test.each([[[{type: 'FORBIDDEN', message: 'SAML'}]], [undefined]])(
  'an entry withheld with errors %j is owned up to, and links to GitHub',
  async errors => {
    const {untilMarked} = await openSpoilt(dropFirst, errors);
    await shown(WITHHELD);
    await tap('Open on GitHub');
    expect(jest.mocked(openOutside).mock.lastCall![0]).toMatch(/\/pull\/1$/);
    await untilMarked();
  },
);

test('a hole in a page of the gap is owned up to as well', async () => {
  await openSpoilt(dropFirst, undefined, {operation: 'TimelinePage', more: 40});
  expect(banner()).toBeNull();
  await tap('Show oldest');
  await shown(WITHHELD);
  await shown('Second');
});

test('checks that are withheld are not taken for none', async () => {
  const spoil = pull => pull.statusCheckRollup.contexts.nodes.fill(null);
  await openSpoilt(spoil, [{type: 'FORBIDDEN'}], {operation: 'Checks'});
  await tap(/^Checks/);
  await shown('GitHub left out some of the checks.');
  expect(screen.queryByText('No checks have run yet')).toBeNull();
});

test('a deleted author and an unknown event type are no fault', async () => {
  const {untilMarked} = await openSpoilt(pull => {
    pull.author = pull.pullItems.nodes[0].author = null;
    pull.pullItems.nodes.push({__typename: 'TeleportedEvent', id: 'TE_1'});
  });
  await shown(/ghost/);
  await shown('First');
  await untilMarked();
  expect(banner()).toBeNull();
});
