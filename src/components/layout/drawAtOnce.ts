/**
 * For a FlashList's `overrideProps`. By default it fills its first screen two
 * rows at a time, and lays the whole screen out after each pair.
 */
export const DRAW_AT_ONCE = {initialDrawBatchSize: 16};
