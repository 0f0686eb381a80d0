import type { exporting as english } from './en';

export const exporting: typeof english = {};
