export { Notifications } from './entities.ts';
export { notify, notifyHidden, notifyNews, type NewNotification } from './notify.ts';
export { purgeNotifications } from './purge.ts';
