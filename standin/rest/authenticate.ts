import type {MiddlewareHandler} from 'hono';

import {restError} from '../apiError';
import type {Env} from '../call';
import {primaryLimit, rateHeaders} from '../faults/replies';

/** Checks the token, and charges the call to its user's hourly budget. */
export const authenticate: MiddlewareHandler<Env> = async (c, next) => {
  const {site, logged} = c.var;
  const {world} = site;
  if (!logged.token) return restError(401, 'Requires authentication');
  const token = world.tokens.get(logged.token);
  if (!token || (token.expiresAt && token.expiresAt <= world.clock.now())) {
    return restError(401, 'Bad credentials');
  }
  const isGraphql = logged.path === '/graphql';
  const budget = world.budget(token.user.login, isGraphql ? 'graphql' : 'core');
  if (budget.remaining <= 0) return primaryLimit(budget.reset, isGraphql);

  c.set('call', {...site, token, viewer: token.user});
  await next();

  const cost = isGraphql ? logged.points : Number(c.res.status !== 304);
  budget.remaining = Math.max(0, budget.remaining - cost);
  const headers = {
    ...rateHeaders(budget, isGraphql),
    ...(token.kind !== 'fine-grained' && {
      'X-OAuth-Scopes': token.scopes.join(', '),
    }),
    ...(c.req.method === 'GET' &&
      c.res.ok && {'Cache-Control': 'private, max-age=60, s-maxage=60'}),
    Vary: 'Accept, Authorization',
  };
  for (const [name, value] of Object.entries(headers)) c.header(name, value);
};
