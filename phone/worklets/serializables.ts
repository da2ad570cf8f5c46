import {mapValues, memoize} from 'es-toolkit';

import type {Engine, Untyped} from '../engine/Engine';

/** Rebuilds a value in a runtime, as `toJSValue` does in Serializable.cpp. */
type Build = (engine: Engine) => Untyped;
export type Ref = object;

/** Stands for JSI's native state, which JavaScript cannot see. */
const builders = new WeakMap<Ref, Build>();

/** A hole in an array has no ref. */
export const unpack = (ref: Ref | undefined, engine: Engine): Untyped =>
  ref && builders.get(ref)!(engine);

function attach<T extends Ref>(holder: T, build: Build): T {
  builders.set(holder, build);
  return holder;
}

export const createRef = (engine: Engine, build: Build): Ref =>
  attach(engine.copy({__serializableRef: true}), build);

/** The `createSerializable…` functions, as one runtime sees them. */
export function createSerializers(home: Engine): Record<string, Untyped> {
  const ref = (build: Build): Ref => createRef(home, build);
  const constant = (value: unknown): Ref => ref(() => value);
  const retained = (build: Build, isRetained = true): Ref =>
    ref(isRetained ? memoize(build) : build);
  const array = (items: Ref[], engine: Engine) =>
    engine.global.Array.from(items, (item: Ref) => unpack(item, engine));
  const object = (fields: Record<string, Ref>, engine: Engine) =>
    Object.assign(
      engine.copy({}),
      mapValues(fields, field => unpack(field, engine)),
    );
  const evaluated = (fields: Record<string, Ref>): Ref =>
    retained(engine => engine.global.__valueUnpacker(object(fields, engine)));

  function remoteFunction(original: unknown): Ref {
    const build: Build = engine =>
      engine === home
        ? original
        : attach(engine.global.__remoteFunctionUnpacker(), build);
    return ref(build);
  }

  return {
    createSerializableString: constant,
    createSerializableNumber: constant,
    createSerializableBoolean: constant,
    createSerializableBigInt: constant,
    createSerializableHostObject: constant,
    createSerializableUndefined: () => constant(undefined),
    createSerializableNull: () => constant(null),
    createSerializableArray: (items: Ref[], isRetained = false) =>
      retained(engine => array(items, engine), isRetained),
    createSerializableObject: (fields: Untyped, isRetained = false) =>
      retained(engine => object(fields, engine), isRetained),
    createSerializableSet: (items: Ref[]) =>
      ref(engine => new engine.global.Set(array(items, engine))),
    createSerializableMap: (keys: Ref[], values: Ref[]) =>
      ref(
        engine =>
          new engine.global.Map(
            keys.map((key, index) => array([key, values[index]!], engine)),
          ),
      ),
    createSerializableRegExp: (pattern: string, flags: string) =>
      ref(engine => new engine.global.RegExp(pattern, flags)),
    createSerializableError: (name: string, message: string, stack: string) =>
      ref(({global}) =>
        Object.assign(new global.Error(message), {name, stack}),
      ),
    createSerializableWorklet: evaluated,
    createSerializableInitializer: evaluated,
    createSerializableNonWorkletFunction: remoteFunction,
    createSerializableLEGACY: (fields: Untyped, source: Untyped) =>
      // The source's native state, if it has any, goes with the copy.
      builders.has(source)
        ? ref(builders.get(source)!)
        : fields.__workletHash
          ? evaluated(fields)
          : ref(engine => object(fields, engine)),
  };
}
