import type {Untyped} from '../engine/Engine';
import type {Instance} from '../engine/Instance';
import {EMITTER, inert} from './inert';

/** React Native's native animations. Each jumps to its end on the next frame. */
export function createAnimatedModule({js, nativeTimers}: Instance): object {
  const values = new Map<number, number>();
  const running = new Map<number, (finished: boolean) => void>();

  return {
    ...EMITTER,
    ...inert(
      'startOperationBatch',
      'finishOperationBatch',
      'updateAnimatedNodeConfig',
      'startListeningToAnimatedNodeValue',
      'stopListeningToAnimatedNodeValue',
      'connectAnimatedNodes',
      'disconnectAnimatedNodes',
      'setAnimatedNodeOffset',
      'flattenAnimatedNodeOffset',
      'extractAnimatedNodeOffset',
      'connectAnimatedNodeToView',
      'disconnectAnimatedNodeFromView',
      'restoreDefaultValues',
      'dropAnimatedNode',
      'addAnimatedEventToView',
      'removeAnimatedEventFromView',
    ),
    createAnimatedNode: (tag: number, {value}: Untyped) =>
      values.set(tag, value),
    setAnimatedNodeValue: (tag: number, value: number) =>
      values.set(tag, value),
    getValue: (tag: number, reply: Untyped) =>
      js.post(() => reply(values.get(tag))),
    startAnimatingNode(id: number, tag: number, config: Untyped, end: Untyped) {
      running.set(id, finished => {
        running.delete(id);
        if (finished) values.set(tag, config.toValue);
        js.post(() => end({finished, value: values.get(tag), offset: 0}));
      });
      nativeTimers.add(() => running.get(id)?.(true));
    },
    stopAnimation: (id: number) => running.get(id)?.(false),
  };
}
