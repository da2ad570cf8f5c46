import {createContext, useContext} from 'react';

import type {Cell} from '../cells';
import type {MarkdownOptions} from '../options';

export type CellTools = {
  cell: Pick<Cell, 'id' | 'text'>;
  options: MarkdownOptions;
  /** Opens an address as it was written: relative, absolute or an anchor. */
  follow: (href: string) => void;
};

export const CellContext = createContext<CellTools | null>(null);

export function useCell(): CellTools {
  return useContext(CellContext)!;
}
