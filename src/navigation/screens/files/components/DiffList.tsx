import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {clamp} from 'es-toolkit';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {View} from 'react-native';

import {Spinner} from 'src/components/indicators/Spinner';
import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';
import type {ComposerTarget} from 'src/domain/composer/target';
import {findFile} from 'src/domain/files/findFile';
import {type DiffRow, type FileHeaderRow, fileKey} from 'src/domain/files/rows';
import {type ThreadPosition, nextThread} from 'src/domain/files/threads';
import type {SubjectRef} from 'src/domain/subject';
import {type ScrollTarget, indexOf} from 'src/hooks/scrollHold/scrollTarget';
import {useScrollHold} from 'src/hooks/scrollHold/useScrollHold';
import {useIsScreenReaderOn} from 'src/hooks/useIsScreenReaderOn';
import type {Cell} from 'src/markdown/cells';
import {RowContext} from 'src/navigation/conversation/rows/RowContext';

import type {DiffPages} from '../hooks/useDiffPages';
import type {ViewedFiles} from '../hooks/useViewedFiles';
import {DiffBar} from './DiffBar';
import {DiffRowView} from './DiffRowView';
import {FILE_HEADER_HEIGHT} from './FileHeader';

/** A file, or a review thread in it. With neither, the top of the diff. */
export type DiffPosition = {path?: string; threadId?: string};

type Props = {
  repo: string;
  /** The pull request whose threads are among the rows. */
  subject?: SubjectRef;
  pages: DiffPages;
  rows: DiffRow<Cell>[];
  /** The list goes here whenever this is a new object. */
  place: DiffPosition;
  threads: ThreadPosition[];
  /** Where the Review button leads. */
  review: ComposerTarget | null;
  setOpen(key: string, isOpen: boolean): void;
  setViewed: ViewedFiles['setViewed'];
  onGo(place: DiffPosition): void;
  /** Gives the position in the whole diff of the file at the top, from 0. */
  onFileChange(index: number): void;
};

const LINE_HEIGHT = 22;
/** How many of the lines above a thread stay in view. */
const LINES_ABOVE = {min: 5, max: 14};
/** Another page is loaded this many rows before it is needed. */
const ROWS_AHEAD = 80;

const keyOf = ({key}: DiffRow<Cell>): string => key;
const kindOf = (row: DiffRow<Cell>): string =>
  row.kind === 'thread' ? `thread ${row.row?.kind}` : row.kind;

/** Leaves room above a thread for the lines that it is on. */
function threadInset(first: DiffRow<Cell>): number {
  const head = first.kind === 'thread' ? first.row : null;
  const {line, start} = head?.kind === 'threadHead' ? head.thread : {};
  const count = line && start ? line - start.line + 1 : 1;
  const lines = clamp(count, LINES_ABOVE.min, LINES_ABOVE.max);
  return FILE_HEADER_HEIGHT + lines * LINE_HEIGHT;
}

/** The first row of which more than a rounding error shows. */
function topIndex(list: FlashListRef<DiffRow<Cell>>): number {
  const {startIndex} = list.computeVisibleIndices();
  const nextTop = list.getLayout(startIndex + 1)?.y ?? Infinity;
  return startIndex + Number(nextTop - list.getAbsoluteLastScrollOffset() < 2);
}

export function DiffList(props: Props): ReactElement {
  const {repo, subject, pages, rows, place, threads, review} = props;
  const {setOpen, setViewed, onGo, onFileChange} = props;
  const list = useRef<FlashListRef<DiffRow<Cell>>>(null);
  const isScreenReaderOn = useIsScreenReaderOn();
  const headers = useMemo(
    () => [...rows.keys()].filter(index => rows[index]!.kind === 'file'),
    [rows],
  );

  const target = useMemo((): ScrollTarget => {
    const {path, threadId: key} = place;
    const first = key && rows[indexOf(rows, {key})];
    if (first) return {key, inset: threadInset(first)};
    const file = path && findFile(pages.files, path);
    // An offset that was rounded down would leave the previous header stuck.
    return file ? {key: fileKey(file.path), inset: -0.5} : 'top';
  }, [place, rows, pages.files]);
  const {hold, heldKey, frameProps, listProps} = useScrollHold(
    list,
    rows,
    target,
    track,
  );
  useEffect(() => hold('landing'), [hold, place]);

  function track(): void {
    if (!list.current?.getLayout(0)) return;
    // The list's own idea of what is visible lags behind a hold.
    const key = heldKey();
    const top = key ? indexOf(rows, {key}) : topIndex(list.current);
    const {endIndex} = list.current.computeVisibleIndices();
    const file = headers.findLastIndex(index => index <= top);
    onFileChange(pages.skipped + Math.max(file, 0));
    if (rows.length - endIndex < ROWS_AHEAD && pages.hasNext) pages.loadNext();
    else if (top < ROWS_AHEAD) pages.loadPrevious();
  }

  function goToNextThread(): void {
    if (!list.current) return;
    const {startIndex, endIndex} = list.current.computeVisibleIndices();
    const last = indexOf(rows, {key: place.threadId ?? ''});
    const isAtLast =
      last >= 0 &&
      (heldKey() === place.threadId ||
        (last >= startIndex && last <= endIndex));
    const from = isAtLast ? last : topIndex(list.current) - 1;
    const next = nextThread(threads, rows, from);
    if (next) onGo({...next});
  }

  const setFolded = useCallback(
    ({key, file}: FileHeaderRow, isFolded: boolean) => {
      const shown = list.current;
      const isStuck =
        shown && indexOf(shown.props.data ?? [], {key}) <= topIndex(shown);
      // The rows on screen are about to go, so the header takes their place.
      if (isStuck) onGo({path: file.path});
      setOpen(key, !isFolded);
    },
    [onGo, setOpen],
  );
  const renderRow = useMemo(() => {
    const fold = (row: FileHeaderRow): void => setFolded(row, !row.isFolded);
    async function tick(row: FileHeaderRow): Promise<void> {
      const isViewed = !row.isViewed;
      setFolded(row, isViewed);
      const isSaved = await setViewed?.({path: row.file.path, isViewed});
      if (!isSaved) setOpen(row.key, !row.isFolded);
    }
    return function renderRow({item}: {item: DiffRow<Cell>}) {
      return (
        <DiffRowView
          row={item}
          onFold={fold}
          onTick={setViewed ? tick : undefined}
        />
      );
    };
  }, [setFolded, setOpen, setViewed]);

  const rowContext = useMemo(() => {
    const jumpTo = (key: string): void =>
      hold({key, inset: FILE_HEADER_HEIGHT});
    return subject ? {subject, repo, setOpen, jumpTo} : null;
  }, [subject, repo, setOpen, hold]);

  return (
    <RowContext value={rowContext}>
      <View testID="diff" {...frameProps}>
        <FlashList
          ref={list}
          tabIndex={0}
          {...STILL_ON_TAP}
          {...listProps}
          data={rows}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderRow}
          // A sticky header is a second copy, which a screen reader would read too.
          stickyHeaderIndices={isScreenReaderOn ? undefined : headers}
          ListFooterComponent={pages.hasNext && !pages.isError ? Spinner : null}
        />
      </View>
      <DiffBar
        threadCount={threads.length}
        review={review}
        onNextThread={goToNextThread}
      />
    </RowContext>
  );
}
