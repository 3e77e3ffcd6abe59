export { CalendarFeeds } from './entities.ts';
export { calendarRoutes } from './routes.ts';
