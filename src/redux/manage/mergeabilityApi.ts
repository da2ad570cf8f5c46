import {fetchMergeability} from 'src/apis/github/manage/merge';
import type {Mergeability} from 'src/domain/manage/merging';
import type {PullRef} from 'src/domain/subject';
import {githubApi} from 'src/redux/api/githubApi';

export const {useMergeabilityQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    mergeability: build.query<Mergeability, PullRef>({
      query: ref => github => fetchMergeability(github, ref),
      // A refused merge invalidates it, so the sheet learns why.
      providesTags: ['Thread'],
      // Any push, review or check can change it.
      keepUnusedDataFor: 0,
    }),
  }),
});
