/**
 * For a FlashList's `maintainVisibleContentPosition`. Left on, it holds the
 * old first row still, and puts new rows above the top of the screen.
 */
export const NO_SCROLL_ANCHORING = {disabled: true};
