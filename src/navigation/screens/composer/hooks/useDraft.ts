import {useFocusEffect} from '@react-navigation/native';
import {debounce} from 'es-toolkit';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';

import {
  type Writing,
  initialWriting,
  sizeOf,
  withQuote,
  writingOf,
} from 'src/domain/composer/draft';
import type {ComposerTarget} from 'src/domain/composer/target';
import {
  selectDraft,
  selectMaxDraftSize,
  storeDraft,
} from 'src/redux/composer/drafts';
import {composerClosed, composerOpened} from 'src/redux/composer/draftsSlice';
import {useSession} from 'src/redux/store/hooks';

const SAVE_AFTER_MS = 1000;

type DraftEditor = {
  writing: Writing;
  /** The last change was refused, because the draft could not be stored. */
  isOverflowing: boolean;
  change(part: Partial<Writing>): void;
  saveNow(): void;
};

/** Keeps the text in the screen while it is typed, and stores it in pauses. */
export function useDraft(target: ComposerTarget): DraftEditor {
  const session = useSession();
  const stored = useCallback((): Writing => {
    const draft = selectDraft(session.store.getState(), target);
    return draft ? writingOf(draft) : initialWriting(target);
  }, [session, target]);
  const save = useMemo(
    () =>
      debounce(
        (next: Writing) => session.store.dispatch(storeDraft(target, next)),
        SAVE_AFTER_MS,
      ),
    [session, target],
  );
  const [quoted] = useState(() => {
    const draft = stored();
    const quote = 'quote' in target && target.quote;
    return quote ? {...draft, body: withQuote(draft.body, quote)} : null;
  });
  const [writing, setWriting] = useState(() => quoted ?? stored());
  const [isOverflowing, setIsOverflowing] = useState(false);

  useEffect(() => {
    if (quoted) session.store.dispatch(storeDraft(target, quoted));
  }, [session, target, quoted]);

  useEffect(() => {
    session.store.dispatch(composerOpened());
    return () => void session.store.dispatch(composerClosed());
  }, [session]);

  useFocusEffect(
    useCallback(() => {
      // A link in the preview can lead to another composer for the same draft.
      setWriting(stored());
      const leaving = AppState.addEventListener('change', save.flush);
      return () => {
        leaving.remove();
        save.flush();
      };
    }, [save, stored]),
  );

  function change(part: Partial<Writing>): void {
    const next = {...writing, ...part};
    const maxSize = selectMaxDraftSize(session.store.getState(), target);
    const fits = sizeOf(next) <= Math.max(maxSize, sizeOf(writing));
    setIsOverflowing(!fits);
    if (!fits) return;
    setWriting(next);
    save(next);
  }

  return {writing, isOverflowing, change, saveNow: save.flush};
}
