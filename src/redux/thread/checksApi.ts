import {fetchChecks} from 'src/apis/github/thread/checks';
import type {CheckList} from 'src/domain/thread/types';
import {githubApi} from 'src/redux/api/githubApi';

export const {useChecksQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    checks: build.query<CheckList, string>({
      query: pullId => github => fetchChecks(github, pullId),
      // Checks change by the minute.
      keepUnusedDataFor: 0,
    }),
  }),
});
