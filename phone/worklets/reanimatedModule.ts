import type {Instance} from '../engine/Instance';
import type {Surface} from '../fabric/Surface';
import type {Props, ShadowNode} from '../fabric/View';
import {type Ref, unpack} from './serializables';

type Handler = {worklet: Ref; name: string; tag: number};
type Update = {shadowNodeWrapper: ShadowNode; updates: Props};

const ANY_VIEW = -1;

/** After ReanimatedModuleProxy.cpp. Layout and CSS animations are not played. */
export function createReanimatedModule(
  {js, ui, device}: Instance,
  surface: Surface,
): object {
  const {uptime} = device.clock;
  const handlers = new Map<number, Handler>();
  let lastId = 0;
  const ignore = (): void => {};

  surface.on('event', (view, event, payload) => {
    for (const {worklet, name, tag} of handlers.values()) {
      if (name !== event || ![view.tag, ANY_VIEW].includes(tag)) continue;
      ui.run(() => {
        unpack(worklet, ui)(uptime(), ui.copy({...payload, eventName: name}));
        ui.global.__callMicrotasks();
      });
    }
  });

  function installTurboModule(): boolean {
    js.global._REANIMATED_IS_REDUCED_MOTION = false;
    js.global.__reanimatedModuleProxy = {
      registerEventHandler(worklet: Ref, name: string, tag: number) {
        handlers.set(++lastId, {worklet, name, tag});
        return lastId;
      },
      unregisterEventHandler: (id: number) => handlers.delete(id),
      getStaticFeatureFlag: () => false,
      setDynamicFeatureFlag: ignore,
      getSettledUpdates: () => [],
      configureLayoutAnimationBatch: ignore,
      setShouldAnimateExitingForTag: ignore,
      setViewStyle: ignore,
      markNodeAsRemovable: ignore,
      unmarkNodeAsRemovable: ignore,
      unregisterCSSAnimations: ignore,
      unregisterCSSTransition: ignore,
    };
    Object.assign(ui.global, {
      _getAnimationTimestamp: uptime,
      _updateProps(operations: Update[]) {
        for (const {shadowNodeWrapper, updates} of operations) {
          const {view} = shadowNodeWrapper;
          view.animatedProps = {...view.animatedProps, ...updates};
        }
      },
      _maybeFlushUIUpdatesQueue: () => surface.relayout(),
      _dispatchCommand: ({view}: ShadowNode, name: string, args: unknown[]) =>
        surface.emit('command', view, name, args),
    });
    return true;
  }

  return {installTurboModule};
}
