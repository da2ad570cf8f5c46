import type {Platform} from '../Device';
import {TEXT_VIEWS} from './Layout';
import type {View} from './View';

const INLINE_VIEWS = /^RCT(Raw|Virtual)Text$/;

const holdsView = ({children}: View): boolean =>
  children.some(child => !INLINE_VIEWS.test(child.name) || holdsView(child));

const scrollsToFocus = ({name, props}: View): boolean =>
  name.endsWith('ScrollView') && props.scrollsChildToFocus !== false;

/** Says what is wrong with a view that a browser draws well and a phone does not. */
export function findMisuse(view: View, platform: Platform): string | null {
  if (view.name === 'RCTRawText') return 'Text outside a Text';
  if (!TEXT_VIEWS.test(view.name)) return null;
  if (holdsView(view)) return 'A view inside a Text';
  const takesFocus = platform === 'android' && view.props.selectable;
  return takesFocus && view.lineage.some(scrollsToFocus)
    ? 'Selectable text in a list that lacks STILL_ON_TAP'
    : null;
}
