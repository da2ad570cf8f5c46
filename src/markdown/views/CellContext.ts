import {createContext, useContext} from 'react';

import type {Cell} from '../cells';
import type {MarkdownOptions} from '../options';

export type CellContextValue = {
  cell: Pick<Cell, 'id' | 'text'>;
  options: MarkdownOptions;
  /** Opens an address as it was written: relative, absolute or an anchor. */
  openHref: (href: string) => void;
};

export const CellContext = createContext<CellContextValue | null>(null);

export function useCell(): CellContextValue {
  return useContext(CellContext)!;
}
