import * as changes from './changes';
import * as discussions from './discussions';
import * as history from './history';
import * as notifications from './notifications';
import * as people from './people';
import * as populate from './populate';
import * as releases from './releases';
import * as repos from './repos';
import * as reviews from './reviews';
import {WorldState} from './state';
import * as topics from './topics';

const operations = {
  ...people,
  ...repos,
  ...topics,
  ...discussions,
  ...releases,
  ...reviews,
  ...changes,
  ...history,
  ...notifications,
  ...populate,
};

type Bound<Operation> = Operation extends (
  store: WorldState,
  ...rest: infer A
) => infer R
  ? (...rest: A) => R
  : never;

/** The store, with every function above as a method. */
export type World = WorldState & {
  [Name in keyof typeof operations]: Bound<(typeof operations)[Name]>;
};

export function createWorld(): World {
  const store = new WorldState();
  const methods = Object.entries(operations).map(([name, operation]) => [
    name,
    (operation as (store: WorldState) => unknown).bind(null, store),
  ]);
  return Object.assign(store, Object.fromEntries(methods));
}
