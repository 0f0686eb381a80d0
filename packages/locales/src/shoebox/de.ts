import type { shoebox as english } from './en';

export const shoebox: typeof english = {};
