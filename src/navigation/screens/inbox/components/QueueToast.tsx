import type {ReactElement} from 'react';

import {Toast} from 'src/components/indicators/Toast';
import {heldUndone} from 'src/redux/inbox/queueSlice';
import {selectProgress, selectUndoable} from 'src/redux/inbox/selectors';
import {
  useAccountDispatch,
  useAccountSelector,
  useIsOnline,
} from 'src/redux/store/hooks';

const DONE = {read: 'marked as read', done: 'marked as done', mute: 'muted'};

/** "Undo" while clears are held, then the progress of sending a bulk one. */
export function QueueToast(): ReactElement | null {
  const dispatch = useAccountDispatch();
  const {count, action} = useAccountSelector(selectUndoable);
  const {sent, total} = useAccountSelector(selectProgress);
  const isOnline = useIsOnline();
  const isMoving = useAccountSelector(
    state => !state.inbox.failure && state.connection.isReachable,
  );

  if (count) {
    const what = action ? DONE[action] : 'cleared';
    const message =
      count > 1
        ? `${count} ${what}`
        : what.charAt(0).toUpperCase() + what.slice(1);
    return (
      <Toast
        message={message}
        action={{label: 'Undo', onPress: () => dispatch(heldUndone())}}
      />
    );
  }
  if (!total || !isOnline || !isMoving) return null;
  return <Toast isQuiet message={`Sending to GitHub: ${sent} of ${total}`} />;
}
