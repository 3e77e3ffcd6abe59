export { HomeField } from './home-field';
export { ItemScreen } from './item-screen';
export { ItemSheets, type ItemSheet } from './item-sheets';
