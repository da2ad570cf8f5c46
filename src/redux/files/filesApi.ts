import {fetchPullFiles} from 'src/apis/github/pullFiles';
import type {FileChange} from 'src/domain/files/fileChange';
import type {Page} from 'src/domain/page';
import type {PullRef} from 'src/domain/subject';
import {githubApi} from 'src/redux/api/githubApi';
import {infiniteQueryOptions} from 'src/redux/api/paging';

/** `headOid` makes a new push a new list. */
type Pull = PullRef & {headOid: string};

export const {usePullFilesInfiniteQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    pullFiles: build.infiniteQuery<Page<FileChange>, Pull, string | null>({
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        github =>
          fetchPullFiles(github, queryArg, pageParam),
      // Patches are large.
      keepUnusedDataFor: 0,
    }),
  }),
});
