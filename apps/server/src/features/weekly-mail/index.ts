export { weeklyMailRoutes } from './routes.ts';
export { sendWeeklyMails } from './send.ts';
