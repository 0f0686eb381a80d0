import type { passkeys as english } from './en';

export const passkeys: typeof english = {};
