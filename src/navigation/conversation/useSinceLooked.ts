import {useMemo} from 'react';

import {sinceLooked} from 'src/domain/files/since';
import type {RangeSource} from 'src/domain/files/source';
import type {SubjectRef} from 'src/domain/subject';
import type {PullThread} from 'src/domain/thread/types';
import type {LastRead} from 'src/domain/thread/visits';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectLastRead, selectThread} from 'src/redux/thread/threadApi';

type SinceLooked = {
  thread: PullThread | null;
  lastRead: LastRead | null;
  since: RangeSource | null;
};

/** An open pull request, and what changed in it since the user last looked. */
export function useSinceLooked(subject: SubjectRef | undefined): SinceLooked {
  const open = useAccountSelector(
    state => subject && selectThread(state, subject),
  );
  const lastRead = useAccountSelector(state =>
    subject ? selectLastRead(state, subject) : null,
  );
  const thread = open?.type === 'PullRequest' ? open : null;
  const since = useMemo(
    () => thread && lastRead && sinceLooked(thread, lastRead),
    [thread, lastRead],
  );
  return {thread, lastRead, since};
}
