export type { Mail } from './compose';
export * from './invitation-mail';
export * from './sign-in-mail';
