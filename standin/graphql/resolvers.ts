import type {Call} from '../call';
import {found} from '../refusal';
import {canSee} from '../rights';
import type {Node, Repo} from '../world/types';

export type GraphqlCall = Call & {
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
export type Mutations = Record<string, (call: Call, input: never) => object>;

/** The node with this id, if it is of one of `types` and may be seen. */
export function nodeOf<T extends Node>(
  call: Call,
  id: string,
  ...types: T['__typename'][]
): T {
  const node = call.world.nodes.get(id) as
    (T & {repository?: Repo}) | undefined;
  const repo = node?.__typename === 'Repository' ? node : node?.repository;
  return found(
    node &&
      (!types.length || types.includes(node.__typename)) &&
      (!repo || canSee(call, repo as Repo)) &&
      node,
    `Could not resolve to a node with the global id of '${id}'`,
  );
}

/** Whether any of `texts` holds a picker's `query`. */
export const holds = (
  query: string | null | undefined,
  ...texts: (string | null)[]
): boolean =>
  texts.some(text => text?.toLowerCase().includes(query?.toLowerCase() ?? ''));
