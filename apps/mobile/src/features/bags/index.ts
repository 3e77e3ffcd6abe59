export { bagName, bagSummary } from './bag-words';
export { BagsLine } from './bags-line';
export { BagsScreen } from './bags-screen';
export { NewBagSheet } from './new-bag-sheet';
