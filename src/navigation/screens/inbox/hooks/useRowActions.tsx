import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import type {Notification} from 'src/domain/inbox/notification';
import {clearRows, markOpened, pinRows} from 'src/redux/inbox/actions';
import {useAccountDispatch, useSession} from 'src/redux/store/hooks';

import {type RowCommand, RowMenu} from '../components/RowMenu';
import {threadRouteOf} from '../threadRoute';
import {useOpenOnHost} from './useOpenOnHost';

export type RowActions = {
  open(row: Notification): void;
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
  const {app} = useSession();

  return useMemo(() => {
    async function openOutside(row: Notification): Promise<void> {
      // A page that cannot load must not count as seen.
      if (!app.getState().device.isOnline)
        toast('This opens on GitHub, and you are offline.');
      else if (await openOnHost(row)) dispatch(markOpened(row));
    }

    function run(command: RowCommand, row: Notification): void {
      if (command === 'browse') void openOnHost(row);
      else dispatch(clearRows([row], {action: command}));
    }

    return {
      run,
      open(row) {
        const route = threadRouteOf(row);
        dispatch(pinRows());
        if (route) navigation.navigate('Thread', route);
        else void openOutside(row);
      },
      showMenu(row) {
        function choose(command: RowCommand): void {
          sheets.close();
          run(command, row);
        }
        sheets.open({title: row.title, body: <RowMenu onChoose={choose} />});
      },
    };
  }, [app, dispatch, navigation, openOnHost, sheets, toast]);
}
