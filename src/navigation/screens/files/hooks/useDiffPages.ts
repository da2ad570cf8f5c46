import {uniqBy} from 'es-toolkit/array';
import {useMemo} from 'react';

import type {FileChange} from 'src/domain/files/fileChange';
import {FILES_PER_PAGE} from 'src/domain/files/source';
import {
  type DiffRequest,
  type NumberedDiffPage,
  useDiffInfiniteQuery,
} from 'src/redux/files/filesApi';

export type DiffPages = {
  /** The first page that is loaded; undefined until there is one. */
  firstPage: NumberedDiffPage | undefined;
  files: FileChange[];
  /** How many files come before those that are loaded. */
  skipped: number;
  hasPrevious: boolean;
  hasNext: boolean;
  isFetching: boolean;
  isError: boolean;
  error: unknown;
  loadPrevious(): void;
  loadNext(): void;
  /** Repeats the request that failed. */
  refetch(): unknown;
};

/** The run of a diff's pages that has been loaded, which can grow at both ends. */
export function useDiffPages(request: DiffRequest): DiffPages {
  const query = useDiffInfiniteQuery(request);
  const {currentData, isFetching, isError, error} = query;
  const {fetchPreviousPage, fetchNextPage} = query;
  const pages = currentData?.pages;
  const files = useMemo(
    // A push between two pages can put a file on both.
    () => uniqBy(pages?.flatMap(page => page.files) ?? [], ({path}) => path),
    [pages],
  );
  const firstPage = pages?.[0];
  const hasPrevious = !!pages && query.hasPreviousPage;
  const hasNext = !!pages && query.hasNextPage;
  const isIdle = !isFetching && !isError;
  function refetch(): unknown {
    if (query.isFetchNextPageError) return fetchNextPage();
    if (query.isFetchPreviousPageError) return fetchPreviousPage();
    return query.refetch();
  }
  return {
    firstPage,
    files,
    skipped: ((firstPage?.number ?? 1) - 1) * FILES_PER_PAGE,
    hasPrevious,
    hasNext,
    isFetching,
    isError: isError && !isFetching,
    error,
    loadPrevious: () => void (hasPrevious && isIdle && fetchPreviousPage()),
    loadNext: () => void (hasNext && isIdle && fetchNextPage()),
    refetch,
  };
}
