import {orNotFound} from '../apiError';
import type {ApiCall} from '../call';
import {canSee} from '../permissions';
import type {GraphNode, Repo} from '../world/types';

export type GraphqlCall = ApiCall & {
  cost: {points: number; nodes: number};
  /** How many more connections resolve before the resource limit. */
  connectionsLeft: number;
};

/**
 * A type's fields that its records do not hold. One that returns an array
 * where the schema wants a connection is paged for it.
 */
export type Resolvers<Source> = Record<
  string,
  (source: Source, call: GraphqlCall, args: never) => unknown
>;

/** Mutations by name, each given its `input`. */
export type Mutations = Record<string, (call: ApiCall, input: never) => object>;

/** The node with this id, if it is of one of `types` and may be seen. */
export function nodeOf<T extends GraphNode>(
  call: ApiCall,
  id: string,
  ...types: T['__typename'][]
): T {
  const node = call.world.nodes.get(id) as
    (T & {repository?: Repo}) | undefined;
  const repo = node?.__typename === 'Repository' ? node : node?.repository;
  return orNotFound(
    node &&
      (!types.length || types.includes(node.__typename)) &&
      (!repo || canSee(call, repo as Repo)) &&
      node,
    `Could not resolve to a node with the global id of '${id}'`,
  );
}

/** Whether any of `texts` holds a picker's `query`. */
export const matchesQuery = (
  query: string | null | undefined,
  ...texts: (string | null)[]
): boolean =>
  texts.some(text => text?.toLowerCase().includes(query?.toLowerCase() ?? ''));
