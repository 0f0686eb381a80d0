export type { Mail } from './compose';
export * from './sign-in-mail';
