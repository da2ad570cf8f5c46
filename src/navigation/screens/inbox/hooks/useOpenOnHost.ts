import {useCallback} from 'react';

import {openOutside} from 'src/device/browser';
import type {Notification} from 'src/domain/inbox/notification';
import {pageOf} from 'src/domain/inbox/vocabulary';
import {useSession} from 'src/redux/store/hooks';

/** Opens a row's best page on the host. Resolves to whether it opened. */
export function useOpenOnHost(): (row: Notification) => Promise<boolean> {
  const {webUrl} = useSession().github.host;
  return useCallback(async row => openOutside(pageOf(row, webUrl)), [webUrl]);
}
