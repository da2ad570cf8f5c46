import {STATUS_CODES} from 'node:http';

import {restError} from '../apiError';
import type {HostContext} from '../call';
import {type Budget, HOURLY_LIMIT} from '../world/state';
import type {Fault} from './faults';

const MESSAGES: Record<number, string> = {
  401: 'Bad credentials',
  403: 'Must have push access to repository',
  405: 'Pull Request is not mergeable',
  409: 'Head branch was modified. Review and try the merge again.',
  410: 'This issue was deleted',
  422: 'Validation Failed',
  500: 'Server Error',
  502: 'Server Error',
  504: "We couldn't respond to your request in time. Sorry about that. Please try resubmitting your request and contact us if the problem persists.",
};
const SECONDARY_LIMIT_MESSAGE =
  'You have exceeded a secondary rate limit. Please wait a few minutes before you try again.';
export const SSO_MESSAGE =
  'Resource protected by organization SAML enforcement. You must grant your OAuth token access to this organization.';
const BLOCKED_APP_MESSAGE =
  'Although you appear to have the correct authorization credentials, the `harbor` organization has enabled OAuth App access restrictions, meaning that data access to third-parties is limited.';
const PORTAL_PAGE =
  '<!doctype html><title>Wi-Fi</title><h1>Accept the terms to get online</h1>';

export const rateHeaders = (
  {remaining, reset}: Budget,
  isGraphql: boolean,
): Record<string, string> => ({
  'X-RateLimit-Limit': String(HOURLY_LIMIT),
  'X-RateLimit-Remaining': String(remaining),
  'X-RateLimit-Used': String(HOURLY_LIMIT - remaining),
  'X-RateLimit-Reset': String(reset),
  'X-RateLimit-Resource': isGraphql ? 'graphql' : 'core',
});

/** The hourly limit: 403 over REST, but 200 over GraphQL. */
export function primaryLimit(
  reset: number,
  isGraphql: boolean,
  status = isGraphql ? 200 : 403,
): Response {
  const message = 'API rate limit exceeded for user ID 1.';
  const headers = rateHeaders({remaining: 0, reset}, isGraphql);
  return status === 200
    ? Response.json({errors: [{type: 'RATE_LIMITED', message}]}, {headers})
    : restError(status, message, {headers});
}

type ReplyFault = Exclude<Fault, {wait: unknown} | {resourceLimit: unknown}>;

/** The reply for a fault that takes the place of the true one. */
export function replyFor(
  fault: ReplyFault,
  site: HostContext,
  isGraphql: boolean,
): Response {
  const as = (other: ReplyFault): Response => replyFor(other, site, isGraphql);
  if (fault === 429) return as({limit: 'secondary', status: 429});
  if (typeof fault === 'number') return as({status: fault});
  if (fault === 'rate-limit') return as({limit: 'primary'});
  if (fault === 'secondary-rate-limit') return as({limit: 'secondary'});
  if (fault === 'captive-portal') {
    return as({body: PORTAL_PAGE, headers: {'Content-Type': 'text/html'}});
  }
  if (typeof fault === 'string') {
    const message = fault === 'sso' ? SSO_MESSAGE : BLOCKED_APP_MESSAGE;
    if (isGraphql) return as({graphqlError: 'FORBIDDEN', message});
    const sso = `required; url=${site.webUrl}/orgs/harbor/sso`;
    const headers = fault === 'sso' ? {'X-GitHub-SSO': sso} : undefined;
    return as({status: 403, message, headers});
  }
  if ('graphqlError' in fault) {
    const {graphqlError: type, message = 'Something went wrong.'} = fault;
    return as({body: {data: null, errors: [{type, message}]}});
  }
  if ('limit' in fault) {
    const {limit, seconds = 60, status} = fault;
    const reset = Math.floor(site.world.clock.ms() / 1000) + seconds;
    if (limit === 'primary') return primaryLimit(reset, isGraphql, status);
    const headers = {'Retry-After': String(seconds)};
    return status === 200
      ? as({body: {errors: [{message: SECONDARY_LIMIT_MESSAGE}]}, headers})
      : as({status: status ?? 403, message: SECONDARY_LIMIT_MESSAGE, headers});
  }
  const {status = 200, message, body, headers} = fault;
  if (typeof body === 'string') return new Response(body, {status, headers});
  if (body !== undefined) return Response.json(body, {status, headers});
  if (status < 400) return new Response(null, {status, headers});
  const text = message ?? MESSAGES[status] ?? STATUS_CODES[status] ?? 'Error';
  return restError(status, text, {headers});
}
