export { Notifications } from './entities.ts';
export { notifyHidden, notifyNews, notifySql } from './notify.ts';
export { purgeNotifications } from './purge.ts';
