import * as v from 'valibot';

import type {Profile} from 'src/domain/account';
import type {Host} from 'src/domain/config';
import {FAILURES, RequestError} from 'src/domain/failure';

import {createGitHubClient} from './client';

const userReply = v.object({
  id: v.number(),
  login: v.string(),
  avatar_url: v.nullish(v.string()),
});

type TokenOwner = {
  profile: Profile;
  /** Null when the host does not say. */
  scopes: string[] | null;
};

/** Asks the host whose token this is, and what it may do. */
export async function fetchTokenOwner(
  host: Host,
  token: string,
): Promise<TokenOwner> {
  const github = createGitHubClient(host, {token: async () => token});
  const {body, headers} = await github.send({path: '/user'});
  if (!v.is(userReply, body)) throw new RequestError(FAILURES.garbled);
  const {id: userId, login, avatar_url: avatarUrl} = body;
  return {
    profile: {userId, login, avatarUrl: avatarUrl ?? ''},
    scopes: headers['x-oauth-scopes']?.split(/[\s,]+/) ?? null,
  };
}
