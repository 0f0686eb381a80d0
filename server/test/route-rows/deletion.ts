import type { Rows } from './home';

export const deletion: Rows = {};
