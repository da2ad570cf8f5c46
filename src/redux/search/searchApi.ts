import {searchRepositories} from 'src/apis/github/search/repositories';
import type {Page} from 'src/domain/page';
import type {FoundRepository} from 'src/domain/search';
import {githubApi} from 'src/redux/api/githubApi';
import {infiniteQueryOptions} from 'src/redux/api/paging';

export const {useRepositorySearchInfiniteQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    repositorySearch: build.infiniteQuery<
      Page<FoundRepository>,
      string,
      string | null
    >({
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        github =>
          searchRepositories(github, queryArg, pageParam),
    }),
  }),
});
