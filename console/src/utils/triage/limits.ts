// The server's limits, in characters as `countCharacters` counts them.
export const MAX_REPLY_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SEARCH_LENGTH = 200;
