import PQueue from 'p-queue';

import type {GitHubClient} from 'src/apis/github/client';
import {fetchViewedFiles, sendViewed} from 'src/apis/github/viewedFiles';
import {RequestError, mayHaveLanded, toFailure} from 'src/domain/failure';
import type {ViewedFile} from 'src/domain/files/fileChange';
import {fromThunk, githubApi} from 'src/redux/api/githubApi';
import {OFFLINE} from 'src/redux/manage/threadMutation';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {type ViewedPull, ticksKey, viewedSlice} from './viewedSlice';

const {ticksConfirmed, tickTapped, tickSettled} = viewedSlice.actions;

const queues = new WeakMap<GitHubClient, PQueue>();

/** One call at a time, so that the last tap wins and no read undoes a later tap. */
function inTurn<T>(github: GitHubClient, task: () => Promise<T>): Promise<T> {
  const queue = queues.get(github) ?? new PQueue({concurrency: 1});
  queues.set(github, queue);
  return queue.add(task, {throwOnTimeout: true});
}

/** Resolves to the cursor of the next page. */
function readPage(
  pull: ViewedPull,
  after: string | null,
): AccountThunk<Promise<string | null>> {
  return async (dispatch, _getState, {github}) => {
    const {items, next} = await fetchViewedFiles(github, pull.id, after);
    dispatch(ticksConfirmed({pull, files: items}));
    return next;
  };
}

function readTicks(
  pull: ViewedPull,
  signal: AbortSignal,
): AccountThunk<Promise<null>> {
  return async (dispatch, _getState, {github}) => {
    let after: string | null = null;
    do {
      after = await inTurn(github, () => dispatch(readPage(pull, after)));
    } while (after && !signal.aborted);
    return null;
  };
}

type Tick = {pull: ViewedPull; file: ViewedFile};

function sendTick({pull, file}: Tick): AccountThunk<Promise<void>> {
  return async (dispatch, getState, {github}) => {
    try {
      await sendViewed(github, pull.id, file);
      dispatch(ticksConfirmed({pull, files: [file]}));
    } catch (error) {
      if (!mayHaveLanded(toFailure(error))) throw error;
      let after: string | null = null;
      do after = await dispatch(readPage(pull, after));
      while (after);
      const {confirmed} = getState().viewed[ticksKey(pull)]!;
      if (confirmed.includes(file.path) !== file.isViewed) throw error;
    } finally {
      dispatch(tickSettled(pull));
    }
  };
}

function tapTick(tick: Tick): AccountThunk<Promise<null>> {
  return async (dispatch, _getState, {github, app}) => {
    if (!app.getState().device.isOnline) throw new RequestError(OFFLINE);
    dispatch(tickTapped(tick));
    await inTurn(github, () => dispatch(sendTick(tick)));
    return null;
  };
}

/** The ticks themselves are in `viewedSlice`, where they show page by page. */
export const {viewedFiles, setFileViewed} = githubApi.injectEndpoints({
  endpoints: build => ({
    viewedFiles: build.query<null, ViewedPull>({
      query: fromThunk(readTicks),
      keepUnusedDataFor: 0,
    }),
    setFileViewed: build.mutation<null, Tick>({query: fromThunk(tapTick)}),
  }),
}).endpoints;
