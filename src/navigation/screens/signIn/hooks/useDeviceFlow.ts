import {useEffect, useRef, useState} from 'react';

import {awaitApproval, requestCode} from 'src/apis/backend/deviceFlow';
import type {DeviceReply} from 'src/domain/backendContract';
import {isUnanswered, toFailure} from 'src/domain/failure';
import {deleteRemovedRecords} from 'src/redux/accounts/deleteRemovedRecords';
import {useRuntime} from 'src/redux/store/hooks';

import {useCompleteSignIn} from './useCompleteSignIn';

const NO_ANSWER =
  'The sign-in server did not answer. Check your connection and try again, or use a token.';

type SignInProgress =
  | {step: 'idle'; error?: string}
  | {step: 'starting'}
  | {step: 'waiting'; code: DeviceReply; isBackendReachable: boolean};

type DeviceFlow = {progress: SignInProgress; start(): void; cancel(): void};

/** One device sign-in at a time. Leaving the screen ends it. */
export function useDeviceFlow(): DeviceFlow {
  const {app} = useRuntime();
  const completeSignIn = useCompleteSignIn();
  const [progress, setProgress] = useState<SignInProgress>({step: 'idle'});
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run({signal}: AbortController): Promise<void> {
    function show(next: SignInProgress): void {
      if (!signal.aborted) setProgress(next);
    }
    show({step: 'starting'});
    try {
      const code = await requestCode();
      const wait = (isBackendReachable: boolean): void =>
        show({step: 'waiting', code, isBackendReachable});
      wait(true);
      // A delete that came later could take the record that this sign-in gets.
      await deleteRemovedRecords(app);
      const grant = await awaitApproval(code, signal, wait);
      if (!signal.aborted) await completeSignIn(grant);
    } catch (thrown) {
      const failure = toFailure(thrown);
      const error = isUnanswered(failure) ? NO_ANSWER : failure.message;
      show({step: 'idle', error});
    }
  }

  return {
    progress,
    start() {
      running.current?.abort();
      running.current = new AbortController();
      void run(running.current);
    },
    cancel() {
      running.current?.abort();
      setProgress({step: 'idle'});
    },
  };
}
