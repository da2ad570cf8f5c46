import {saveEdit} from 'src/apis/github/composer/edits';
import {
  fetchBaseline,
  fetchOwnPostsSince,
} from 'src/apis/github/composer/history';
import {type Posted, post} from 'src/apis/github/composer/posts';
import {
  type Writing,
  isSameWriting,
  normalizeWriting,
} from 'src/domain/composer/draft';
import {
  type ComposerTarget,
  type NewPostTarget,
  draftKey,
} from 'src/domain/composer/target';
import {
  type Failure,
  RequestError,
  mayHaveLanded,
  toFailure,
} from 'src/domain/failure';
import type {Session} from 'src/redux/runtime/session';
import {editThread} from 'src/redux/thread/editing';
import {refreshThread} from 'src/redux/thread/loading';

import {selectDraft, storeDraft} from './drafts';
import {draftCleared, unconfirmedSendChanged} from './draftsSlice';

export type Outcome = Posted & {failure?: Failure};

const underWay = new Map<string, Promise<Outcome>>();

function sendKey(session: Session, target: ComposerTarget): string {
  return `${session.account().id} ${draftKey(target)}`;
}

function show(
  {store}: Session,
  target: NewPostTarget,
  {comment}: Posted,
): void {
  if (target.kind === 'issue') return;
  const ref = {repo: target.repo, number: target.number};
  if (!comment) void store.dispatch(refreshThread(ref));
  else if (target.kind === 'comment')
    store.dispatch(editThread(ref, {type: 'addComment', comment}));
  else {
    const {reviewThreadId} = target;
    store.dispatch(
      editThread(ref, {type: 'addReply', reviewThreadId, comment}),
    );
  }
}

function postedWithOtherText({issueNumber}: Posted): RequestError {
  const what = issueNumber ? `issue #${issueNumber}` : 'a comment';
  return new RequestError({
    kind: 'rejected',
    message: `Since your last try, GitHub has ${what} of yours with other text. Send again to post this as well.`,
  });
}

/**
 * GitHub cannot be told that a post is a repeat. So the newest post is noted
 * before a send, and a retry first looks among those that came after it.
 */
async function postOnce(
  session: Session,
  target: NewPostTarget,
  writing: Writing,
): Promise<Posted> {
  const {store, github, persistence} = session;
  const key = draftKey(target);
  const location = {target, author: session.account().login};
  const unconfirmedSend = selectDraft(store.getState(), target)?.unconfirmed;
  if (unconfirmedSend) {
    const since = await fetchOwnPostsSince(github, location, unconfirmedSend);
    const same = since.find(one => isSameWriting(one, writing));
    if (same) return same;
    if (since[0]) {
      store.dispatch(unconfirmedSendChanged({key}));
      show(session, target, since[0]);
      throw postedWithOtherText(since[0]);
    }
  } else {
    const baseline = await fetchBaseline(github, location);
    store.dispatch(unconfirmedSendChanged({key, baseline}));
    await persistence.flush();
  }
  try {
    return await post(github, target, writing);
  } catch (error) {
    // A refusal says nothing of an earlier try, which may still arrive.
    if (!unconfirmedSend && !mayHaveLanded(toFailure(error)))
      store.dispatch(unconfirmedSendChanged({key}));
    throw error;
  }
}

async function deliver(
  session: Session,
  target: ComposerTarget,
  writing: Writing,
): Promise<Posted> {
  if (target.kind === 'edit') {
    const {repo, number, id} = target;
    const patch = await saveEdit(session.github, target, writing.body);
    session.store.dispatch(
      editThread({repo, number}, {type: 'patchComment', id, patch}),
    );
    return {};
  }
  const posted = await postOnce(session, target, writing);
  show(session, target, posted);
  return posted;
}

/** A send outlives its screen, and a screen that opens meanwhile joins it. */
export function sendUnderWay(
  session: Session,
  target: ComposerTarget,
): Promise<Outcome> | undefined {
  return underWay.get(sendKey(session, target));
}

/** Never rejects. The draft is cleared only once the host has the text. */
export function sendDraft(
  session: Session,
  target: ComposerTarget,
  writing: Writing,
): Promise<Outcome> {
  const key = sendKey(session, target);
  async function send(): Promise<Outcome> {
    storeDraft(session, target, writing);
    try {
      const posted = await deliver(session, target, normalizeWriting(writing));
      session.store.dispatch(draftCleared({key: draftKey(target)}));
      return posted;
    } catch (error) {
      return {failure: toFailure(error)};
    } finally {
      underWay.delete(key);
    }
  }
  const sending = underWay.get(key) ?? send();
  underWay.set(key, sending);
  return sending;
}
