import {
  fetchDownloadUrls,
  fetchFileHtml,
} from 'src/apis/github/repository/contents';
import type {CodeLocation} from 'src/domain/repository/contents';
import {githubApi} from 'src/redux/api/githubApi';

export const {endpoints: readmeImages} = githubApi.injectEndpoints({
  endpoints: build => ({
    fileHtml: build.query<string, CodeLocation>({
      query: file => github => fetchFileHtml(github, file),
    }),
    downloadUrls: build.query<Record<string, string | null>, CodeLocation>({
      query: folder => github => fetchDownloadUrls(github, folder),
    }),
  }),
});
