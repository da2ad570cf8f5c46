import {useMemo} from 'react';

import {type Row, threadRows} from 'src/domain/thread/rows';
import type {Thread} from 'src/domain/thread/types';
import type {Cell} from 'src/markdown/cells';
import {useLayout} from 'src/navigation/conversation/useLayout';

type Rows = {rows: Row<Cell>[]; setOpen(key: string, isOpen: boolean): void};

export function useRows(
  thread: Thread,
  lastReadAt: number | null,
  focusId: string | undefined,
): Rows {
  const {layout, setOpen} = useLayout(lastReadAt, focusId);
  const rows = useMemo(() => threadRows(thread, layout), [thread, layout]);
  return {rows, setOpen};
}
