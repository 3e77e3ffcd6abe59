export { LookingBack } from './looking-back';
export { SummaryScreen } from './summary-screen';
