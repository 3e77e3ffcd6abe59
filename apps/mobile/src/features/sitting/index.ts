export { EndOfSitting } from './end-of-sitting';
export { SittingScreen } from './sitting-screen';
