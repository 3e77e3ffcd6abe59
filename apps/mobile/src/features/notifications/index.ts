export { notificationRoute } from './notification-route';
export { NotificationRow } from './notification-row';
export { notificationText } from './notification-words';
export { NotificationsScreen } from './notifications-screen';
export { useNotificationActions } from './use-notification-actions';
export { useOpenInJourney } from './use-open-in-journey';
