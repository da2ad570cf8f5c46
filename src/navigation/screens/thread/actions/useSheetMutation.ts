import {useEffect, useRef, useState} from 'react';

import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import type {Write} from 'src/redux/manage/threadMutation';
import {useAccountDispatch} from 'src/redux/store/hooks';

type SheetWrite = {
  /** Resolves to true if the write was made. */
  run(write: Write): Promise<boolean>;
  isBusy: boolean;
  error: string | null;
};

/**
 * Runs a sheet's write, one at a time. Success closes the sheet. A failure
 * keeps it open as it was, or comes as a toast if the user has closed it.
 */
export function useWrite(): SheetWrite {
  const dispatch = useAccountDispatch();
  const sheets = useSheetHost();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // A double tap arrives before the button is drawn as busy.
  const isRunning = useRef(false);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function run(write: Write): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    const failure = await dispatch(write);
    isRunning.current = false;
    setIsBusy(false);
    if (failure) (isOpen.current ? setError : toast)(failure.message);
    else if (isOpen.current) sheets.close();
    return !failure;
  }
  return {run, isBusy, error};
}
