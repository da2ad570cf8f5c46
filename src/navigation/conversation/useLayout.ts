import {useCallback, useMemo, useState} from 'react';

import type {Layout} from 'src/domain/thread/rows';
import {type Cell, markdownCells} from 'src/markdown/cells';
import {useFolds} from 'src/markdown/folds';
import {escapeMarkdown} from 'src/markdown/plainText';
import {foldQuotedEmail} from 'src/markdown/quotedEmail';
import {useSession} from 'src/redux/store/hooks';

type Folding = {
  layout: Layout<Cell>;
  setOpen(keys: string | string[], isOpen: boolean): void;
};

/** What is new and what is folded, for a conversation or a diff. */
export function useLayout(
  lastReadAt: number | null,
  focusId: string | undefined,
): Folding {
  const viewer = useSession().account().login;
  const folds = useFolds();
  const [opened, setOpened] = useState(() => new Map<string, boolean>());
  const layout = useMemo(
    (): Layout<Cell> => ({
      lastReadAt,
      viewer,
      focusId,
      opened,
      cellsOf: ({id, body, isCommitMessage}) =>
        markdownCells(
          id,
          isCommitMessage ? escapeMarkdown(body) : foldQuotedEmail(body),
          folds,
        ),
    }),
    [lastReadAt, viewer, focusId, opened, folds],
  );
  const setOpen = useCallback(
    (keys: string | string[], isOpen: boolean) =>
      setOpened(
        before =>
          new Map([
            ...before,
            ...[keys].flat().map(key => [key, isOpen] as const),
          ]),
      ),
    [],
  );
  return {layout, setOpen};
}
