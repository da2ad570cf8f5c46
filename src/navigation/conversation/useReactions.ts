import {useToast} from 'src/contexts/ToastHost';
import {toFailure} from 'src/domain/failure';
import {withPendingReactions} from 'src/domain/manage/reactions';
import type {ReactionType} from 'src/domain/reaction';
import type {SubjectRef} from 'src/domain/subject';
import type {Comment, Reactions} from 'src/domain/thread/types';
import {toggleReaction} from 'src/redux/manage/reactionsApi';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';

export type CommentProps = {subject: SubjectRef; comment: Comment};

/** A comment's reactions, with the user's unconfirmed ones counted in. */
export function useReactions(comment: Comment): Reactions {
  const pending = useAccountSelector(
    state => state.pendingReactions[comment.id],
  );
  return withPendingReactions(comment, pending);
}

export function useToggleReaction({
  subject,
  comment: {id},
}: CommentProps): (type: ReactionType) => Promise<void> {
  const dispatch = useAccountDispatch();
  const toast = useToast();
  return async type => {
    const {error} = await dispatch(
      toggleReaction.initiate({subject, id, type}, {track: false}),
    );
    if (error) toast(`Could not react. ${toFailure(error).message}`);
  };
}
