import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {FailureState} from 'src/components/indicators/FailureState';
import {toFailure} from 'src/domain/failure';

function Crashed({error, resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <FailureState failure={toFailure(error)} onRetry={resetErrorBoundary} />
  );
}

/** Keeps a fault in one screen or sheet from taking down the app. */
export function CrashGuard({children}: {children: ReactNode}): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
