import type {Reply} from 'src/apis/http';
import {FAILURES, type Failure, rateLimited} from 'src/domain/failure';

export type GraphqlError = {
  type?: string;
  message?: string;
  path?: (string | number)[];
};

type ErrorBody = {
  message?: string;
  errors?: (string | (GraphqlError & {field?: string; code?: string}))[];
};

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const RATE_WORDS = /rate.limit|abuse detection/i;

/** The host's own words, with the details that a 422 keeps in `errors`. */
function hostMessage(body: unknown): string {
  const {message, errors} = Object(body) as ErrorBody;
  const details = (Array.isArray(errors) ? errors : []).map(error =>
    typeof error === 'string'
      ? error
      : (error?.message ??
        `${error?.field ?? ''} ${error?.code ?? ''}`.replace(/_/g, ' ').trim()),
  );
  return [message, details.join('; ')].filter(Boolean).join(': ');
}

export function hostTime({headers}: Reply): number | null {
  return Date.parse(headers.date ?? '') || null;
}

export function isBudgetSpent({headers}: Reply): boolean {
  return headers['x-ratelimit-remaining'] === '0';
}

/** When the hourly budget refills, by the phone's clock. */
export function budgetResetAt(reply: Reply): number {
  const reset = Number(reply.headers['x-ratelimit-reset']) * 1000;
  const wait = reset - (hostTime(reply) ?? Date.now());
  // Outside these bounds, the phone's clock is wrong.
  return Date.now() + (wait > 0 ? Math.min(wait, HOUR) : MINUTE);
}

function retryTime(reply: Reply): number {
  const seconds = Number(reply.headers['retry-after']);
  if (seconds > 0) return Date.now() + seconds * 1000;
  return isBudgetSpent(reply) ? budgetResetAt(reply) : Date.now() + MINUTE;
}

export function rateLimitIn(reply: Reply): Failure | null {
  const {status, headers, body} = reply;
  const {errors, data} = Object(body) as ErrorBody & {data?: unknown};
  const isRefusal =
    status === 403 &&
    (headers['retry-after'] ||
      isBudgetSpent(reply) ||
      RATE_WORDS.test(hostMessage(body)));
  // GraphQL reports its limits with status 200.
  const isGraphqlLimit =
    status === 200 &&
    Array.isArray(errors) &&
    ((isBudgetSpent(reply) && !data) ||
      errors.some(error => {
        const {type, message} = Object(error) as GraphqlError;
        return RATE_WORDS.test(type ?? message ?? '');
      }));
  return status === 429 || isRefusal || isGraphqlLimit
    ? rateLimited(retryTime(reply))
    : null;
}

function forbidden(reason: string, ssoHeader?: string): Failure {
  const kind = 'forbidden';
  if (ssoHeader?.startsWith('required') || /SAML/.test(reason)) {
    return {
      kind,
      message:
        'This organisation requires single sign-on (SSO). Authorise your token for it on GitHub.',
      helpUrl: ssoHeader?.match(/url=(\S+)/)?.[1],
    };
  }
  if (/OAuth App access restrictions/i.test(reason)) {
    return {
      kind,
      message:
        'This organisation has blocked this app. Ask an owner to approve it, or sign in with a token.',
    };
  }
  return {kind, message: `No permission${reason ? `: ${reason}` : '.'}`};
}

/** Explains a reply whose status is not a success and not a rate limit. */
export function statusFailure({status, headers, body}: Reply): Failure {
  const reason = hostMessage(body);
  if (status === 401) return {...FAILURES.signedOut, status};
  if (status === 403)
    return {...forbidden(reason, headers['x-github-sso']), status};
  if (status === 404) return {...FAILURES.notFound, status};
  if (status >= 500) {
    const message = `GitHub is having trouble (error ${status}). Try again.`;
    return {kind: 'server', message, status};
  }
  const message = reason || `GitHub refused the request (error ${status}).`;
  return {kind: 'rejected', message, status};
}

/** Explains why GraphQL left out what was asked for. */
export function graphqlFailure(errors: GraphqlError[]): Failure {
  const [first] = errors;
  if (!first || first.type === 'NOT_FOUND') return FAILURES.notFound;
  const reason = first.message ?? '';
  if (first.type === 'FORBIDDEN' || first.type === 'INSUFFICIENT_SCOPES') {
    return forbidden(reason);
  }
  // An error with no type is the host's own fault, such as a query it gave up.
  const gaveUp = !first.type || first.type === 'RESOURCE_LIMITS_EXCEEDED';
  const kind = gaveUp ? 'server' : 'rejected';
  return {kind, message: reason || 'GitHub refused the request.'};
}
