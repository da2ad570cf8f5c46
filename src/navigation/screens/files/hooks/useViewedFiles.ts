import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import {useToast} from 'src/contexts/ToastHost';
import {toFailure} from 'src/domain/failure';
import {type ViewedFile, fileName} from 'src/domain/files/fileChange';
import type {PullThread} from 'src/domain/thread/types';
import type {QueryStatus} from 'src/navigation/components/QueryState';
import {setFileViewed, viewedFiles} from 'src/redux/files/viewedApi';
import {ticksKey, viewedPaths} from 'src/redux/files/viewedSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';

export type ViewedFiles = {
  paths: ReadonlySet<string>;
  query: QueryStatus;
  /** Null where files cannot be ticked. Resolves to false if the tick failed. */
  setViewed: ((file: ViewedFile) => Promise<boolean>) | null;
};

export function useViewedFiles(thread: PullThread | null): ViewedFiles {
  const dispatch = useAccountDispatch();
  const toast = useToast();
  const [id, headOid] = [thread?.id, thread?.pull.headOid];
  const pull = useMemo(
    () => (id && headOid ? {id, headOid} : null),
    [id, headOid],
  );
  const query = viewedFiles.useQuery(pull ?? skipToken);
  const ticks = useAccountSelector(state =>
    pull ? state.viewed[ticksKey(pull)] : undefined,
  );
  const paths = useMemo(() => viewedPaths(ticks), [ticks]);
  const setViewed = useMemo(
    () =>
      pull &&
      (async (file: ViewedFile) => {
        const {error} = await dispatch(
          setFileViewed.initiate({pull, file}, {track: false}),
        );
        if (error) {
          const {message} = toFailure(error);
          toast(`The tick on ${fileName(file.path)} was not saved. ${message}`);
        }
        return !error;
      }),
    [dispatch, toast, pull],
  );
  return {paths, query, setViewed};
}
