export { NewBagSheet } from './new-bag-sheet';
