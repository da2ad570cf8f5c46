import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';

import type {GitHubClient} from 'src/apis/github/client';
import {type Failure, toFailure} from 'src/domain/failure';
import type {Services} from 'src/redux/store/services';

type Request = (github: GitHubClient, services: Services) => Promise<unknown>;

const baseQuery: BaseQueryFn<Request, unknown, Failure> = async (
  request,
  {extra},
) => {
  const services = extra as Services;
  try {
    return {data: await request(services.github, services)};
  } catch (error) {
    return {error: toFailure(error)};
  }
};

/**
 * The screen caches of one account. A feature injects its endpoints as
 * `query: arg => github => fetchSomething(github, arg)`.
 */
export const githubApi = createApi({
  reducerPath: 'github',
  baseQuery,
  endpoints: () => ({}),
  keepUnusedDataFor: 60,
  refetchOnMountOrArgChange: 30,
  refetchOnReconnect: true,
});
