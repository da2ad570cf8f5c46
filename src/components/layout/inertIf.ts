import {Platform} from 'react-native';

/** Props that keep a browser's Tab key out of a view that is not in use. */
export function inertIf(inert: boolean): object {
  return Platform.OS === 'web' ? {inert} : {};
}
