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
export function useReactions({subject, comment}: CommentProps): Reactions & {
  toggle(type: ReactionType): Promise<void>;
} {
  const dispatch = useAccountDispatch();
  const toast = useToast();
  const pendingReactions = useAccountSelector(
    state => state.pendingReactions[comment.id],
  );
  async function toggle(type: ReactionType): Promise<void> {
    const {error} = await dispatch(
      toggleReaction.initiate({subject, id: comment.id, type}, {track: false}),
    );
    if (error) toast(`Could not react. ${toFailure(error).message}`);
  }
  return {...withPendingReactions(comment, pendingReactions), toggle};
}
