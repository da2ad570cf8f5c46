import {fetchChecks} from 'src/apis/github/thread/checks';
import type {Check} from 'src/domain/thread/types';
import {githubApi} from 'src/redux/githubApi';

export const {useChecksQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    checks: build.query<Check[], string>({
      query: pullId => github => fetchChecks(github, pullId),
      // Checks change by the minute.
      keepUnusedDataFor: 0,
    }),
  }),
});
