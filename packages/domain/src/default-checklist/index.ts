export { defaultChecklist } from './checklist.ts';
export { komonoQuestions } from './komono-questions.ts';
export { startingRecords } from './starting-records.ts';
