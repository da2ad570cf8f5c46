import {avatarUrl} from '../../addresses';
import type * as world from '../../world/types';
import {type Resolvers, matchesQuery} from '../resolvers';

export const Actor: Resolvers<world.Actor> = {
  avatarUrl: ({login}, call) => avatarUrl(call, login),
  url: ({login}, {webUrl}) => `${webUrl}/${login}`,
  isViewer: (actor, {viewer}) => actor === viewer,
  teams: (actor, {world}, {query}: {query?: string}) =>
    world.teams.filter(
      team =>
        team.organization === actor &&
        matchesQuery(query, team.name, team.slug),
    ),
};

export const Team: Resolvers<world.Team> = {
  avatarUrl: ({slug}, call) => avatarUrl(call, slug),
  combinedSlug: ({organization, slug}) => `${organization.login}/${slug}`,
  url: ({organization, slug}, {webUrl}) =>
    `${webUrl}/orgs/${organization.login}/teams/${slug}`,
};
