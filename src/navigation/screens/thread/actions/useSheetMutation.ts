import {useEffect, useRef} from 'react';

import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import {toFailure} from 'src/domain/failure';

/** What RTK Query's `useMutation` returns. */
type Mutation<Arg> = readonly [
  trigger: (arg: Arg) => Promise<{error?: unknown}>,
  state: {isLoading: boolean; error?: unknown; originalArgs?: NoInfer<Arg>},
];

type SheetMutation<Arg> = {
  /** Resolves to true if the write was made. */
  run(arg: Arg): Promise<boolean>;
  isBusy: boolean;
  error: string | null;
  /** What `run` was last called with. */
  lastArg?: Arg;
};

/**
 * Runs a sheet's mutation, one at a time. Success closes the sheet. A failure
 * keeps it open as it was, or comes as a toast if the user has closed it.
 */
export function useSheetMutation<Arg>([
  trigger,
  state,
]: Mutation<Arg>): SheetMutation<Arg> {
  const sheets = useSheetHost();
  const toast = useToast();
  // A double tap arrives before the button is drawn as busy.
  const isRunning = useRef(false);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function run(arg: Arg): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    const {error} = await trigger(arg);
    isRunning.current = false;
    if (error && !isOpen.current) toast(toFailure(error).message);
    if (!error && isOpen.current) sheets.close();
    return !error;
  }
  return {
    run,
    isBusy: state.isLoading,
    error: state.error ? toFailure(state.error).message : null,
    lastArg: state.originalArgs,
  };
}
