export { ChecklistsScreen as default } from '@/lazy-screens';
