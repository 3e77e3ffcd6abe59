export { SettingsScreen as default } from '@/lazy-screens';
