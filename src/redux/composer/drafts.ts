import type {UnknownAction} from '@reduxjs/toolkit';
import {omit} from 'es-toolkit';

import {
  type Draft,
  type Writing,
  initialWriting,
  isSameWriting,
  maxDraftSize,
} from 'src/domain/composer/draft';
import {type ComposerTarget, draftKey} from 'src/domain/composer/target';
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

/** The action that saves a draft, or clears it if nothing has been changed. */
export function storeDraft(
  target: ComposerTarget,
  writing: Writing,
): UnknownAction {
  const key = draftKey(target);
  return isSameWriting(writing, initialWriting(target))
    ? draftCleared({key})
    : draftSaved({key, writing});
}
