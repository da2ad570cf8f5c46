import {
  fetchContents,
  fetchFileText,
  fetchReadme,
} from 'src/apis/github/repository/contents';
import {fetchRepository} from 'src/apis/github/repository/repository';
import {fetchSubjects} from 'src/apis/github/repository/subjectLists';
import type {Page} from 'src/domain/page';
import type {
  CodeLocation,
  Contents,
  FileContents,
} from 'src/domain/repository/contents';
import type {
  ListedSubject,
  Repository,
  SubjectFilter,
} from 'src/domain/repository/types';
import {githubApi} from 'src/redux/api/githubApi';
import {infiniteQueryOptions} from 'src/redux/api/paging';

export const {
  endpoints: repositoryEndpoints,
  useRepositoryQuery,
  useReadmeQuery,
  useContentsQuery,
  useSubjectsInfiniteQuery,
} = githubApi.injectEndpoints({
  endpoints: build => ({
    repository: build.query<Repository, string>({
      query: repo => github => fetchRepository(github, repo),
    }),
    readme: build.query<FileContents | null, string>({
      query: repo => github => fetchReadme(github, repo),
    }),
    contents: build.query<Contents, CodeLocation>({
      query: place => github => fetchContents(github, place),
    }),
    fileText: build.query<string | null, CodeLocation>({
      query: place => github => fetchFileText(github, place),
    }),
    subjects: build.infiniteQuery<
      Page<ListedSubject>,
      SubjectFilter,
      string | null
    >({
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        github =>
          fetchSubjects(github, queryArg, pageParam),
      providesTags: ['SubjectList'],
      // A cached list of closed items would lack one that was just closed.
      keepUnusedDataFor: 0,
    }),
  }),
});
