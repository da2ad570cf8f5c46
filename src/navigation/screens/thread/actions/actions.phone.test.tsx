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
