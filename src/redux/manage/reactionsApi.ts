import {sendReaction} from 'src/apis/github/manage/changes';
import {RequestError} from 'src/domain/failure';
import {
  unsentReactions,
  withPendingReactions,
} from 'src/domain/manage/reactions';
import type {ReactionType} from 'src/domain/reaction';
import type {SubjectRef} from 'src/domain/subject';
import {commentsOf} from 'src/domain/thread/timeline';
import type {Comment, Reactions, Thread} from 'src/domain/thread/types';
import {fromThunk, githubApi, tagsAfterWrite} from 'src/redux/api/githubApi';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';
import {editThread} from 'src/redux/thread/editing';
import {selectThread} from 'src/redux/thread/threadApi';

import {pendingReactionsSlice} from './pendingReactionsSlice';
import {NOT_ALLOWED, OFFLINE, throwUnlessApplied} from './threadMutation';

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

/**
 * Sends one call at a time, so that the user's last tap wins on GitHub. Throws
 * the first failure, once the other pending reactions have been sent.
 */
function sendPendingReactions(
  subject: SubjectRef,
  comment: Comment,
): AccountThunk<Promise<void>> {
  const {id} = comment;
  return async (dispatch, getState, {github}) => {
    let confirmed: Reactions = comment;
    let firstError: unknown;

    async function send(type: ReactionType, isOn: boolean): Promise<void> {
      try {
        const reply = await sendReaction(github, {id, type, isOn});
        // The reply's counts may lag behind the write that it confirms.
        confirmed = withPendingReactions(reply ?? confirmed, {[type]: isOn});
        dispatch(
          editThread(subject, {type: 'patchComment', id, patch: confirmed}),
        );
      } catch (error) {
        const isApplied = (thread: Thread): boolean =>
          commentIn(thread, id)?.viewerReactions.includes(type) === isOn;
        await dispatch(throwUnlessApplied(subject, error, isApplied));
        confirmed = withPendingReactions(confirmed, {[type]: isOn});
      }
    }

    for (;;) {
      const [type] = unsentReactions(
        confirmed,
        getState().pendingReactions[id] ?? {},
      );
      if (!type) break;
      try {
        await send(type, !confirmed.viewerReactions.includes(type));
      } catch (error) {
        dispatch(reactionFailed({id, type}));
        firstError ??= error;
      }
    }
    dispatch(reactionsSettled(id));
    if (firstError) throw firstError;
  };
}

type ReactionWrite = {subject: SubjectRef; id: string; type: ReactionType};

function toggle({
  subject,
  id,
  type,
}: ReactionWrite): AccountThunk<Promise<null>> {
  return async (dispatch, getState, {app}) => {
    const comment = selectComment(getState(), subject, id);
    if (!comment?.viewerCanReact) throw new RequestError(NOT_ALLOWED);
    if (!app.getState().device.isOnline) throw new RequestError(OFFLINE);
    const pending = getState().pendingReactions[id];
    const isOn = !withPendingReactions(
      comment,
      pending,
    ).viewerReactions.includes(type);
    dispatch(reactionToggled({id, type, isOn}));
    if (!pending) await dispatch(sendPendingReactions(subject, comment));
    return null;
  };
}

/** Shows at once. Of a run of taps, the first reports any failure. */
export const {toggleReaction} = githubApi.injectEndpoints({
  endpoints: build => ({
    toggleReaction: build.mutation<null, ReactionWrite>({
      query: fromThunk(toggle),
      // GitHub's reply has the new counts, so a success needs no refetch.
      invalidatesTags: (result, failure) =>
        failure ? tagsAfterWrite(result, failure) : [],
    }),
  }),
}).endpoints;
