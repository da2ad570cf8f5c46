import {fetchReviewStatus} from 'src/apis/github/composer/reviews';
import type {ReviewStatus} from 'src/domain/composer/review';
import {githubApi} from 'src/redux/api/githubApi';
import type {AccountState} from 'src/redux/store/accountStore';

const reviewStatusApi = githubApi.injectEndpoints({
  endpoints: build => ({
    reviewStatus: build.query<ReviewStatus, string>({
      query: pullId => github => fetchReviewStatus(github, pullId),
      // A refused send invalidates it, so the composer shows what changed.
      providesTags: ['Thread'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useReviewStatusQuery} = reviewStatusApi;

/** What the open composer shows. */
export function selectReviewStatus(
  state: AccountState,
  pullId: string,
): ReviewStatus | undefined {
  return reviewStatusApi.endpoints.reviewStatus.select(pullId)(state).data;
}
