import {orNotFound} from '../../apiError';
import type {ApiCall} from '../../call';
import {canSee} from '../../permissions';
import {timeOf} from '../../world/clock';
import {HOURLY_LIMIT} from '../../world/state';
import type {Repo} from '../../world/types';
import {type Resolvers, nodeOf} from '../resolvers';
import {search} from '../search';

function visibleRepo(call: ApiCall, fullName: string): Repo | undefined {
  const repo = call.world.findRepo(fullName);
  return repo && canSee(call, repo) ? repo : undefined;
}

const actor: Resolvers<unknown>[string] = (_, {world}, args: {login: string}) =>
  orNotFound(
    world.actors.get(args.login.toLowerCase()),
    `Could not resolve to a User with the login of '${args.login}'.`,
  );

export const Query: Resolvers<unknown> = {
  viewer: (_, {viewer}) => viewer,
  user: actor,
  organization: actor,
  repositoryOwner: actor,
  node: (_, call, {id}: {id: string}) => nodeOf(call, id),
  nodes: (_, call, {ids}: {ids: string[]}) =>
    ids.map(id => {
      try {
        return nodeOf(call, id);
      } catch (error) {
        // Returning the error, instead of throwing it, fails only this entry.
        return error;
      }
    }),
  repository: (_, call, {owner, name}: {owner: string; name: string}) =>
    orNotFound(
      visibleRepo(call, `${owner}/${name}`),
      `Could not resolve to a Repository with the name '${owner}/${name}'.`,
    ),
  resource(_, call, {url}: {url: string}) {
    const path = url.replace(call.webUrl, '').replace(/[?#].*/, '');
    const [, owner, name, , number] = path.split('/');
    const repo = visibleRepo(call, `${owner}/${name}`);
    return number ? repo?.topics.get(Number(number)) : repo;
  },
  search: (_, call, args) => search(call, args),
  rateLimit(_, {world, viewer, cost}) {
    const budget = world.budget(viewer.login, 'graphql');
    const remaining = Math.max(0, budget.remaining - cost.points);
    return {
      limit: HOURLY_LIMIT,
      cost: cost.points,
      nodeCount: cost.nodes,
      remaining,
      used: HOURLY_LIMIT - remaining,
      resetAt: timeOf(budget.reset * 1000),
    };
  },
};
