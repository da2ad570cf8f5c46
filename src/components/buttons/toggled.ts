import {Platform} from 'react-native';

// A browser's button can be pressed but not selected; a phone's, the reverse.
const STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The props that tell a screen reader whether a button is on. */
export const toggled = (isOn: boolean): object => ({[STATE]: isOn});
