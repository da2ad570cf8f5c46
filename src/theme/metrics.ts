export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 60;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
