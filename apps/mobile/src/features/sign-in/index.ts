export { CodeScreen } from './code-screen';
export { LinkScreen } from './link-screen';
export { SignOutButton } from './sign-out-button';
export { WelcomeScreen } from './welcome-screen';
