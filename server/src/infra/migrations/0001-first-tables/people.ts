export const PEOPLE = ``;
