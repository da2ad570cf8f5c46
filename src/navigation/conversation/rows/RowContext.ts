import {createContext, useContext} from 'react';

import type {SubjectRef} from 'src/domain/subject';

/** What a row needs from the list that draws it. Keep the object stable. */
type RowContextValue = {
  subject: SubjectRef;
  /** The repository's current name. */
  repo: string;
  setOpen(key: string, isOpen: boolean): void;
  jumpTo(key: string): void;
};

export const RowContext = createContext<RowContextValue | null>(null);

export function useRowContext(): RowContextValue {
  const value = useContext(RowContext);
  if (!value) throw new Error('useRowContext needs a RowContext');
  return value;
}
