import {createSelector} from '@reduxjs/toolkit';
import {omit} from 'es-toolkit/object';

import {
  type Draft,
  type Writing,
  initialWriting,
  isSameWriting,
  maxDraftSize,
} from 'src/domain/composer/draft';
import {
  draftedSubjects,
  findDraftKey,
  listDrafts,
} from 'src/domain/composer/draftList';
import type {ComposerTarget} from 'src/domain/composer/target';
import {type SubjectRef, subjectKey} from 'src/domain/subject';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

import {draftDiscarded, draftSaved} from './draftsSlice';

export const selectDrafts = createSelector(
  [(state: AccountState) => state.drafts.byKey],
  listDrafts,
);

const selectDraftedSubjects = createSelector([selectDrafts], draftedSubjects);

/** Cheap enough to call for each row of a list. */
export function selectHasDraft(
  state: AccountState,
  subject: SubjectRef | null,
): boolean {
  return !!subject && selectDraftedSubjects(state).has(subjectKey(subject));
}

export function selectDraftKey(
  state: AccountState,
  target: ComposerTarget,
): string {
  return findDraftKey(state.drafts.byKey, target);
}

export function selectDraft(
  state: AccountState,
  target: ComposerTarget,
): Draft | undefined {
  const draft = state.drafts.byKey[selectDraftKey(state, target)];
  return draft?.isDiscarded ? undefined : draft;
}

export function selectMaxDraftSize(
  state: AccountState,
  target: ComposerTarget,
): number {
  return maxDraftSize(
    Object.values(omit(state.drafts.byKey, [selectDraftKey(state, target)])),
  );
}

/**
 * The target as it is stored: with no quote, which is in the text by now, and
 * with the text that an edit first began from.
 */
function toStoredTarget(
  target: ComposerTarget,
  stored?: ComposerTarget,
): ComposerTarget {
  if (target.kind === 'edit' && stored?.kind === 'edit')
    return {...target, body: stored.body};
  return 'quote' in target ? {...target, quote: undefined} : target;
}

/** Saves a draft, or discards it if nothing has been changed. */
export function storeDraft(
  target: ComposerTarget,
  writing: Writing,
): AccountThunk {
  return (dispatch, getState) => {
    const key = selectDraftKey(getState(), target);
    const stored = selectDraft(getState(), target)?.target;
    dispatch(
      isSameWriting(writing, initialWriting(target))
        ? draftDiscarded({key})
        : draftSaved({
            key,
            writing,
            target: toStoredTarget(target, stored),
            savedAt: Date.now(),
          }),
    );
  };
}
