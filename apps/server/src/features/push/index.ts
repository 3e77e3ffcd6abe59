export { pushJobs } from './delivery.ts';
export { DeviceTokens, Pushes, WebPushKeys } from './entities.ts';
export { pushRoutes } from './routes.ts';
export { loadVapidKeys } from './vapid-keys.ts';
