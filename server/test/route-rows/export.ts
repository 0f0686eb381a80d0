import type { Rows } from './home';

export const exporting: Rows = {};
