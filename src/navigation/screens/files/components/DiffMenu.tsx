import type {ReactElement} from 'react';

import {IconButton} from 'src/components/buttons/IconButton';
import {MenuRow} from 'src/components/buttons/MenuRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import {openOutside} from 'src/device/browser';

type Props = {pageUrl: string; onFoldAll?(isFolded: boolean): void};

export function DiffMenu({pageUrl, onFoldAll}: Props): ReactElement {
  const sheets = useSheetHost();
  const closing = (act: () => unknown) => (): void => {
    sheets.close();
    act();
  };
  const body = (
    <>
      {onFoldAll && (
        <>
          <MenuRow
            label="Fold all files"
            icon="contract-outline"
            onPress={closing(() => onFoldAll(true))}
          />
          <MenuRow
            label="Unfold all files"
            icon="expand-outline"
            onPress={closing(() => onFoldAll(false))}
          />
        </>
      )}
      <MenuRow
        label="Open on GitHub"
        icon="open-outline"
        onPress={closing(() => openOutside(pageUrl))}
      />
    </>
  );
  return (
    <IconButton
      label="Diff menu"
      icon="ellipsis-horizontal"
      onPress={() => sheets.open({title: 'Files', body})}
    />
  );
}
