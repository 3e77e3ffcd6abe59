export { KomonoOffer } from './komono-offer';
export { QuestionsSheet } from './questions-sheet';
