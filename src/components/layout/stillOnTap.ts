/**
 * For a scroll view that holds selectable text. On Android a tap focuses such
 * text, and the view would jump to bring all of it on screen.
 */
export const STILL_ON_TAP = {scrollsChildToFocus: false};
