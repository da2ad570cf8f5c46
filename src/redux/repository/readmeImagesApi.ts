import {
  fetchDownloadUrls,
  fetchReadmeHtml,
} from 'src/apis/github/repository/contents';
import type {CodeLocation} from 'src/domain/repository/contents';
import {githubApi} from 'src/redux/api/githubApi';

export const {endpoints: readmeImages} = githubApi.injectEndpoints({
  endpoints: build => ({
    readmeHtml: build.query<string, string>({
      query: repo => github => fetchReadmeHtml(github, repo),
    }),
    downloadUrls: build.query<Record<string, string | null>, CodeLocation>({
      query: folder => github => fetchDownloadUrls(github, folder),
    }),
  }),
});
