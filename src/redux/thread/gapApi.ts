import {fetchTimelinePage} from 'src/apis/github/thread/timeline';
import type {SubjectRef} from 'src/domain/subject';
import type {GapEnd} from 'src/domain/thread/timeline';
import {fromThunk, githubApi} from 'src/redux/api/githubApi';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {editThread} from './editing';
import {selectThread} from './threadApi';

type GapRequest = {
  subject: SubjectRef;
  end: GapEnd;
  /** Called just before the page's items join the thread. */
  onBeforeFill?(end: GapEnd): void;
};

function fillGap({
  subject,
  end,
  onBeforeFill,
}: GapRequest): AccountThunk<Promise<null>> {
  return async (dispatch, getState, {github}) => {
    const thread = selectThread(getState(), subject);
    const gap = thread?.timeline.gap;
    if (!gap) return null;
    const page = await fetchTimelinePage(
      github,
      {id: thread.id, gap, end},
      {
        onMissing: missing =>
          dispatch(editThread(subject, {type: 'noteMissing', missing})),
      },
    );
    onBeforeFill?.(end);
    dispatch(editThread(subject, {type: 'fillGap', page}));
    return null;
  };
}

/** A mutation, because the page goes into its thread and has no cache entry. */
export const {loadGap} = githubApi.injectEndpoints({
  endpoints: build => ({
    loadGap: build.mutation<null, GapRequest>({query: fromThunk(fillGap)}),
  }),
}).endpoints;
