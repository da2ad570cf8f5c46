import type {FileChange} from 'src/domain/files/fileChange';
import {findFile, nextPageToSearch} from 'src/domain/files/findFile';
import {
  type DiffPage,
  type DiffSource,
  FILES_PER_PAGE,
  diffPageKey,
} from 'src/domain/files/source';
import {fromThunk, githubApi} from 'src/redux/api/githubApi';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';
import {loadDiffPage} from 'src/redux/thread/offlineDiff';

/** A diff is loaded outwards from the page that has the file at `path`. */
export type DiffRequest = {
  source: DiffSource;
  path?: string;
  fileIndex?: number;
};

export type NumberedDiffPage = DiffPage & {number: number; key: string};

/** Null stands for the page with the requested file. */
type PageParam = number | null;

const filesApi = githubApi.injectEndpoints({
  endpoints: build => ({
    diff: build.infiniteQuery<NumberedDiffPage, DiffRequest, PageParam>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({number, pageCount}) =>
          number < pageCount ? number + 1 : null,
        getPreviousPageParam: ({number}) => (number > 1 ? number - 1 : null),
      },
      query: fromThunk(({queryArg, pageParam}, signal) =>
        pageParam
          ? loadPage(queryArg.source, pageParam)
          : loadFirstPage(queryArg, signal),
      ),
      // Patches are large.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useDiffInfiniteQuery} = filesApi;

/** A page that some screen already has, such as the Files tab. */
function selectPage(
  state: AccountState,
  key: string,
): NumberedDiffPage | undefined {
  return filesApi.util
    .selectCachedArgsForQuery(state, 'diff')
    .flatMap(
      arg => filesApi.endpoints.diff.select(arg)(state).data?.pages ?? [],
    )
    .find(page => page.key === key);
}

function loadPage(
  source: DiffSource,
  number: number,
): AccountThunk<Promise<NumberedDiffPage>> {
  return async (dispatch, getState) => {
    const key = diffPageKey(source, number);
    const page =
      selectPage(getState(), key) ??
      (await dispatch(loadDiffPage(source, number)));
    return {...page, number, key};
  };
}

/** The page with the file, or the first page if the diff has no such file. */
function loadFirstPage(
  {source, path, fileIndex = 0}: DiffRequest,
  signal: AbortSignal,
): AccountThunk<Promise<NumberedDiffPage>> {
  return async dispatch => {
    const lastPaths = new Map<number, string>();
    const hasFile = (files: FileChange[]): boolean =>
      path === undefined || !!findFile(files, path);
    let top: NumberedDiffPage | undefined;
    let next: number | undefined = Math.floor(fileIndex / FILES_PER_PAGE) + 1;
    while (next && !signal.aborted) {
      const page: NumberedDiffPage = await dispatch(loadPage(source, next));
      if (hasFile(page.files)) return page;
      if (next === 1) top = page;
      lastPaths.set(next, page.files.at(-1)?.path ?? '');
      next = nextPageToSearch(path!, lastPaths, page.pageCount);
    }
    return top ?? dispatch(loadPage(source, 1));
  };
}
