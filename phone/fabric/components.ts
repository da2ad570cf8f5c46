import {clamp} from 'es-toolkit';

import {INSETS} from '../Device';
import type {Surface} from './Surface';
import type {View} from './View';

function scrollTo(surface: Surface, view: View, x: number, y: number): void {
  const {frame} = view;
  const content = view.children.at(-1)!.frame;
  view.scroll = {
    x: clamp(x, 0, Math.max(0, content.width - frame.width)),
    y: clamp(y, 0, Math.max(0, content.height - frame.height)),
  };
  surface.send(view, 'Scroll', {
    contentOffset: view.scroll,
    contentInset: {top: 0, right: 0, bottom: 0, left: 0},
    contentSize: content,
    layoutMeasurement: frame,
  });
}

/** Adds the events that native views send by themselves, or when told to. */
export function addComponentBehavior(surface: Surface): void {
  surface.on('layout', view => {
    // It renders no children until it has heard this.
    if (view.name !== 'RNCSafeAreaProvider') return;
    surface.send(view, 'InsetsChange', {insets: INSETS, frame: view.frameIn()});
  });

  surface.on('command', (view, name, [first, second]) => {
    if (name === 'focus') surface.send(view, 'Focus');
    if (name === 'blur') surface.send(view, 'Blur');
    if (name === 'scrollTo') scrollTo(surface, view, first, second);
    if (name === 'scrollToEnd') scrollTo(surface, view, Infinity, Infinity);
    if (name.startsWith('setPage')) {
      surface.send(view, 'PageSelected', {position: first});
    }
  });
}
