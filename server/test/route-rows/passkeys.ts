import type { Rows } from './home';

export const passkeys: Rows = {};
