import {fetchBody, saveEdit} from 'src/apis/github/composer/edits';
import {
  fetchBaseline,
  fetchOwnPostsSince,
} from 'src/apis/github/composer/history';
import {type Posted, post} from 'src/apis/github/composer/posts';
import {
  type Writing,
  isPostOf,
  isSameWriting,
  normalizeWriting,
} from 'src/domain/composer/draft';
import {
  type ComposerTarget,
  type EditTarget,
  type NewPostTarget,
  targetId,
} from 'src/domain/composer/target';
import {RequestError, mayHaveLanded, toFailure} from 'src/domain/failure';
import type {ThreadEdit} from 'src/domain/thread/edits';
import {fromThunk, githubApi, tagsAfterWrite} from 'src/redux/api/githubApi';
import type {AccountThunk} from 'src/redux/store/accountStore';
import {editThread} from 'src/redux/thread/editing';

import {selectDraft, selectDraftKey, storeDraft} from './drafts';
import {draftCleared, unconfirmedSendChanged} from './draftsSlice';
import {selectReviewStatus} from './reviewStatusApi';

type SendRequest = {
  target: ComposerTarget;
  writing: Writing;
  /** The newer text on GitHub that the user has seen, and chosen to replace. */
  replaces?: string;
};

/** With `newerBody`, an edit was not saved, since GitHub now has that text. */
type SendResult = Posted & {newerBody?: string};

export function addToThread(
  target: NewPostTarget,
  {comment}: Posted,
): AccountThunk {
  return dispatch => {
    if (target.kind === 'issue' || !comment) return;
    const edit: ThreadEdit =
      target.kind === 'reply'
        ? {type: 'addReply', reviewThreadId: target.reviewThreadId, comment}
        : {type: 'addComment', comment};
    dispatch(editThread(target, edit, {willRefetch: true}));
  };
}

function postedWithOtherText({issueNumber, comment}: Posted): RequestError {
  const isReview = comment?.kind === 'review';
  const noun = isReview ? 'a review' : 'a comment';
  const what = issueNumber ? `issue #${issueNumber}` : noun;
  const other = isReview ? 'another verdict or text' : 'other text';
  return new RequestError({
    kind: 'rejected',
    message: `Since your last try, GitHub has ${what} of yours with ${other}. Send again to post this as well.`,
  });
}

/**
 * GitHub cannot be told that a post is a repeat. So the newest post is noted
 * before a send, and a retry first looks among those that came after it.
 */
function postOnce(
  target: NewPostTarget,
  writing: Writing,
): AccountThunk<Promise<Posted>> {
  return async (dispatch, getState, {github, account, flushStorage}) => {
    const key = selectDraftKey(getState(), target);
    const location = {target, author: account().login};
    const shown =
      target.kind === 'review'
        ? selectReviewStatus(getState(), target.subjectId)
        : undefined;
    const unconfirmedSend = selectDraft(getState(), target)?.unconfirmed;
    const baseline = unconfirmedSend ?? (await fetchBaseline(github, location));
    if (unconfirmedSend) {
      const since = await fetchOwnPostsSince(github, location, baseline);
      const same = since.find(one => isPostOf(one, writing));
      if (same) return same;
      if (since[0]) {
        dispatch(unconfirmedSendChanged({key}));
        dispatch(addToThread(target, since[0]));
        throw postedWithOtherText(since[0]);
      }
    } else {
      dispatch(unconfirmedSendChanged({key, baseline}));
      await flushStorage();
    }
    try {
      return await post(github, target, writing, shown);
    } catch (error) {
      if (mayHaveLanded(toFailure(error))) throw error;
      if (shown?.pending) {
        // A browser resends a dropped request, and a second submit is refused.
        const since = await fetchOwnPostsSince(github, location, baseline);
        const same = since.find(one => isPostOf(one, writing));
        if (same) return same;
      }
      // A refusal says nothing of an earlier try, which may still arrive.
      if (!unconfirmedSend) dispatch(unconfirmedSendChanged({key}));
      throw error;
    }
  };
}

/** GitHub has no conditional edit, so the text is read just before. */
function saveUnlessChanged(
  target: EditTarget,
  {body}: Writing,
  replaces?: string,
): AccountThunk<Promise<SendResult>> {
  return async (dispatch, getState, {github}) => {
    const stored = selectDraft(getState(), target)?.target;
    const original = (stored?.kind === 'edit' ? stored : target).body;
    const current = await fetchBody(github, target.id);
    const isKnown = [replaces ?? original, body].some(known =>
      isSameWriting({title: '', body: known}, {title: '', body: current}),
    );
    if (!isKnown) return {newerBody: current};
    const patch = await saveEdit(github, target, body);
    const edit: ThreadEdit = {type: 'patchComment', id: target.id, patch};
    dispatch(editThread(target, edit, {willRefetch: true}));
    return {};
  };
}

/** The draft is cleared only once GitHub has the text. */
function deliver({
  target,
  writing,
  replaces,
}: SendRequest): AccountThunk<Promise<SendResult>> {
  return async (dispatch, getState) => {
    dispatch(storeDraft(target, writing));
    const normalized = normalizeWriting(writing);
    let result: SendResult;
    if (target.kind === 'edit') {
      result = await dispatch(saveUnlessChanged(target, normalized, replaces));
    } else {
      result = await dispatch(postOnce(target, normalized));
      dispatch(addToThread(target, result));
    }
    if (result.newerBody === undefined)
      dispatch(draftCleared({key: selectDraftKey(getState(), target)}));
    return result;
  };
}

const sendApi = githubApi.injectEndpoints({
  endpoints: build => ({
    send: build.mutation<SendResult, SendRequest>({
      query: fromThunk(deliver),
      invalidatesTags: tagsAfterWrite,
    }),
  }),
});

/** Takes the target's id as its `fixedCacheKey`. */
export const {useSendMutation} = sendApi;

export type Sending = Promise<{data?: SendResult; error?: unknown}>;

/** A send outlives its screen, and a screen that opens meanwhile joins it. */
export function runningSend(
  target: ComposerTarget,
): AccountThunk<Sending | undefined> {
  return sendApi.util.getRunningMutationThunk('send', targetId(target));
}

/** Starts a send, or joins the one that is under way for the same draft. */
export function sendDraft(
  target: ComposerTarget,
  writing: Writing,
  replaces?: string,
): AccountThunk<Sending> {
  const options = {fixedCacheKey: targetId(target)};
  return dispatch =>
    dispatch(runningSend(target)) ??
    dispatch(
      sendApi.endpoints.send.initiate({target, writing, replaces}, options),
    );
}
