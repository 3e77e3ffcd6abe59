export { NotificationsScreen as default } from '@/lazy-screens';
