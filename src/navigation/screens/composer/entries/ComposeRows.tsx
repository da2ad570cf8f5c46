import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import type {IconName} from 'src/components/labels/Icon';
import {useSheetHost} from 'src/contexts/SheetHost';
import {editOf, quoteOf} from 'src/domain/composer/allowedTargets';
import type {ComposerTarget} from 'src/domain/composer/target';
import type {SubjectRef} from 'src/domain/subject';
import type {Comment} from 'src/domain/thread/types';
import {useComposerLink} from 'src/navigation/screens/composer/hooks/useComposerLink';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

type RowProps = {label: string; icon: IconName; target: ComposerTarget | null};

export function ComposeRow({target, ...row}: RowProps): ReactElement | null {
  const sheets = useSheetHost();
  const {hasDraft, open} = useComposerLink(target);
  function choose(): void {
    sheets.close();
    open();
  }
  return (
    target && (
      <MenuRow
        {...row}
        detail={hasDraft ? 'You have a draft' : undefined}
        onPress={choose}
      />
    )
  );
}

type Props = {subject: SubjectRef; comment: Comment};

/** The rows of a comment's menu that lead to the composer. */
export function ComposeRows({subject, comment}: Props): ReactElement | null {
  const thread = useAccountSelector(state => selectThread(state, subject));
  return (
    thread && (
      <>
        <ComposeRow
          label="Quote reply"
          icon="chatbox-outline"
          target={quoteOf(thread, comment)}
        />
        <ComposeRow
          label="Edit"
          icon="create-outline"
          target={editOf(thread, comment)}
        />
      </>
    )
  );
}
