import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import type {Notification} from 'src/domain/inbox/notification';
import type {SubjectRef} from 'src/domain/subject';
import {selectRowAbout} from 'src/redux/inbox/historySelectors';
import {selectSnoozed, selectUnread} from 'src/redux/inbox/selectors';
import {useAccountSelector, useIsOnline} from 'src/redux/store/hooks';

import {useRowCommand} from '../hooks/useRowCommand';
import {type RowCommand, commandsFor} from '../rowCommands';

type Props = {row: Notification; without?: RowCommand};

export function RowMenu({row, without}: Props): ReactElement {
  const isOnline = useIsOnline();
  const run = useRowCommand();
  const status = useAccountSelector(state => {
    const isThis = ({id}: Notification): boolean => id === row.id;
    if (selectUnread(state).some(isThis)) return 'unread';
    return selectSnoozed(state).some(isThis) ? 'snoozed' : 'cleared';
  });
  return (
    <>
      {commandsFor(status)
        .filter(({name}) => name !== without)
        .map(({name, label, icon, detail, needsNetwork}) => (
          <MenuRow
            key={name}
            label={label}
            icon={icon}
            detail={detail}
            disabled={needsNetwork && !isOnline}
            onPress={() => run(name, row)}
          />
        ))}
    </>
  );
}

/** The same commands for a thread's Actions, if it has a notification. */
export function NotificationRows({
  subject,
}: {
  subject: SubjectRef;
}): ReactElement | null {
  const row = useAccountSelector(state => selectRowAbout(state, subject));
  return row ? <RowMenu row={row} without="browse" /> : null;
}
