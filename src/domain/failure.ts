import {format} from 'date-fns/format';

export type FailureKind =
  /** No connection, or something other than the host answered. */
  | 'unreachable'
  | 'timeout'
  /** The reply was cut off, or was not what the call returns. */
  | 'garbled'
  | 'rateLimit'
  | 'signedOut'
  | 'forbidden'
  | 'notFound'
  /** The host refused the request and said why. */
  | 'rejected'
  | 'server'
  | 'unexpected';

/** A failed call, as plain data with a message fit to show. */
export type Failure = {
  kind: FailureKind;
  message: string;
  status?: number;
  /** For a rate limit: when to try again, by the phone's clock. */
  retryAt?: number;
  /** A page on the host where the user can put it right. */
  helpUrl?: string;
};

export class RequestError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

export const FAILURES = {
  unreachable: {
    kind: 'unreachable',
    message: 'Could not connect. You may be offline.',
  },
  intercepted: {
    kind: 'unreachable',
    message: 'The network answered with its own page. It may need a login.',
  },
  timeout: {kind: 'timeout', message: 'The request timed out.'},
  garbled: {kind: 'garbled', message: 'The reply was cut off or unreadable.'},
  signedOut: {kind: 'signedOut', message: 'Signed out. Sign in again.'},
  notFound: {kind: 'notFound', message: 'Not found or no access'},
} as const satisfies Record<string, Failure>;

export function rateLimited(retryAt: number): Failure {
  // Rounded up, so that the minute shown is never too early.
  const minute = Math.ceil(retryAt / 60_000) * 60_000;
  const message = `Rate limited, retry at ${format(minute, 'HH:mm')}`;
  return {kind: 'rateLimit', message, retryAt};
}

/** Accepts what a call threw, and what RTK Query reports as `error`. */
export function toFailure(error: unknown): Failure {
  if (error instanceof RequestError) return error.failure;
  const known = Object(error) as Partial<Failure>;
  if (known.kind && known.message) return known as Failure;
  const cause = known.message ? `: ${known.message}` : '.';
  return {kind: 'unexpected', message: `Something went wrong${cause}`};
}

/** True when no clear answer came, so a write may or may not have been made. */
export function isUnanswered({kind}: Failure): boolean {
  return kind === 'unreachable' || kind === 'timeout' || kind === 'garbled';
}

/** True when a failed write may have been made, so it must not be resent blindly. */
export function mayHaveLanded(failure: Failure): boolean {
  const {kind} = failure;
  return isUnanswered(failure) || kind === 'server' || kind === 'unexpected';
}

/**
 * True when GitHub gave up on a query, and may manage a smaller one. It says so
 * with a 502 or a 504, or with a GraphQL error, which has no status.
 */
export function isTooHeavy({kind, status}: Failure): boolean {
  return kind === 'server' && [502, 504, undefined].includes(status);
}
