export { openNewFarewell } from './farewell-links';
