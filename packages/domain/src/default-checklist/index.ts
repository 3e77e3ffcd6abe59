export { defaultChecklist } from './checklist.ts';
export { startingRecords } from './starting-records.ts';
