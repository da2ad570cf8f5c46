import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {selectDrafts} from 'src/redux/composer/drafts';
import {PULL, seedThreads} from 'test/manage';
import {openScreen} from 'test/openScreen';
import {launch} from 'test/phone';
import {goTo, renderApp} from 'test/screens';

const press = async name =>
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1)!);
const type = text =>
  fireEvent.changeText(screen.getByLabelText('Summary'), text);
const closed = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Summary').length).toBe(0));

async function openPull(seed = {}) {
  let pull;
  const app = await openScreen('Thread', PULL, ({world}) => {
    const files = [{filename: 'a.ts', patch: '@@ -1 +1 @@\n-a\n+b'}];
    pull = seedThreads(world, {}, {files, ...seed}).pull;
    world.push(pull, 'First');
  });
  await screen.findByTestId('timeline');
  const seeded = [...pull.timeline];
  const reviews = () =>
    pull.timeline.filter(
      item => item.__typename === 'PullRequestReview' && !seeded.includes(item),
    );
  const {world, faults, requests} = app.github;
  return {...app, world, faults, requests, pull, reviews};
}

async function openReview(seed = {}) {
  const t = await openPull(seed);
  await press('Actions');
  await press('Review');
  await waitFor(() =>
    expect(t.requests.find({operation: 'ReviewStatus'})[0]?.status).toBe(200),
  );
  return t;
}

test('only an approval needs no text, and it unblocks the merge', async () => {
  const {pull, reviews} = await openPull({mergeStateStatus: 'BLOCKED'});
  await press('Actions');
  await press('Merge');
  await screen.findByText(/needs an approving review/);
  await press('Review');
  expect(await screen.findByLabelText('Send')).toBeDisabled();
  await press('Request changes');
  expect(screen.getByLabelText('Send')).toBeDisabled();
  await press('Approve');
  const send = screen.getByLabelText('Send');
  fireEvent.press(send);
  fireEvent.press(send);
  await closed();
  expect(reviews()).toMatchObject([
    {state: 'APPROVED', body: '', commitOid: pull.headRefOid},
  ]);
  await press('Actions');
  await press('Merge');
  await screen.findByLabelText('Confirm merge');
});

test('the author can only comment', async () => {
  await openPull({author: 'ana', mergeStateStatus: 'BLOCKED'});
  await press('Actions');
  await press('Merge');
  await screen.findByText(/needs an approving review/);
  expect(screen.queryAllByLabelText('Review').length).toBe(0);
  await press('Dismiss');
  await press('Actions');
  await press('Review');
  await screen.findByRole('radio', {name: 'Comment', checked: true});
  expect(screen.getAllByRole('radio').length).toBe(1);
});

test('from a diff, it is of the commit that the diff shows', async () => {
  const {world, pull, reviews} = await openPull();
  const {headRefOid: headOid} = pull;
  goTo('Diff', {source: {...PULL, kind: 'pull', headOid}, pull: PULL});
  await screen.findByTestId('diff');
  world.push(pull, 'Unseen');
  await press('Review');
  await screen.findByText(/New commits have been pushed since/);
  expect(screen.queryAllByLabelText('Review latest').length).toBe(0);
  await press('Request changes');
  type('No');
  await press('Send');
  await closed();
  expect(reviews()).toMatchObject([
    {state: 'CHANGES_REQUESTED', body: 'No', commitOid: headOid},
  ]);
});

test('a push while I write stops the send once', async () => {
  const {world, pull, reviews} = await openReview();
  const seen = pull.headRefOid;
  await press('Approve');
  world.push(pull, 'Unseen');
  await press('Send');
  await screen.findByText(/Not sent: new commits/);
  await screen.findByText(/This review is of/);
  expect(reviews().length).toBe(0);
  await press('Send');
  await closed();
  expect(reviews()).toMatchObject([{state: 'APPROVED', commitOid: seen}]);
});

test('a draft keeps its verdict and commit over a restart, until I move it', async () => {
  const {world, pull, reviews, session, runtime} = await openReview();
  const seen = pull.headRefOid;
  await press('Approve');
  type('Nice');
  await press('Back');
  await waitFor(() =>
    expect(selectDrafts(session.store.getState()).length).toBe(1),
  );
  await runtime.flush();
  screen.unmount();
  world.forcePush(pull, 'Rewritten');
  await renderApp(await launch());
  await press(/^Drafts/);
  await press('Review: Approve · o/r #7: Nice');
  await screen.findByRole('radio', {name: 'Approve', checked: true});
  await screen.findByText(new RegExp(`is of ${seen.slice(0, 7)}`));
  await press('Send');
  await screen.findByText(/not part of the pull request/);
  await press('Back');
  await closed();

  goTo('Thread', PULL);
  await screen.findByText(/force-pushed/);
  await press('Actions');
  await press('Review');
  await press('Review latest');
  await press('Send');
  await closed();
  expect(reviews()).toMatchObject([
    {state: 'APPROVED', body: 'Nice', commitOid: pull.headRefOid},
  ]);
});

test('a pending review is submitted whole and once, after I am told', async () => {
  const {world, faults, pull, reviews} = await openReview();
  type('From my phone');
  const pending = world.addReview(pull, {
    author: 'ana',
    state: 'PENDING',
    body: 'From my laptop',
    threads: [{body: 'One'}, {body: 'Two'}],
  });
  await press('Send');
  await screen.findByText(/Not sent: you have a pending review/);
  await screen.findByText(/with 2 comments and the summary below/);
  expect(pending.state).toBe('PENDING');
  faults.once({operation: 'SubmitReview'}, 'apply-then-drop');
  await press('Send');
  await press('Retry');
  await closed();
  expect(reviews()).toMatchObject([
    {state: 'COMMENTED', body: 'From my laptop\n\nFrom my phone'},
  ]);
  expect(pending.comments.length).toBe(2);
});

test('a submit that the network repeats, and GitHub then refuses, counts as sent', async () => {
  const {world, faults, pull, reviews} = await openPull();
  const pending = world.addReview(pull, {
    author: 'ana',
    state: 'PENDING',
    body: '',
  });
  await press('Actions');
  await press('Review');
  await screen.findByText(/Send also submits your pending review/);
  type('Once');
  const applyFirstCopy = () => {
    Object.assign(pending, {state: 'COMMENTED', body: 'Once'});
    return false;
  };
  faults.once(
    {
      operation: 'SubmitReview',
      where: call => call.operation === 'SubmitReview' && applyFirstCopy(),
    },
    'drop',
  );
  await press('Send');
  await closed();
  expect(reviews()).toMatchObject([{state: 'COMMENTED', body: 'Once'}]);
});

test.each([
  ['apply-then-drop', 'Approve', ['APPROVED']],
  ['drop', 'Approve', ['APPROVED']],
  ['drop', 'Request changes', ['CHANGES_REQUESTED']],
])('after %s, %s is sent once', async (fault, verdict, states) => {
  const {world, faults, pull, reviews} = await openReview();
  faults.once({operation: 'PostReview'}, fault as any);
  await press('Approve');
  type('Fine');
  await press('Send');
  await screen.findByLabelText('Retry');
  world.addReply(pull.reviewThreads[0], {author: 'ana'});
  await press(verdict);
  await press('Send');
  await closed();
  const written = reviews().filter(({body}) => body);
  expect(written.map(({state}) => state)).toEqual(states);
});

test('another verdict after a lost reply is not taken for the first', async () => {
  const {faults, reviews} = await openReview();
  faults.once({operation: 'PostReview'}, 'apply-then-drop');
  await press('Approve');
  type('Hm');
  await press('Send');
  await screen.findByLabelText('Retry');
  await press('Request changes');
  await press('Send');
  await screen.findByText(/a review of yours with another verdict/);
  expect(reviews().map(({state}) => state)).toEqual(['APPROVED']);
});
