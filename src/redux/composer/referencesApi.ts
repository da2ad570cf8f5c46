import {
  fetchRecentReferences,
  searchReferences,
} from 'src/apis/github/composer/references';
import type {Reference} from 'src/domain/composer/references';
import {githubApi} from 'src/redux/githubApi';

export const {useRecentReferencesQuery, useSearchedReferencesQuery} =
  githubApi.injectEndpoints({
    endpoints: build => ({
      recentReferences: build.query<Reference[], string>({
        query: repo => github => fetchRecentReferences(github, repo),
      }),
      searchedReferences: build.query<
        Reference[],
        {repo: string; term: string}
      >({
        query: search => github => searchReferences(github, search),
      }),
    }),
  });
