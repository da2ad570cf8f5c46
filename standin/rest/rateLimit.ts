import type {Handler} from 'hono';

import type {Env} from '../call';
import {HOURLY_LIMIT} from '../world/state';

export const rateLimit: Handler<Env> = c => {
  const {world, viewer} = c.var.call;
  const hourly = (resource: 'core' | 'graphql'): object => {
    const {remaining, reset} = world.budget(viewer.login, resource);
    const used = HOURLY_LIMIT - remaining;
    return {limit: HOURLY_LIMIT, remaining, used, reset};
  };
  // The stand-in has no REST search, so that budget is never used.
  const reset = Math.floor(world.clock.ms() / 1000) + 60;
  const search = {limit: 30, remaining: 30, used: 0, reset};
  return c.json({
    resources: {core: hourly('core'), graphql: hourly('graphql'), search},
    rate: hourly('core'),
  });
};
