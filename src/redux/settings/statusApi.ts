import {type ApiStatus, fetchApiStatus} from 'src/apis/status';
import {githubApi} from 'src/redux/api/githubApi';

export const {useApiStatusQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    apiStatus: build.query<ApiStatus, void>({
      query: () => github => fetchApiStatus(github.host.statusUrl),
    }),
  }),
});
