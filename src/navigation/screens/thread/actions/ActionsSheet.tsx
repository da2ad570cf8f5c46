import type {ReactElement} from 'react';

import {IconButton} from 'src/components/buttons/IconButton';
import {MenuRow} from 'src/components/buttons/MenuRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import {openOutside} from 'src/device/browser';
import {type SubjectRef, isIssueOrPull, refOf} from 'src/domain/subject';
import {useShare} from 'src/hooks/useShare';
import {NotificationRows} from 'src/navigation/screens/inbox/components/RowMenu';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

import {BookmarkRow} from './BookmarkRow';
import {ManageRows} from './ManageRows';

type Props = {subject: SubjectRef};

function ActionsSheet({subject}: Props): ReactElement | null {
  const thread = useAccountSelector(state => selectThread(state, subject));
  const sheets = useSheetHost();
  const {share} = useShare();
  if (!thread) return null;
  const closing = (act: () => unknown) => (): void => {
    sheets.close();
    act();
  };
  return (
    <>
      <NotificationRows subject={subject} />
      <ManageRows thread={thread} />
      {isIssueOrPull(thread) && <BookmarkRow thread={thread} />}
      <MenuRow
        label="Share"
        icon="share-outline"
        onPress={closing(() => share(thread.url))}
      />
      <MenuRow
        label="Open on GitHub"
        icon="open-outline"
        onPress={closing(() => openOutside(thread.url))}
      />
    </>
  );
}

export function ActionsButton({subject}: Props): ReactElement {
  const sheets = useSheetHost();
  const body = <ActionsSheet subject={refOf(subject)} />;
  return (
    <IconButton
      label="Actions"
      icon="ellipsis-horizontal"
      onPress={() => sheets.open({title: 'Actions', body})}
    />
  );
}
