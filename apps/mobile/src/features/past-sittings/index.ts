export { CorrectionSheet } from './correction-sheet';
export { SittingsRow } from './sittings-row';
