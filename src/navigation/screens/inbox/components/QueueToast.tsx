import {type ReactElement, useEffect} from 'react';

import {Toast} from 'src/components/indicators/Toast';
import {useToast} from 'src/contexts/ToastHost';
import {snoozeTimeOf} from 'src/domain/inbox/rowWords';
import {plainInlineText} from 'src/domain/inlineText';
import {undo} from 'src/redux/inbox/actions';
import {noticeSeen} from 'src/redux/inbox/queue/queueSlice';
import {selectUndoable} from 'src/redux/inbox/queue/selectors';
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

/** "Undo" for the latest gesture that is still held. */
function UndoToast(): ReactElement | null {
  const dispatch = useAccountDispatch();
  const toast = useToast();
  const batch = useAccountSelector(selectUndoable);
  if (!batch) return null;
  function takeBack(): void {
    const label = dispatch(undo());
    if (label) toast(`Undone: ${plainInlineText(label)}`);
  }
  const {id, action, label, snooze} = batch;
  const message =
    snooze?.kind === 'snoozed'
      ? `Snoozed until ${snoozeTimeOf(snooze.until)}`
      : DONE[action];
  return (
    <Toast
      key={id}
      message={message}
      detail={plainInlineText(label)}
      action={{label: 'Undo', onPress: takeBack}}
    />
  );
}

export function QueueToast(): ReactElement {
  return (
    <>
      <RestoreNotice />
      <UndoToast />
    </>
  );
}
