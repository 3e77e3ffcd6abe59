export { CodeScreen } from './code-screen';
export { EntryScreen } from './entry-screen';
export { LinkScreen } from './link-screen';
export { SignOutButton } from './sign-out-button';
export { WelcomeScreen } from './welcome-screen';
