export const DELETION = ``;
