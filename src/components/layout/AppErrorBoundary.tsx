import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {FailureState} from 'src/components/indicators/FailureState';
import {toFailure} from 'src/domain/failure';

function ErrorFallback({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <FailureState failure={toFailure(error)} onRetry={resetErrorBoundary} />
  );
}

/** Keeps an error in one screen or sheet from crashing the whole app. */
export function AppErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>
  );
}
