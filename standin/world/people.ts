import {randomBytes} from 'node:crypto';

import {timeOf} from './clock';
import {type Budget, HOURLY_LIMIT, type WorldState, register} from './state';
import type {Actor, ActorRef, Team, Token} from './types';

const PREFIXES = {classic: 'ghp', oauth: 'gho', 'fine-grained': 'github_pat'};

const secret = (prefix: string): string =>
  `${prefix}_${randomBytes(18).toString('hex')}`;

/** Finds or makes a user, or a bot when the login ends in `[bot]`. */
export function addUser(
  store: WorldState,
  login: string,
  fields: Partial<Actor> = {},
): Actor {
  const actor =
    store.actors.get(login.toLowerCase()) ??
    register(store, login.endsWith('[bot]') ? 'Bot' : 'User', {
      login: login.replace(/\[bot]$/, ''),
      name: null,
    });
  store.actors.set(login.toLowerCase(), actor);
  return Object.assign(actor, fields);
}

/** Who did something. Seeds that name nobody get `mira`. */
export function actorOf(
  store: WorldState,
  who: ActorRef = 'mira',
): Actor | null {
  return typeof who === 'string' ? addUser(store, who) : who;
}

/** Finds or makes the team `organization/slug`. */
export function addTeam(store: WorldState, fullName: string): Team {
  const [login = '', slug = ''] = fullName.split('/');
  const organization = addUser(store, login, {__typename: 'Organization'});
  const known = store.teams.find(
    team => team.organization === organization && team.slug === slug,
  );
  if (known) return known;
  const team = register(store, 'Team', {slug, name: slug, organization});
  store.teams.push(team);
  return team;
}

type TokenSeed = Partial<Pick<Token, 'value' | 'kind' | 'scopes'>> & {
  /** Seconds until it expires; such a token has a refresh token. */
  expiresIn?: number | null;
};

/** Issues a token, making the user if need be. */
export function addToken(
  store: WorldState,
  login: string,
  {kind = 'classic', expiresIn = null, ...seed}: TokenSeed = {},
): string {
  const token: Token = {
    value: secret(PREFIXES[kind]),
    user: addUser(store, login),
    kind,
    scopes: ['notifications', 'read:org', 'repo', 'workflow'],
    expiresAt:
      expiresIn === null ? null : timeOf(store.clock.ms() + expiresIn * 1000),
    refreshToken: expiresIn === null ? null : secret('ghr'),
    ...seed,
  };
  store.tokens.set(token.value, token);
  return token.value;
}

/** Revokes one token, or all of a login's, with their refresh tokens. */
export function revoke(store: WorldState, tokenOrLogin: string): void {
  for (const {value, user} of store.tokens.values()) {
    if ([value, user.login].includes(tokenOrLogin)) store.tokens.delete(value);
  }
}

/** This hour's rate budget. Set `remaining` to spend it. */
export function budget(
  store: WorldState,
  login: string,
  resource: 'core' | 'graphql',
): Budget {
  const key = `${login} ${resource}`;
  const now = Math.floor(store.clock.ms() / 1000);
  const known = store.budgets.get(key);
  if (known && known.reset > now) return known;
  const fresh = {remaining: HOURLY_LIMIT, reset: now + 3600};
  store.budgets.set(key, fresh);
  return fresh;
}
