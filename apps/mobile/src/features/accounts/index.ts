export { AddressScreen } from './address-screen';
export { DeleteAccountSheet } from './delete-account-sheet';
export { DevicesScreen } from './devices-screen';
export { DownloadSheet } from './download';
export { goalsAudience } from './goals-audience';
export { GoalField, NameField } from './profile-fields';
