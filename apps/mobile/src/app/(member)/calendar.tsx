export { CalendarScreen as default } from '@/lazy-screens';
