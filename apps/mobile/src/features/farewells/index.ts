export { AlbumRow } from './album-row';
export { AlbumScreen } from './album-screen';
export { openNewFarewell } from './farewell-links';
export { FarewellScreen } from './farewell-screen';
export { NewFarewellScreen } from './new-farewell-screen';
