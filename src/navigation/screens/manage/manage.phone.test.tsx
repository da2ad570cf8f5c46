import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {seedThreads} from 'test/manage';
import {openApp} from 'test/screens';

const press = async (name: string, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, {name}))[0]!);

async function openPull(seed = {}) {
  let pull: any;
  let id = '';
  const app = await openApp(world => {
    pull = seedThreads(world, {}, seed).pull;
    id = world.notify('ana', {topic: pull}).id;
  });
  fireEvent.press(await screen.findByTestId(`inbox-row-${id}`));
  await screen.findByTestId('timeline');
  return {...app, pull};
}

it('reacts and merges with the phone’s own views', async () => {
  const {pull} = await openPull();
  await press('React');
  await screen.findByRole('button', {name: 'Thumbs up 1', selected: true});
  await press('Actions');
  await press('Merge');
  await press('Rebase', 'radio');
  expect(screen.queryByLabelText('Commit title')).toBeNull();
  await press('Confirm merge');
  await waitFor(() =>
    expect(screen.getByTestId('thread-state')).toHaveTextContent('Merged'),
  );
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
  await press('ana', 'checkbox');
  screen.getByText('GitHub allows 10 assignees at most.');
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();

  await press('user0', 'checkbox');
  github.faults.once({operation: 'AddAssignees'}, {status: 422, message: 'No'});
  await press('Save');
  await screen.findByText('No');
  await press('Save');
  await waitFor(() => expect(screen.queryByTestId('choices')).toBeNull());
  expect(pull.assignees.map(({login}) => login)).toEqual([
    ...assignees.slice(1),
    'ana',
  ]);
});
