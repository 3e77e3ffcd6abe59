export { HomeField } from './home-field';
export { ItemScreen } from './item-screen';
export { ItemSheets, type ItemSheet } from './item-sheets';
export { useAskBeforeLeaving } from './use-ask-before-leaving';
export { useSavedText } from './use-saved-text';
