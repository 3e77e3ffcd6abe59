export { purgeRecentInteractions } from './addressing.ts';
export { pushJobs } from './delivery.ts';
export { DeviceTokens, Pushes, RecentInteractions, WebPushKeys } from './entities.ts';
export { pushRoutes } from './routes.ts';
export { loadVapidKeys } from './vapid-keys.ts';
