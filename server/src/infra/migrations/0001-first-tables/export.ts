export const EXPORT = ``;
