import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {
  type BaseQueryApi,
  type BaseQueryFn,
  createApi,
} from '@reduxjs/toolkit/query/react';

import type {GitHubClient} from 'src/apis/github/client';
import {type Failure, mayHaveLanded, toFailure} from 'src/domain/failure';
import type {Services} from 'src/redux/store/services';

export type Request = (
  github: GitHubClient,
  api: BaseQueryApi,
) => Promise<unknown>;

const TAGS = ['Thread', 'SubjectList'] as const;
export type Tag = (typeof TAGS)[number];

const baseQuery: BaseQueryFn<Request, unknown, Failure> = async (
  request,
  api,
) => {
  try {
    return {data: await request((api.extra as Services).github, api)};
  } catch (error) {
    return {error: toFailure(error)};
  }
};

/**
 * The reads and writes of one account. A feature injects its endpoints as
 * `query: arg => github => fetchSomething(github, arg)`.
 */
export const githubApi = createApi({
  reducerPath: 'github',
  baseQuery,
  tagTypes: TAGS,
  endpoints: () => ({}),
  keepUnusedDataFor: 60,
  refetchOnMountOrArgChange: 30,
  refetchOnReconnect: true,
  // By default, one slow request would hold up every refetch after a write.
  invalidationBehavior: 'immediately',
});

/** The `query` of an endpoint that needs the store as well as the client. */
export function fromThunk<Arg, State>(
  create: (
    arg: Arg,
    signal: AbortSignal,
  ) => ThunkAction<Promise<unknown>, State, Services, UnknownAction>,
): (arg: Arg) => Request {
  return arg =>
    (_github, {dispatch, signal}) =>
      dispatch<Promise<unknown>>(create(arg, signal));
}

/**
 * A write's `invalidatesTags`. It covers every open thread, since merging a pull
 * request can close an issue. A refusal counts too, as a sign of stale data.
 */
export function tagsAfterWrite(_result: unknown, failure?: Failure): Tag[] {
  // Without an answer, a refetch would most likely fail as well.
  return failure && mayHaveLanded(failure) ? ['SubjectList'] : [...TAGS];
}
