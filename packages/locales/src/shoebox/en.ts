export const shoebox = {};
