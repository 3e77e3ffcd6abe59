export { ShareScreen } from './share-screen';
export { SummaryComposer } from './summary-composer';
