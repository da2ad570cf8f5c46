import {unwatchRepository} from 'src/apis/github/inbox/notifications';
import {githubApi} from 'src/redux/api/githubApi';

export const {unwatch} = githubApi.injectEndpoints({
  endpoints: build => ({
    unwatch: build.mutation<null, string>({
      query: repo => github => unwatchRepository(github, repo).then(() => null),
    }),
  }),
}).endpoints;
