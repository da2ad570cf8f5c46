import {sendReaction} from 'src/apis/github/manage/changes';
import type {Failure} from 'src/domain/failure';
import {unmetWishes, withWishes} from 'src/domain/manage/reactions';
import type {ReactionType} from 'src/domain/reaction';
import type {SubjectRef} from 'src/domain/subject';
import {commentsOf} from 'src/domain/thread/timeline';
import type {Comment, Reactions, Thread} from 'src/domain/thread/types';
import type {AccountState} from 'src/redux/store/accountStore';
import {editThread} from 'src/redux/thread/editing';
import {selectThread} from 'src/redux/thread/threadSlice';

import {type Write, afterFailure, refusal} from './changeThread';
import {wishesSlice} from './wishesSlice';

const {wished, wishDropped, wishesSettled} = wishesSlice.actions;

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

/** One call at a time, so that the host ends with the user's last word. */
function meetWishes(ref: SubjectRef, comment: Comment): Write {
  const {id} = comment;
  return async (dispatch, getState, {github}) => {
    let held: Reactions = comment;
    let failure: Failure | null = null;
    for (;;) {
      const [type] = unmetWishes(held, getState().wishes[id] ?? {});
      if (!type) break;
      const isOn = !held.viewerReactions.includes(type);
      try {
        const said = await sendReaction(github, {id, type, isOn});
        // The reply's counts may lag behind the write that it confirms.
        held = withWishes(said ?? held, {[type]: isOn});
        dispatch(editThread(ref, {type: 'patchComment', id, patch: held}));
      } catch (error) {
        const isMade = (thread: Thread): boolean =>
          commentIn(thread, id)?.viewerReactions.includes(type) === isOn;
        const failed = await dispatch(afterFailure(ref, error, isMade));
        if (failed) dispatch(wishDropped({id, type}));
        else held = withWishes(held, {[type]: isOn});
        failure ??= failed;
      }
    }
    dispatch(wishesSettled(id));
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
    const underWay = getState().wishes[id];
    const isOn = !withWishes(comment, underWay).viewerReactions.includes(type);
    dispatch(wished({id, type, isOn}));
    return underWay ? null : dispatch(meetWishes(ref, comment));
  };
}
