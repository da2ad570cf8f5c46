import {createContext, useContext} from 'react';

import type {SubjectRef} from 'src/domain/subject';

/** What a row needs from the list that draws it. Keep the object stable. */
type RowTools = {
  subject: SubjectRef;
  /** The repository's current name. */
  repo: string;
  setOpen(key: string, isOpen: boolean): void;
  jumpTo(key: string): void;
};

export const RowToolsContext = createContext<RowTools | null>(null);

export function useRowTools(): RowTools {
  const tools = useContext(RowToolsContext);
  if (!tools) throw new Error('useRowTools needs a RowToolsContext');
  return tools;
}
