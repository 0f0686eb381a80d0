export { type Mail, signInMail } from './sign-in-mail';
