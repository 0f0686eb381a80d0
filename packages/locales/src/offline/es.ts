import type { offline as english } from './en';

export const offline: typeof english = {};
