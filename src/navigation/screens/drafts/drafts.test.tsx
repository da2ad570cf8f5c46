import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import * as clipboard from 'src/device/clipboard';
import {selectDrafts} from 'src/redux/composer/drafts';
import {draftSaved} from 'src/redux/composer/draftsSlice';
import {setDevice} from 'test/inbox';
import {PULL, seedThreads} from 'test/manage';
import {openScreen} from 'test/openScreen';
import {restart} from 'test/phone';
import {openApp, renderApp, shown, tap} from 'test/screens';

afterEach(() => jest.restoreAllMocks());

async function typeInto(button: string, text: string) {
  let pull;
  const app = await openScreen('Thread', PULL, ({world}) => {
    pull = seedThreads(world).pull;
  });
  await tap(button);
  fireEvent.changeText(await screen.findByLabelText('Comment'), text);
  return {...app, pull};
}

test('after a restart offline a draft is listed, and reconnecting reminds of it', async () => {
  const {runtime: before, pull} = await typeInto('Write a comment', 'Later');
  screen.unmount();
  const runtime = await restart(before);
  setDevice(runtime, {isOnline: false, isForeground: true});
  await renderApp(runtime);
  await screen.findByLabelText('Drafts · 1');
  act(() => void setDevice(runtime, {isOnline: true}));
  await shown('Back online. 1 draft not sent yet.');
  await tap('View');
  await tap('New comment · o/r #7: Later');
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Later');
  await tap('Send');
  await shown('No drafts');
  expect(pull.timeline.at(-1).body).toBe('Later');
});

test('a send that landed unanswered clears its draft once the composer closes', async () => {
  const {github, runtime, session} = await typeInto('Write a comment', 'Once');
  act(() => void setDevice(runtime, {isForeground: true}));
  github.faults.once({operation: 'PostComment'}, 'apply-then-drop');
  await tap('Send');
  await screen.findByLabelText('Retry');
  await tap('Back');
  await shown('1 draft did reach GitHub.');
  await shown('Once');
  expect(session.store.getState().drafts.byKey).toEqual({});
});

test('a version 1 draft whose place is gone is shown whole, copied and discarded', async () => {
  const copyText = jest.spyOn(clipboard, 'copyText').mockResolvedValue(true);
  const {session} = await openApp();
  const body = `${'Long. '.repeat(200)}The end`;
  act(() => {
    session.store.dispatch(
      draftSaved({key: 'reply:gone', writing: {title: '', body}}),
    );
  });
  await tap('Drafts · 1');
  await tap(/^Reply: Long/);
  await shown(body);
  await tap('Copy');
  await shown('Draft copied');
  expect(copyText).toHaveBeenCalledWith(body);
  await tap('Discard');
  await tap('Discard draft');
  await waitFor(() =>
    expect(selectDrafts(session.store.getState())).toEqual([]),
  );
});
