import type { sharing as english } from './en';

export const sharing: typeof english = {};
