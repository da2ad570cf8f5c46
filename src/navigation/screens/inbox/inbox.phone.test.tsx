import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import {BackHandler} from 'react-native';

import {clearRows} from 'src/redux/inbox/actions';
import {dragRow} from 'test/gestures';
import {setDevice, withQuickTiming} from 'test/inbox';
import {goTo, openApp} from 'test/screens';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: {},
}));

withQuickTiming({undo: 300, settle: 600_000});

const rowOf = id => screen.queryByTestId(`inbox-row-${id}`);

async function openInbox(count: number) {
  const app = await openApp(world => world.populate('ana', count));
  const [id] = app.github.world.unreadIds('ana');
  await screen.findByTestId(`inbox-row-${id}`);
  return {...app, id, world: app.github.world};
}

const drag = (id: string, distance: number) => dragRow(rowOf(id), distance);

test.each([-200, 200])(
  'a swipe of %i points ticks, clears the row and reaches the host',
  async distance => {
    const {id, world} = await openInbox(3);
    (Haptics.impactAsync as jest.Mock).mockClear();
    drag(id, distance);
    await waitFor(() => expect(rowOf(id)).toBeNull());
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('unread-count')).toHaveTextContent('2');
    await waitFor(() => expect(world.notification(id).unread).toBe(false));
  },
);

test('the menu is offered as accessibility actions, less Mute when offline', async () => {
  const {id, world, runtime} = await openInbox(2);
  const names = () =>
    rowOf(id).props.accessibilityActions.map(({name}) => name);
  act(() => void setDevice(runtime, {isOnline: false}));
  expect(names()).toEqual(['read', 'snooze', 'done', 'browse']);
  act(() => void setDevice(runtime, {isOnline: true}));
  expect(names()).toEqual(['read', 'snooze', 'done', 'mute', 'browse']);

  fireEvent(rowOf(id), 'accessibilityAction', {
    nativeEvent: {actionName: 'done'},
  });
  expect(screen.getByText('Marked as done')).toBeTruthy();
  await waitFor(() => expect(world.notification(id).isDone).toBe(true));
});

test("mark all asks first, and Android's back button declines", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const {world} = await openInbox(4);
  fireEvent.press(screen.getByRole('button', {name: 'Mark all'}));
  expect(screen.getByText('Mark 4 as read?')).toBeTruthy();
  act(() => void listen.mock.calls.pop()[1]());
  expect(screen.queryByText('Mark 4 as read?')).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'Mark all'}));
  fireEvent.press(screen.getByRole('button', {name: 'Mark all as read'}));
  await screen.findByText('Inbox zero');
  await waitFor(() => expect(world.unreadIds('ana')).toEqual([]));
});

describe('a row that is cleared while the inbox is covered', () => {
  async function clearCovered() {
    const {id, session, world} = await openInbox(3);
    const isDrawn = () =>
      !!screen.queryByTestId(`inbox-row-${id}`, {includeHiddenElements: true});
    goTo('Drafts', undefined);
    const {store} = session;
    const rows = store.getState().inbox.rows.filter(row => row.id === id);
    act(() => store.dispatch(clearRows(rows)));
    await waitFor(() => expect(world.notification(id).unread).toBe(false));
    expect(isDrawn()).toBe(true);
    return isDrawn;
  }

  test('is gone as soon as Back is pressed', async () => {
    const isDrawn = await clearCovered();
    fireEvent.press(screen.getByRole('button', {name: 'Back'}));
    expect(isDrawn()).toBe(false);
  });

  test('is gone as soon as a swipe back begins', async () => {
    const isDrawn = await clearCovered();
    const card = screen.UNSAFE_root.findAll(
      ({props}) => props.onGestureBegin,
    ).at(-1)!;
    act(() => card.props.onGestureBegin());
    expect(isDrawn()).toBe(false);
    act(() => card.props.onGestureCanceled());
  });
});
