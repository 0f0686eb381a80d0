export const LEGACY = ``;
