import {mapValues} from 'es-toolkit';

import type {Engine, Untyped} from '../engine/Engine';

type Listener = (...args: unknown[]) => void;

/** A function, not a class: Babel's compiled subclasses call their parent. */
function createBaseClass(): Untyped {
  const all = new WeakMap<object, Map<string, Set<Listener>>>();
  function listeners(owner: object, event: string): Set<Listener> {
    if (!all.has(owner)) all.set(owner, new Map());
    const byEvent = all.get(owner)!;
    if (!byEvent.has(event)) byEvent.set(event, new Set());
    return byEvent.get(event)!;
  }

  function EventEmitter(): void {}
  Object.assign(EventEmitter.prototype, {
    addListener(event: string, listener: Listener) {
      listeners(this, event).add(listener);
      return {remove: () => listeners(this, event).delete(listener)};
    },
    emit(event: string, ...args: unknown[]) {
      listeners(this, event).forEach(listener => listener(...args));
    },
  });
  return EventEmitter;
}

/** The `expo` global, after expo-modules-core's `common/cpp`. */
export function createExpoGlobal(
  js: Engine,
  modules: Record<string, object>,
): Untyped {
  const EventEmitter = createBaseClass();
  return {
    EventEmitter,
    NativeModule: createBaseClass(),
    SharedObject: createBaseClass(),
    SharedRef: createBaseClass(),
    modules: mapValues(modules, (module, name) =>
      Object.assign(new EventEmitter(), module, {__expo_module_name__: name}),
    ),
    uuidv4: () => crypto.randomUUID(),
    // Nothing is drawn, so no view needs props of its own.
    getViewConfig: () => js.copy({validAttributes: {}, directEventTypes: {}}),
  };
}
