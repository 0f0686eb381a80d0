import type { Rows } from './home';

export const access: Rows = {};
