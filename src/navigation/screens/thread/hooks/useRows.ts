import {useMemo} from 'react';

import {type Landing, readUpTo} from 'src/domain/thread/landing';
import {type Row, threadRows} from 'src/domain/thread/rows';
import type {Thread} from 'src/domain/thread/types';
import type {Cell} from 'src/markdown/cells';
import {useLayout} from 'src/navigation/conversation/useLayout';

type Rows = {rows: Row<Cell>[]; setOpen(key: string, isOpen: boolean): void};

export function useRows(
  thread: Thread,
  landing: Landing,
  focusId: string | undefined,
): Rows {
  const {layout, setOpen} = useLayout(readUpTo(thread, landing), focusId);
  const {lastHead} = landing;
  const rows = useMemo(
    () => threadRows(thread, {...layout, lastHead}),
    [thread, layout, lastHead],
  );
  return {rows, setOpen};
}
