/** It answers at once, so the first paint already has the reader's language. */
export const storage = localStorage;
