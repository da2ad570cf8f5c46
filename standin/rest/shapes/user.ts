import {avatarUrl} from '../../addresses';
import type {HostContext} from '../../call';
import type {Actor} from '../../world/types';

/** GitHub's `*_url` fields, from `name` or `name:path` entries. */
export const linksUnder = (url: string, list: string): Record<string, string> =>
  Object.fromEntries(
    list.split(/\s+/).map(entry => {
      const [name = '', path = name] = entry.split(':');
      return [`${name}_url`, `${url}/${path}`];
    }),
  );

const LINKS = `followers following:following{/other_user} gists:gists{/gist_id}
  starred:starred{/owner}{/repo} subscriptions organizations:orgs repos
  events:events{/privacy} received_events`;

export function userJson(site: HostContext, actor: Actor): object {
  const login = actor.login + (actor.__typename === 'Bot' ? '[bot]' : '');
  const url = `${site.apiUrl}/users/${encodeURIComponent(login)}`;
  return {
    login,
    id: actor.databaseId,
    node_id: actor.id,
    avatar_url: avatarUrl(site, actor.login),
    gravatar_id: '',
    url,
    html_url: `${site.webUrl}/${actor.login}`,
    ...linksUnder(url, LINKS),
    type: actor.__typename,
    site_admin: false,
  };
}

export const profileJson = (site: HostContext, actor: Actor): object => ({
  ...userJson(site, actor),
  name: actor.name,
  company: null,
  blog: '',
  location: null,
  email: null,
  hireable: null,
  bio: null,
  public_repos: 0,
  public_gists: 0,
  followers: 0,
  following: 0,
  created_at: '2020-01-01T00:00:00Z',
  updated_at: '2020-01-01T00:00:00Z',
});
