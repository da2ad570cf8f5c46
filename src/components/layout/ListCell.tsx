/** FlashList's own wrapper for a row serves on a phone. */
export const ListCell = undefined;
