export { prepareAgendas, rebuildAgendas } from './agendas.ts';
export { scheduleReminders, sendDueReminders } from './actions.ts';
