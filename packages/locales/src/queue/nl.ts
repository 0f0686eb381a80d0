import type { queue as english } from './en';

export const queue: typeof english = {};
