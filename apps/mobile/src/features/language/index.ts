export { LanguageSheet } from './language-sheet';
