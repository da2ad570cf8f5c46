import {type ReactElement, useEffect} from 'react';

import {Toast} from 'src/components/indicators/Toast';
import {useToast} from 'src/contexts/ToastHost';
import {batchUndone, noticeSeen} from 'src/redux/inbox/queue/queueSlice';
import {
  selectProgress,
  selectSendingFailure,
  selectUndoable,
} from 'src/redux/inbox/queue/selectors';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';

const DONE = {read: 'Marked as read', done: 'Marked as done', mute: 'Muted'};
const NOTICE_MS = 8000;

/** Why rows came back. It is stored until it has been on screen long enough. */
function RestoreNotice(): ReactElement | null {
  const dispatch = useAccountDispatch();
  const notice = useAccountSelector(state =>
    state.presence.isOnScreen ? state.queue.notice : null,
  );
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => dispatch(noticeSeen()), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);
  return notice && <Toast message={notice.message} />;
}

/** "Undo" for the latest clear that is held, else the progress of a bulk one. */
function UndoOrProgress(): ReactElement | null {
  const dispatch = useAccountDispatch();
  const toast = useToast();
  const batch = useAccountSelector(selectUndoable);
  const {sent, total} = useAccountSelector(selectProgress);
  const isMoving = useAccountSelector(
    state => state.presence.isOnline && !selectSendingFailure(state),
  );

  if (batch) {
    const undo = (): void => {
      dispatch(batchUndone(batch.id));
      toast(`Back in the inbox: ${batch.label}`);
    };
    return (
      <Toast
        key={batch.id}
        message={DONE[batch.action]}
        detail={batch.label}
        action={{label: 'Undo', onPress: undo}}
      />
    );
  }
  if (!total || !isMoving) return null;
  return <Toast isQuiet message={`Sending to GitHub: ${sent} of ${total}`} />;
}

export function QueueToast(): ReactElement {
  return (
    <>
      <RestoreNotice />
      <UndoOrProgress />
    </>
  );
}
