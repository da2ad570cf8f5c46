import * as changes from './changes';
import * as notifications from './notifications';
import * as people from './people';
import * as populate from './populate';
import * as repos from './repos';
import * as reviews from './reviews';
import {Store} from './store';
import * as topics from './topics';

const verbs = {
  ...people,
  ...repos,
  ...topics,
  ...reviews,
  ...changes,
  ...notifications,
  ...populate,
};

type Bound<Verb> = Verb extends (store: Store, ...rest: infer A) => infer R
  ? (...rest: A) => R
  : never;

/** The store, with every function above as a method. */
export type World = Store & {
  [Name in keyof typeof verbs]: Bound<(typeof verbs)[Name]>;
};

export function createWorld(): World {
  const store = new Store();
  const methods = Object.entries(verbs).map(([name, verb]) => [
    name,
    (verb as (store: Store) => unknown).bind(null, store),
  ]);
  return Object.assign(store, Object.fromEntries(methods));
}
