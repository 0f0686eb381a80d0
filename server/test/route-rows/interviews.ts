import type { Rows } from './home';

export const interviews: Rows = {};
