import {useCallback, useMemo, useState} from 'react';

import {type Row, threadRows} from 'src/domain/thread/rows';
import type {Thread} from 'src/domain/thread/types';
import {type Cell, markdownCells} from 'src/markdown/cells';
import {useFolds} from 'src/markdown/folds';
import {useSession} from 'src/redux/hooks';

type Rows = {rows: Row<Cell>[]; setOpen(key: string, isOpen: boolean): void};

export function useRows(
  thread: Thread,
  lastReadAt: number | null,
  focusId: string | undefined,
): Rows {
  const viewer = useSession().account().login;
  const folds = useFolds();
  const [opened, setOpened] = useState(() => new Map<string, boolean>());
  const rows = useMemo(
    () =>
      threadRows(thread, {
        lastReadAt,
        viewer,
        focusId,
        opened,
        cellsOf: ({id, body}) => markdownCells(id, body, folds),
      }),
    [thread, lastReadAt, viewer, focusId, opened, folds],
  );
  const setOpen = useCallback(
    (key: string, isOpen: boolean) =>
      setOpened(before => new Map(before).set(key, isOpen)),
    [],
  );
  return {rows, setOpen};
}
