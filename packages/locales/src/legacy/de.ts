import type { legacy as english } from './en';

export const legacy: typeof english = {};
