/** A fingerprint of the schemas of all that is kept. What was kept under another is never read. */
export const CACHE_SHAPE = '79f0b30e';
