import {fireEvent, screen} from '@testing-library/react-native';

import {launch, startBackend} from 'test/phone';
import {renderApp, shown, tap} from 'test/screens';

const mockSeen: Record<string, string> = {};
jest.mock('src/device/devTools', () => ({
  devToolsEnhancers: name => [
    createStore => (reducer, preloaded) =>
      createStore((state, action) => {
        const next = reducer(state, action);
        mockSeen[name] += JSON.stringify([action, next]);
        return next;
      }, preloaded),
  ],
}));

test('DevTools see both stores, and no token in any action or state', async () => {
  const {world, faults} = (await startBackend()).github;
  const {id} = world.notify('ana');
  const token = world.addToken('ana');
  const runtime = await launch();
  await renderApp(runtime);
  await tap('Use a token');
  fireEvent.changeText(await screen.findByLabelText('Token'), token);
  await tap('Continue');
  await screen.findByTestId(`inbox-row-${id}`);
  // A failure could carry its request's headers.
  faults.on({}, {status: 404});
  fireEvent.press(screen.getByTestId(`inbox-row-${id}`));
  await shown(/Not found/);

  expect(Object.keys(mockSeen)).toEqual(['App', 'Account ana']);
  expect(mockSeen.App).toContain('accountSignedIn');
  expect(mockSeen['Account ana']).toContain(id);
  expect(JSON.stringify(mockSeen)).not.toContain(token);
});
