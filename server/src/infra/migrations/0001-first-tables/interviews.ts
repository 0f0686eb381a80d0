export const INTERVIEWS = ``;
