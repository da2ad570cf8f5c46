import {Platform} from 'react-native';

// Browsers announce `aria-pressed` on a button, and phones announce `aria-
// selected`.
const TOGGLE_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The props that tell a screen reader whether a button is on. */
export const toggleStateProps = (isOn: boolean): object => ({
  [TOGGLE_STATE]: isOn,
});
