import {fetchMergeability} from 'src/apis/github/manage/merge';
import type {Mergeability} from 'src/domain/manage/merging';
import type {SubjectRef} from 'src/domain/subject';
import {githubApi} from 'src/redux/api/githubApi';

export const {useMergeabilityQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    mergeability: build.query<Mergeability, SubjectRef>({
      query: ref => github => fetchMergeability(github, ref),
      // Any push, review or check can change it.
      keepUnusedDataFor: 0,
    }),
  }),
});
