import type {ReactElement} from 'react';

import {EmojiRow} from 'src/components/buttons/EmojiRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import {hapticTick} from 'src/device/haptics';
import {selectComment} from 'src/redux/manage/reactionsApi';
import {useAccountSelector, useIsOnline} from 'src/redux/store/hooks';

import {
  type CommentProps,
  useReactions,
  useToggleReaction,
} from './useReactions';

/** All eight reactions, for a sheet. */
export function ReactionChoices({
  subject,
  comment: opened,
}: CommentProps): ReactElement | null {
  const sheets = useSheetHost();
  const isOnline = useIsOnline();
  // A sheet keeps the props that it was opened with.
  const comment = useAccountSelector(
    state => selectComment(state, subject, opened.id) ?? opened,
  );
  const {viewerReactions, viewerCanReact} = useReactions(comment);
  const toggle = useToggleReaction({subject, comment});
  if (!viewerCanReact) return null;
  return (
    <EmojiRow
      label="Reactions"
      chosen={viewerReactions}
      disabled={!isOnline}
      onPick={type => {
        sheets.close();
        void toggle(type);
      }}
    />
  );
}

/** Returns the function that offers all eight, on a long press. */
export function useReactionChoices(props: CommentProps): () => void {
  const sheets = useSheetHost();
  return () => {
    hapticTick();
    sheets.open({title: 'React', body: <ReactionChoices {...props} />});
  };
}
