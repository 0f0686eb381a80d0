import type { Rows } from './home';

export const people: Rows = {};
