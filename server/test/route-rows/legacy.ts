import type { Rows } from './home';

export const legacy: Rows = {};
