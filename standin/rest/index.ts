import {Hono} from 'hono';

import type {Env} from '../call';
import {Refusal, restError} from '../refusal';
import {authenticate} from './authenticate';
import {notifications} from './notifications';
import {profileJson} from './shapes/user';

export const api = new Hono<Env>()
  .onError(error => {
    if (!(error instanceof Refusal)) throw error;
    return restError(error.status, error.message, {errors: error.errors});
  })
  .use(authenticate)
  .get('/user', c => c.json(profileJson(c.var.call, c.var.call.viewer)))
  .route('/', notifications)
  .all('*', () => restError(404, 'Not Found'));
