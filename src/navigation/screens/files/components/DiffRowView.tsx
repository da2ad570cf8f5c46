import type {ComponentProps, ReactElement} from 'react';

import type {DiffRow} from 'src/domain/files/rows';
import type {Cell} from 'src/markdown/cells';
import {DiffLineRow} from 'src/markdown/code/DiffLineRow';
import {languageOf} from 'src/markdown/code/colorLines';

import {FileHeader} from './FileHeader';
import {NoDiffRow} from './NoDiffRow';
import {ThreadPart} from './ThreadPart';

type Props = Omit<ComponentProps<typeof FileHeader>, 'row'> & {
  row: DiffRow<Cell>;
};

export function DiffRowView({row, ...actions}: Props): ReactElement {
  switch (row.kind) {
    case 'file':
      return <FileHeader row={row} {...actions} />;
    case 'line':
      return (
        <DiffLineRow
          line={row}
          language={languageOf(row.path)}
          digits={row.digits}
        />
      );
    case 'noDiff':
      return <NoDiffRow file={row.file} />;
    case 'thread':
      return <ThreadPart part={row} />;
  }
}
