import {
  fetchRecentReferences,
  searchPeople,
  searchReferences,
} from 'src/apis/github/composer/references';
import type {Reference} from 'src/domain/composer/references';
import type {Actor} from 'src/domain/subject';
import {githubApi} from 'src/redux/api/githubApi';

export const {
  useRecentReferencesQuery,
  useSearchedReferencesQuery,
  useSearchedPeopleQuery,
} = githubApi.injectEndpoints({
  endpoints: build => ({
    recentReferences: build.query<Reference[], string>({
      query: repo => github => fetchRecentReferences(github, repo),
    }),
    searchedReferences: build.query<Reference[], {repo: string; term: string}>({
      query: search => github => searchReferences(github, search),
    }),
    searchedPeople: build.query<Actor[], {repo: string; term: string}>({
      query: search => github => searchPeople(github, search),
    }),
  }),
});
