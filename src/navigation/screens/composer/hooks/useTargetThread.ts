import {useCallback, useEffect, useState} from 'react';

import type {ComposerTarget} from 'src/domain/composer/target';
import {subjectKey} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';
import type {AccountState} from 'src/redux/store/accountStore';
import {useAccountSelector, useSession} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';
import {getThreadCache} from 'src/redux/thread/threadCache';

/** The thread under the composer, or its offline copy when opened from Drafts. */
export function useTargetThread(target: ComposerTarget): Thread | null {
  const {storage} = useSession();
  const subject = target.kind === 'issue' ? null : target;
  const open = useAccountSelector(
    // Stable, so that a keystroke does not look the thread up again.
    useCallback(
      (state: AccountState) => subject && selectThread(state, subject),
      [subject],
    ),
  );
  const [copy, setCopy] = useState<Thread | null>(null);
  const key = subject && !open ? subjectKey(subject) : null;
  useEffect(() => {
    if (key) void getThreadCache(storage.cache).read(key).then(setCopy);
  }, [storage, key]);
  return open ?? copy;
}
