import {useCallback} from 'react';

import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import type {Notification} from 'src/domain/inbox/notification';
import {titleOf} from 'src/domain/inbox/rowWords';
import {plainInlineText} from 'src/domain/inlineText';
import {clearRows} from 'src/redux/inbox/actions';
import {putBack} from 'src/redux/inbox/reminders/actions';
import {useAccountDispatch} from 'src/redux/store/hooks';

import {SnoozeSheet} from '../components/SnoozeSheet';
import type {RowCommand} from '../rowCommands';
import {useOpenOnHost} from './useOpenOnHost';

/** Runs a command from a row's menu, a thread's Actions or a screen reader. */
export function useRowCommand(): (
  command: RowCommand,
  row: Notification,
) => void {
  const dispatch = useAccountDispatch();
  const sheets = useSheetHost();
  const toast = useToast();
  const openOnHost = useOpenOnHost();
  return useCallback(
    (command, row) => {
      sheets.close();
      if (command === 'browse') void openOnHost(row);
      else if (command === 'snooze') {
        sheets.open({title: 'Snooze until', body: <SnoozeSheet row={row} />});
      } else if (command === 'putBack') {
        dispatch(putBack(row));
        toast(`Back in the inbox: “${plainInlineText(titleOf(row))}”`);
      } else dispatch(clearRows([row], {action: command}));
    },
    [dispatch, openOnHost, sheets, toast],
  );
}
