export type { Mail } from './compose';
export * from './invitation-mail';
export * from './passkey-mail';
export * from './sign-in-mail';
export * from './legacy-mail';
export * from './export-mail';
