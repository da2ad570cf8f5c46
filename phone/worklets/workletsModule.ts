import {once} from 'es-toolkit';

import type {Engine, Untyped} from '../engine/Engine';
import type {Instance} from '../engine/Instance';
import {type Ref, createRef, createSerializers, unpack} from './serializables';

const UI_RUNTIME = 2;

/** The flag behind each shared value, which both runtimes read and write. */
const cells = new WeakMap<Ref, {value: Ref}>();

/** `__workletsModuleProxy`, after JSIWorkletsModuleProxy.cpp. */
function createProxy({js, ui}: Instance, home: Engine): Untyped {
  const runOnUi = (worklet: Ref): Untyped => unpack(worklet, ui)();
  const runSync = (worklet: Ref): unknown => unpack(runOnUi(worklet), home);
  const schedule = (job: () => void): void =>
    ui.post(() => {
      job();
      ui.global.__callMicrotasks();
    });
  const read = (ref: Ref): unknown => unpack(cells.get(ref)!.value, home);

  function cellRef(cell: {value: Ref}, engine: Engine): Ref {
    const ref = createRef(engine, target =>
      target.global.__synchronizableUnpacker(cellRef(cell, target)),
    );
    cells.set(ref, cell);
    return ref;
  }

  return {
    ...createSerializers(home),
    loadUnpackers: (...codeLocationAndMap: string[]) =>
      codeLocationAndMap
        .filter((_, index) => index % 3 === 0)
        .forEach(code => ui.evaluate(`(${code})();`)),

    scheduleOnUI: (worklets: Ref) =>
      schedule(() => unpack(worklets, ui).forEach((run: Untyped) => run())),
    scheduleOnRuntimeWithId: (_: number, worklet: Ref) =>
      schedule(() => runOnUi(worklet)),
    runOnUISync: runSync,
    runOnRuntimeSyncWithId: (_: number, worklet: Ref) => runSync(worklet),
    scheduleOnRN: (remote: Ref, args?: Ref) =>
      js.post(() => unpack(remote, js)(...(args ? unpack(args, js) : []))),
    handlePromise: (settle: Ref, value: Ref) =>
      js.post(() => unpack(settle, js)(unpack(value, js))),

    createShareable(...[id, initial, , host, guest]: Untyped[]) {
      const hosted = once(() =>
        ui.global.__shareableHostUnpacker(
          unpack(initial, ui),
          unpack(host, ui),
        ),
      );
      const build = (engine: Engine): unknown =>
        engine === ui
          ? hosted()
          : js.global.__shareableGuestUnpacker(
              id,
              createRef(js, build),
              unpack(guest, js),
            );
      return createRef(home, build);
    },
    createSynchronizable: (value: Ref) => cellRef({value}, home),
    synchronizableGetDirty: read,
    synchronizableGetBlocking: read,
    synchronizableSetBlocking: (ref: Ref, value: Ref) =>
      void (cells.get(ref)!.value = value),
    synchronizableLock: () => {},
    synchronizableUnlock: () => {},

    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag: () => {},
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  };
}

/**
 * Worklets run from their serialized source in a second runtime, so one that
 * calls an ordinary function fails here as it does on a phone.
 */
export function createWorkletsModule(instance: Instance): object {
  const {js, ui, nativeTimers, device} = instance;
  const {uptime} = device.clock;

  function installTurboModule(): boolean {
    js.global._WORKLET = false;
    js.global.__workletsModuleProxy = createProxy(instance, js);

    // After WorkletRuntimeDecorator.cpp and UIRuntimeDecorator.cpp.
    const proxy = createProxy(instance, ui);
    for (const name of Object.keys(proxy)) {
      if (name.startsWith('createSer')) ui.global[`_${name}`] = proxy[name];
    }
    Object.assign(ui.global, {
      __RUNTIME_KIND: UI_RUNTIME,
      __RUNTIME_NAME: 'UI',
      __DEV__: false,
      _WORKLET: true,
      __workletsModuleProxy: proxy,
      _createSerializableSynchronizable: (ref: Ref) => ref,
      _toString: String,
      performance: {now: uptime},
      __nativeRequestAnimationFrame: (draw: (time: number) => void) =>
        nativeTimers.add(() => draw(uptime())),
    });
    return true;
  }

  return {installTurboModule, start: () => true};
}
