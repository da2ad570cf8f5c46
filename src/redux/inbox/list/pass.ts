import {nanoid} from '@reduxjs/toolkit';
import {sumBy} from 'es-toolkit/math';

import {fetchHasHadAny} from 'src/apis/github/inbox/notifications';
import {toFailure} from 'src/domain/failure';
import {PAGE_SIZE} from 'src/domain/inbox/listing';
import {nextPagingStep} from 'src/domain/inbox/paging';
import {passFinished} from 'src/redux/inbox/events';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {finishSweeps} from './finishSweeps';
import {pastUseLoaded} from './inboxSlice';
import {dropVanished, loadPages} from './loadPages';
import {
  pagesLoaded,
  passFailed,
  passRequested,
  passResumed,
} from './pollingSlice';

export const requestPass =
  ({isBudgeted = false} = {}): AccountThunk =>
  (dispatch, getState) => {
    const known = getState().inbox.rows;
    const startedAt = Date.now();
    dispatch(
      passRequested({id: nanoid(), known, pages: [], startedAt, isBudgeted}),
    );
  };

/** An empty inbox reads differently for an account that never had a row. */
const loadPastUse =
  (): AccountThunk<Promise<void>> =>
  async (dispatch, getState, {github}) => {
    if (getState().inbox.hasHadAny !== null) return;
    const hasHadAny = await fetchHasHadAny(github).catch(() => null);
    if (hasHadAny !== null) dispatch(pastUseLoaded(hasHadAny));
  };

/** Goes on with the requested pass until it ends, fails or is replaced. */
export const runPass =
  (): AccountThunk<Promise<void>> => async (dispatch, getState) => {
    const id = getState().polling.pass?.id;
    const current = () => {
      const {pass} = getState().polling;
      return pass?.id === id ? pass : null;
    };
    dispatch(passResumed());
    try {
      for (let pass = current(); pass; pass = current()) {
        const step = nextPagingStep(pass.pages, PAGE_SIZE);
        if (step.kind === 'load') {
          const pages = await dispatch(loadPages(step.ranges));
          await dispatch(loadPastUse());
          if (current()) dispatch(pagesLoaded(pages));
          continue;
        }
        if (step.kind !== 'unverified')
          dispatch(dropVanished(pass, {isWhole: step.kind === 'whole'}));
        // An inbox of one page is never counted, so its page serves as the count.
        const listedCount = sumBy(pass.pages, page => page.keys.length);
        if (step.kind === 'whole')
          dispatch(finishSweeps(listedCount, pass.startedAt));
        const now = Date.now();
        const didChangeRows = getState().inbox.rows !== pass.known;
        dispatch(passFinished({outcome: step.kind, didChangeRows, now}));
      }
    } catch (error) {
      if (!current()) return;
      dispatch(passFailed({failure: toFailure(error), now: Date.now()}));
    }
  };
