import {isEqual} from 'es-toolkit/predicate';

import {fetchTimelinePage} from 'src/apis/github/thread/timeline';
import type {SubjectRef} from 'src/domain/subject';
import {entriesOf} from 'src/domain/thread/entries';
import type {GapEnd} from 'src/domain/thread/timeline';
import type {Thread} from 'src/domain/thread/types';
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

/** Leaves out the gap, and whatever is not drawn, such as a reply's empty review. */
function countShown(thread: Thread): number {
  return entriesOf(thread, {lastReadAt: null, viewer: ''}).filter(
    ({kind}) => kind !== 'gap',
  ).length;
}

/** Fetches pages until one shows something, or the gap has closed. */
function fillGap({
  subject,
  end,
  onBeforeFill,
}: GapRequest): AccountThunk<Promise<null>> {
  return async (dispatch, getState, {github}) => {
    let thread = selectThread(getState(), subject);
    const shownBefore = thread && countShown(thread);
    while (thread?.timeline.gap && countShown(thread) === shownBefore) {
      const {gap} = thread.timeline;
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
      thread = selectThread(getState(), subject);
      if (isEqual(thread?.timeline.gap, gap)) break;
    }
    return null;
  };
}

/** A mutation, because the page goes into its thread and has no cache entry. */
export const {loadGap} = githubApi.injectEndpoints({
  endpoints: build => ({
    loadGap: build.mutation<null, GapRequest>({query: fromThunk(fillGap)}),
  }),
}).endpoints;
