import type { interviews as english } from './en';

export const interviews: typeof english = {};
