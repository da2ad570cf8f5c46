import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import {toFailure} from 'src/domain/failure';
import {canDelete} from 'src/domain/manage/rights';
import {deleteComment} from 'src/redux/manage/writesApi';
import {useAccountDispatch, useIsOnline} from 'src/redux/store/hooks';

import type {CommentProps} from './useReactions';

export function DeleteRow({
  subject,
  comment,
}: CommentProps): ReactElement | null {
  const dispatch = useAccountDispatch();
  const sheets = useSheetHost();
  const toast = useToast();
  const isOnline = useIsOnline();
  if (!canDelete(comment)) return null;

  async function remove(): Promise<void> {
    toast('Deleting the comment…');
    const {error} = await dispatch(
      deleteComment.initiate({subject, comment}, {track: false}),
    );
    toast(
      error
        ? `Could not delete. ${toFailure(error).message}`
        : 'Comment deleted',
    );
  }
  return (
    <MenuRow
      label="Delete"
      icon="trash-outline"
      color="danger"
      disabled={!isOnline}
      onPress={() =>
        sheets.confirm({
          title: 'Delete this comment?',
          message: 'It is removed for everyone, and cannot be brought back.',
          confirmLabel: 'Delete comment',
          isDestructive: true,
          onConfirm: () => void remove(),
        })
      }
    />
  );
}
