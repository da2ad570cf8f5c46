import {sendReaction} from 'src/apis/github/manage/changes';
import type {Failure} from 'src/domain/failure';
import {
  unsentReactions,
  withPendingReactions,
} from 'src/domain/manage/reactions';
import type {ReactionType} from 'src/domain/reaction';
import type {SubjectRef} from 'src/domain/subject';
import {commentsOf} from 'src/domain/thread/timeline';
import type {Comment, Reactions, Thread} from 'src/domain/thread/types';
import type {AccountState} from 'src/redux/store/accountStore';
import {editThread} from 'src/redux/thread/editing';
import {selectThread} from 'src/redux/thread/threadApi';

import {pendingReactionsSlice} from './pendingReactionsSlice';
import {type Write, afterFailure, refusal} from './threadMutation';

const {reactionToggled, reactionFailed, reactionsSettled} =
  pendingReactionsSlice.actions;

function commentIn(thread: Thread | null, id: string): Comment | undefined {
  return thread ? commentsOf(thread).find(one => one.id === id) : undefined;
}

export function selectComment(
  state: AccountState,
  ref: SubjectRef,
  id: string,
): Comment | undefined {
  return commentIn(selectThread(state, ref), id);
}

/** Sends one call at a time, so that the user's last tap wins on GitHub. */
function sendPendingReactions(ref: SubjectRef, comment: Comment): Write {
  const {id} = comment;
  return async (dispatch, getState, {github}) => {
    let confirmed: Reactions = comment;
    let failure: Failure | null = null;
    for (;;) {
      const [type] = unsentReactions(
        confirmed,
        getState().pendingReactions[id] ?? {},
      );
      if (!type) break;
      const isOn = !confirmed.viewerReactions.includes(type);
      try {
        const reply = await sendReaction(github, {id, type, isOn});
        // The reply's counts may lag behind the write that it confirms.
        confirmed = withPendingReactions(reply ?? confirmed, {[type]: isOn});
        dispatch(editThread(ref, {type: 'patchComment', id, patch: confirmed}));
      } catch (error) {
        const isMade = (thread: Thread): boolean =>
          commentIn(thread, id)?.viewerReactions.includes(type) === isOn;
        const failed = await dispatch(afterFailure(ref, error, isMade));
        if (failed) dispatch(reactionFailed({id, type}));
        else confirmed = withPendingReactions(confirmed, {[type]: isOn});
        failure ??= failed;
      }
    }
    dispatch(reactionsSettled(id));
    return failure;
  };
}

/** Shows at once. Of a run of taps, the first reports any failure. */
export function toggleReaction(
  ref: SubjectRef,
  id: string,
  type: ReactionType,
): Write {
  return async (dispatch, getState) => {
    const comment = selectComment(getState(), ref, id);
    const refused = dispatch(refusal(!!comment?.viewerCanReact));
    if (refused || !comment) return refused;
    const underWay = getState().pendingReactions[id];
    const isOn = !withPendingReactions(
      comment,
      underWay,
    ).viewerReactions.includes(type);
    dispatch(reactionToggled({id, type, isOn}));
    return underWay ? null : dispatch(sendPendingReactions(ref, comment));
  };
}
