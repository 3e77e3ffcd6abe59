export { notificationRoute } from './notification-route';
export { NotificationRow } from './notification-row';
export { NotificationsScreen } from './notifications-screen';
