import {Hono} from 'hono';

import {ApiError, restError} from '../apiError';
import type {Env} from '../call';
import {graphql} from '../graphql';
import {authenticate} from './authenticate';
import {notifications} from './notifications';
import {rateLimit} from './rateLimit';
import {redirectRenamed, repos} from './repos';
import {REPO_PATHS} from './request';
import {profileJson} from './shapes/user';

const [BY_NAME, BY_ID] = REPO_PATHS;

export const api = new Hono<Env>()
  .onError(error => {
    if (!(error instanceof ApiError)) throw error;
    return restError(error.status, error.message, error.extras);
  })
  .use(authenticate)
  .use(`${BY_NAME}/*`, redirectRenamed)
  .get('/user', c => c.json(profileJson(c.var.call, c.var.call.viewer)))
  .get('/rate_limit', rateLimit)
  .post('/graphql', graphql)
  .route('/', notifications)
  .route(BY_NAME, repos)
  .route(BY_ID, repos)
  .all('*', () => restError(404, 'Not Found'));
