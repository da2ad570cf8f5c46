import {type ChoiceSearch, fetchChoices} from 'src/apis/github/manage/choices';
import type {Choice} from 'src/domain/manage/choices';
import type {Page} from 'src/domain/page';
import {githubApi} from 'src/redux/api/githubApi';
import {infiniteQueryOptions} from 'src/redux/api/paging';

export const {useChoicesInfiniteQuery} = githubApi.injectEndpoints({
  endpoints: build => ({
    choices: build.infiniteQuery<Page<Choice>, ChoiceSearch, string | null>({
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        github =>
          fetchChoices(github, queryArg, pageParam),
    }),
  }),
});
