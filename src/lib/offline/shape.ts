/** A fingerprint of the user, palace and memory schemas. What was kept under another is never read. */
export const CACHE_SHAPE = 'unset';
