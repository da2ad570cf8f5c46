import * as z from 'zod/mini';

import type {Profile} from 'src/domain/account';
import type {Host} from 'src/domain/config';
import {FAILURES, RequestError} from 'src/domain/failure';

import {createGitHubClient} from './client';

const userReply = z.object({
  id: z.number(),
  login: z.string(),
  avatar_url: z.nullish(z.string()),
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
  const {data: user} = userReply.safeParse(body);
  if (!user) throw new RequestError(FAILURES.garbled);
  const {id: userId, login, avatar_url: avatarUrl} = user;
  return {
    profile: {userId, login, avatarUrl: avatarUrl ?? ''},
    scopes: headers['x-oauth-scopes']?.split(/[\s,]+/) ?? null,
  };
}
