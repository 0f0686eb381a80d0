import type { people as english } from './en';

export const people: typeof english = {};
