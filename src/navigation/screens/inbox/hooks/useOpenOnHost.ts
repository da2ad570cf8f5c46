import {withTimeout} from 'es-toolkit/promise';
import {useCallback} from 'react';

import {fetchReleasePage} from 'src/apis/github/inbox/notifications';
import {openOutside} from 'src/device/browser';
import type {Notification} from 'src/domain/inbox/notification';
import {pageOf} from 'src/domain/inbox/vocabulary';
import {useSession} from 'src/redux/store/hooks';

const LOOKUP_TIMEOUT_MS = 1500;

/** Opens a row's best page on the host. Resolves to whether it opened. */
export function useOpenOnHost(): (row: Notification) => Promise<boolean> {
  const {github} = useSession();
  return useCallback(
    async row => {
      const page = pageOf(row, github.host.webUrl);
      if (row.type !== 'Release' || !row.subjectId) return openOutside(page);
      const exact = withTimeout(
        () => fetchReleasePage(github, row),
        LOOKUP_TIMEOUT_MS,
      );
      return openOutside((await exact.catch(() => null)) ?? page);
    },
    [github],
  );
}
