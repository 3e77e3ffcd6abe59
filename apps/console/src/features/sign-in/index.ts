export { SignIn } from './sign-in.tsx';
export { LinkSignIn, useLinkToken } from './link-sign-in.tsx';
