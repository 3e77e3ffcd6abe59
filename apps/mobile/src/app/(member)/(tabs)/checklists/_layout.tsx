export { ChecklistsLayout as default } from '@/lazy-screens';

export const unstable_settings = { anchor: 'index' };
