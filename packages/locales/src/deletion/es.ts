import type { deletion as english } from './en';

export const deletion: typeof english = {};
