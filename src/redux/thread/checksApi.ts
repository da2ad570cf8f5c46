import {fetchCheckFailure} from 'src/apis/github/thread/checkFailure';
import {fetchChecks} from 'src/apis/github/thread/checks';
import type {SubjectRef} from 'src/domain/subject';
import {type CheckFailure, summarizeChecks} from 'src/domain/thread/checks';
import type {CheckList} from 'src/domain/thread/types';
import {githubApi} from 'src/redux/api/githubApi';

import {editThread} from './editing';

export type ChecksRequest = {subject: SubjectRef; pullId: string};

export const {useChecksQuery, useCheckFailureQuery} = githubApi.injectEndpoints(
  {
    endpoints: build => ({
      checks: build.query<CheckList, ChecksRequest>({
        query:
          ({subject, pullId}) =>
          async (github, {dispatch}) => {
            const list = await fetchChecks(github, pullId);
            // The list is newer than the thread's header, which must agree with it.
            if (list.isPartial)
              dispatch(githubApi.util.invalidateTags(['Thread']));
            else {
              const checks = summarizeChecks(list.checks);
              dispatch(editThread(subject, {type: 'setChecks', checks}));
            }
            return list;
          },
        // Checks change by the minute.
        keepUnusedDataFor: 0,
      }),
      checkFailure: build.query<CheckFailure, string>({
        query: runId => github => fetchCheckFailure(github, runId),
      }),
    }),
  },
);
