export { Notifications } from './entities.ts';
export { notifyNews, notifySql } from './notify.ts';
export { purgeNotifications } from './purge.ts';
