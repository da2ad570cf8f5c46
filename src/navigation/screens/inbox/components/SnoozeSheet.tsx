import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import type {Notification} from 'src/domain/inbox/notification';
import {SNOOZE_TIMES, type SnoozeTime} from 'src/domain/inbox/reminders';
import {snoozeTimeOf} from 'src/domain/inbox/rowWords';
import {useNow} from 'src/hooks/useNow';
import {snooze} from 'src/redux/inbox/reminders/actions';
import {useAccountDispatch} from 'src/redux/store/hooks';

export function SnoozeSheet({row}: {row: Notification}): ReactElement {
  const dispatch = useAccountDispatch();
  const sheets = useSheetHost();
  const now = useNow();
  function choose(time: SnoozeTime): void {
    sheets.close();
    dispatch(snooze(row, time));
  }
  return (
    <>
      {Object.entries(SNOOZE_TIMES).map(([time, {name, from}]) => (
        <MenuRow
          key={time}
          label={name}
          detail={snoozeTimeOf(from(now))}
          icon="alarm-outline"
          onPress={() => choose(time as SnoozeTime)}
        />
      ))}
    </>
  );
}
