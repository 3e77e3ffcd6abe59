export { scheduleReminders, sendDueReminders } from './actions.ts';
