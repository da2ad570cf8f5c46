/** For a FlashList's `drawDistance`: the phones' default, and half a browser's. */
export const DRAW_DISTANCE = 250;
