export const PASSKEYS = ``;
