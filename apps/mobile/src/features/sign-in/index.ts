export { AddressForm, useAddressForm } from './address-form';
export { CodeForm } from './code-form';
export { CodeScreen } from './code-screen';
export { EntryScreen } from './entry-screen';
export { LinkScreen } from './link-screen';
export { PageLinks } from './page-links';
export { SignOutButton } from './sign-out-button';
export { WelcomeScreen } from './welcome-screen';
export { lossWarning, unfinishedWork } from './unsent-words';
