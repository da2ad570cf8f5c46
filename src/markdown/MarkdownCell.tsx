import {type ReactElement, type ReactNode, memo, useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {Text} from 'src/components/labels/Text';

import {type Cell, markdownCells} from './cells';
import {currentFolds, useFoldsOf} from './folds';
import {layoutCell} from './layout/layoutCell';
import {absoluteUrl} from './links';
import type {MarkdownOptions} from './options';
import {anchorIndex} from './parse/find';
import {CellContext, type CellContextValue} from './views/CellContext';
import {renderLayout} from './views/renderer';

type Props = {cell: Cell; options: MarkdownOptions};

function openHref(
  href: string,
  {id, text}: CellContextValue['cell'],
  options: MarkdownOptions,
): void {
  if (href.startsWith('#') && options.onJump) {
    const cells = markdownCells(id, text, currentFolds());
    const target = cells[anchorIndex(cells, href)];
    if (target) return options.onJump(target.key);
  }
  const url = absoluteUrl(href, options);
  if (url) options.onLink(url.href);
}

function Blocks({cell: {id, text, from, to}, options}: Props): ReactNode {
  const {mode, webUrl, repository, pageUrl, newestNumber} = options;
  const toggled = useFoldsOf(id);
  const views = useMemo(
    () =>
      renderLayout(
        layoutCell(
          {text, from, to},
          {mode, webUrl, repository, pageUrl, newestNumber},
          toggled,
        ),
      ),
    [text, from, to, mode, webUrl, repository, pageUrl, newestNumber, toggled],
  );
  const context = useMemo(
    (): CellContextValue => ({
      cell: {id, text},
      options,
      openHref: href => openHref(href, {id, text}, options),
    }),
    [id, text, options],
  );
  return <CellContext value={context}>{views}</CellContext>;
}

/** Draws one cell, or its plain text if that fails. */
export const MarkdownCell = memo(function MarkdownCell({
  cell,
  options,
}: Props): ReactElement {
  return (
    // The key keeps a recycled row from inheriting another cell's state.
    <ErrorBoundary
      key={cell.key}
      resetKeys={[cell.text]}
      fallbackRender={() => (
        <Text selectable>{cell.text.slice(cell.from, cell.to)}</Text>
      )}>
      <Blocks cell={cell} options={options} />
    </ErrorBoundary>
  );
});
