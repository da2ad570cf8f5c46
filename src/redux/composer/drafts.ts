import {omit} from 'es-toolkit';

import {
  type Draft,
  type Writing,
  initialWriting,
  isSameWriting,
  maxDraftSize,
} from 'src/domain/composer/draft';
import {type ComposerTarget, draftKey} from 'src/domain/composer/target';
import type {Session} from 'src/redux/runtime/session';
import type {AccountState} from 'src/redux/store/accountStore';

import {draftCleared, draftSaved} from './draftsSlice';

export function selectDraft(
  state: AccountState,
  target: ComposerTarget,
): Draft | undefined {
  return state.drafts.byKey[draftKey(target)];
}

export function selectMaxDraftSize(
  state: AccountState,
  target: ComposerTarget,
): number {
  return maxDraftSize(
    Object.values(omit(state.drafts.byKey, [draftKey(target)])),
  );
}

export function storeDraft(
  {store}: Session,
  target: ComposerTarget,
  writing: Writing,
): void {
  const key = draftKey(target);
  store.dispatch(
    isSameWriting(writing, initialWriting(target))
      ? draftCleared({key})
      : draftSaved({key, writing}),
  );
}
