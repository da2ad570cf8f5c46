import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {PULL, seedThreads} from 'test/manage';
import {openScreen} from 'test/openScreen';

const press = async (name: string) =>
  fireEvent.press((await screen.findAllByLabelText(name))[0]!);

async function openPull(seed = {}) {
  let pull: any;
  const app = await openScreen('Thread', PULL, ({world}) => {
    pull = seedThreads(world, {}, seed).pull;
  });
  await screen.findByTestId('timeline');
  return {...app, pull};
}

it('reacts and merges with the phone’s own views', async () => {
  const {pull} = await openPull();
  await press('React');
  expect(await screen.findByLabelText('Thumbs up 1')).toBeSelected();
  await press('Actions');
  await press('Merge');
  await press('Rebase');
  expect(screen.queryAllByLabelText('Commit title').length).toBe(0);
  await press('Confirm merge');
  await screen.findByText('Merged');
  await screen.findByText(/merged/);
  expect(pull).toMatchObject({
    reactions: [{content: 'THUMBS_UP'}],
    mergedWith: {method: 'REBASE'},
  });
});

it('refuses an eleventh assignee, and keeps the choice when a save fails', async () => {
  const assignees = Array.from({length: 10}, (_, n) => `user${n}`);
  const {github, pull} = await openPull({assignees});
  await press('Actions');
  await press('Assignees');
  await press('ana');
  screen.getByText('GitHub allows 10 assignees at most.');
  expect(screen.getByLabelText('Save')).toBeDisabled();

  await press('user0');
  github.faults.once({operation: 'AddAssignees'}, {status: 422, message: 'No'});
  await press('Save');
  await screen.findByText('No');
  await press('Save');
  await waitFor(() =>
    expect(screen.queryAllByTestId('choices').length).toBe(0),
  );
  expect(pull.assignees.map(({login}) => login)).toEqual([
    ...assignees.slice(1),
    'ana',
  ]);
});

const closed = () =>
  waitFor(() => expect(screen.queryAllByTestId('choices').length).toBe(0));

it.each([
  ['Labels', 'docs', 'bug', {operation: 'AddLabels'}],
  [
    'Reviewers',
    'cy',
    'ana',
    {method: 'POST', path: '/repos/o/r/pulls/7/requested_reviewers'},
  ],
])(
  '%s: one that a failed save removed is put back',
  async (picker, old, other, adding) => {
    const {github, pull} = await openPull({labels: ['docs', 'perf']});
    github.world.addLabel(pull.repository, 'bug');
    const held = () =>
      pull[picker.toLowerCase()].map(one => one.login ?? one.name);
    const row = name => screen.findByRole('checkbox', {name});
    await press('Actions');
    await press(picker);
    fireEvent.press(await row(old));
    fireEvent.press(await row(other));
    github.faults.once(adding, {status: 422, message: 'No'});
    await press('Save');
    expect(await row(old)).toBeDisabled();
    await screen.findByText('No');
    expect(held()).not.toContain(old);
    fireEvent.press(await row(old));
    await press('Save');
    await closed();
    expect(held()).toEqual(expect.arrayContaining([old, other]));
  },
);

it('leaves a newer milestone, and clears it only when asked again', async () => {
  const {github, pull} = await openPull({milestone: 'v1'});
  await press('Actions');
  await press('Milestone');
  await press('None');
  pull.milestone = github.world.addMilestone(pull.repository, 'v3');
  await press('Save');
  await screen.findByText('Not saved: someone has set the milestone to v3.');
  expect(pull.milestone.title).toBe('v3');
  await screen.findByRole('radio', {name: 'v3', checked: true});
  expect(screen.getByLabelText('Save')).toBeDisabled();
  await press('None');
  await press('Save');
  await closed();
  expect(pull.milestone).toBeNull();
});

it('does not warn of a failed check whose rerun passed', async () => {
  await openPull({
    checks: [
      {name: 'test', state: 'FAILURE', startedAt: '2026-01-01T00:00:00Z'},
      {name: 'test', state: 'SUCCESS', startedAt: '2026-01-01T01:00:00Z'},
    ],
  });
  await screen.findByLabelText(/^Checks pass/);
  await press('Actions');
  await press('Merge');
  await screen.findByLabelText('Confirm merge');
  expect(screen.queryAllByText(/checks are failing/).length).toBe(0);
});

it('mentions failing checks, and does not merge into a branch unseen', async () => {
  const {pull} = await openPull({mergeStateStatus: 'UNSTABLE'});
  await press('Actions');
  await press('Merge');
  await screen.findByText(/checks are failing/);
  pull.baseRefName = 'release';
  await press('Confirm merge');
  await screen.findByText('Not merged: the base branch is now release.');
  await screen.findByText(/base branch was changed/);
  expect(screen.getByLabelText('Confirm merge')).toBeDisabled();
  expect(pull.state).toBe('OPEN');
});
