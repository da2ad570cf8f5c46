import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import {type Notification, subjectOf} from 'src/domain/inbox/notification';
import {titleOf} from 'src/domain/inbox/rowWords';
import {plainInlineText} from 'src/domain/inlineText';
import {clearRows, markOpened, pinRows} from 'src/redux/inbox/actions';
import {snooze} from 'src/redux/inbox/reminders/actions';
import {readingStarted} from 'src/redux/inbox/viewSlice';
import {useAccountDispatch, useSession} from 'src/redux/store/hooks';

import {RowMenu} from '../components/RowMenu';
import type {RowCommand} from '../rowCommands';
import {threadRouteOf} from '../threadRoute';
import {useOpenOnHost} from './useOpenOnHost';
import {useRowCommand} from './useRowCommand';

export type RowActions = {
  open(row: Notification): void;
  /** Opens a cleared row, with no "Next" that would clear unread ones. */
  reopen(row: Notification): void;
  swipe(row: Notification, direction: 'left' | 'right'): void;
  showMenu(row: Notification): void;
  run(command: RowCommand, row: Notification): void;
};

/** One stable object for all rows, so that none redraws for its handlers. */
export function useRowActions(): RowActions {
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const sheets = useSheetHost();
  const toast = useToast();
  const openOnHost = useOpenOnHost();
  const run = useRowCommand();
  const {app} = useSession();

  return useMemo(() => {
    async function openOutside(row: Notification): Promise<void> {
      // A page that cannot load must not count as seen.
      if (!app.getState().device.isOnline)
        toast('This opens on GitHub, and you are offline.');
      else if (await openOnHost(row)) dispatch(markOpened(row));
    }

    return {
      run,
      open(row) {
        const route = threadRouteOf(row);
        dispatch(pinRows());
        dispatch(readingStarted());
        if (route) navigation.navigate('Thread', route);
        else void openOutside(row);
      },
      reopen(row) {
        const subject = subjectOf(row);
        if (subject) navigation.navigate('Thread', subject);
        else void openOutside(row);
      },
      swipe(row, direction) {
        const snoozes =
          direction === 'right' &&
          app.getState().settings.rightSwipe === 'snooze';
        dispatch(snoozes ? snooze(row, 'tomorrow') : clearRows([row]));
      },
      showMenu(row) {
        sheets.open({
          title: plainInlineText(titleOf(row)),
          body: <RowMenu row={row} />,
        });
      },
    };
  }, [app, dispatch, navigation, openOnHost, run, sheets, toast]);
}
