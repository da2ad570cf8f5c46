import type {Surface} from '../fabric/Surface';
import type {Props, View} from '../fabric/View';
import {inert} from './inert';

type Handler = {tag: number; kind: string; config: Props; viewTag?: number};

const STATE = {undetermined: 0, began: 2, active: 4, end: 5};

/** Keeps the handlers that the app attaches, and plays a drag to them. */
export class GestureHandler {
  private readonly handlers = new Map<number, Handler>();

  constructor(private readonly surface: Surface) {}

  readonly module = {
    ...inert('flushOperations', 'handleSetJSResponder'),
    ...inert('handleClearJSResponder'),
    install: () => true,
    createGestureHandler: (kind: string, tag: number, config: Props) =>
      void this.handlers.set(tag, {tag, kind, config}),
    attachGestureHandler: (tag: number, viewTag: number) =>
      void Object.assign(this.handlers.get(tag) ?? {}, {viewTag}),
    updateGestureHandler: (tag: number, config: Props) =>
      void Object.assign(this.handlers.get(tag) ?? {}, {config}),
    dropGestureHandler: (tag: number) => void this.handlers.delete(tag),
  };

  /** Drags sideways from a view, and lets go. The nearest pan handler gets it. */
  drag(from: View, distance: number): void {
    const pans = [...this.handlers.values()].filter(
      ({kind, config}) =>
        kind === 'PanGestureHandler' && config.enabled !== false,
    );
    const [found] = from.lineage.flatMap(view =>
      pans.filter(pan => pan.viewTag === view.tag).map(pan => ({view, pan})),
    );
    if (!found) throw new Error('Nothing there can be dragged.');

    // A gesture made of worklets reports to Reanimated alone, not to React.
    const send = (translationX: number, state: number, oldState?: number) =>
      this.surface.emit(
        'event',
        found.view,
        `onGestureHandler${oldState === undefined ? 'Event' : 'StateChange'}`,
        {
          ...{handlerTag: found.pan.tag, numberOfPointers: 1, state, oldState},
          ...{translationX, translationY: 0, velocityX: 0, velocityY: 0},
        },
      );
    send(0, STATE.began, STATE.undetermined);
    send(0, STATE.active, STATE.began);
    send(distance / 2, STATE.active);
    send(distance, STATE.active);
    send(distance, STATE.end, STATE.active);
  }
}
