import type {Engine} from '../engine/Engine';

/** A module whose named methods return nothing and have no effect to observe. */
export const inert = (...methods: string[]): Record<string, () => void> =>
  Object.fromEntries(methods.map(name => [name, () => {}]));

/** What `NativeEventEmitter` needs of a module. */
export const EMITTER = inert('addListener', 'removeListeners');

export const constants = (js: Engine, values: object): object => ({
  ...js.copy(values),
  getConstants: () => js.copy(values),
});
