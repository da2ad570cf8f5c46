import {screen} from '@testing-library/react-native';

import {goTo, openApp, shown, tap} from 'test/screens';

import * as search from './screens/search/SearchScreen';
import * as checks from './screens/thread/components/ChecksSheet';
import * as timeline from './screens/thread/components/TimelineList';

const CRASHED = 'Something went wrong: Boom';
const repo = 'harbor/engine';
const spies: jest.SpyInstance[] = [];
afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

/** Opens the app with one component that throws until it is mended. */
async function openBroken(module, name: string) {
  const real = module[name];
  const broken = jest.spyOn(module, name).mockImplementation(() => {
    throw new Error('Boom');
  });
  spies.push(broken, jest.spyOn(console, 'error').mockImplementation());
  await openApp(world => {
    world.notify('ana', {title: 'Still here'});
    const checks = [{name: 'lint', state: 'SUCCESS'}];
    world.addPull(repo, {number: 900, body: 'Opening post', checks});
  });
  return {mend: () => broken.mockImplementation(real)};
}

test('a crash in a tab leaves the other tabs, and Retry draws it again', async () => {
  const {mend} = await openBroken(search, 'SearchScreen');
  await tap('Search');
  await shown(CRASHED);
  await tap('Inbox');
  await shown('Still here');

  mend();
  await tap('Search');
  await tap('Retry');
  await shown('Find a repository');
});

test('a crash in a thread leaves the way back to the inbox', async () => {
  await openBroken(timeline, 'TimelineList');
  goTo('Thread', {type: 'Issue', repo, number: 900});
  await shown(CRASHED);
  await tap('Back');
  await shown('Still here');
});

test('a crash in a sheet leaves the screen under it', async () => {
  const {mend} = await openBroken(checks, 'ChecksSheet');
  goTo('Thread', {type: 'Issue', repo, number: 900});
  await tap(/^Checks/);
  await shown(CRASHED);
  const under = screen.getByText('Opening post', {includeHiddenElements: true});
  expect(under).toBeOnTheScreen();

  mend();
  await tap('Retry');
  await shown(/lint/);
});
