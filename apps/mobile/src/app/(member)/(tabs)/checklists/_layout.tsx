export { ChecklistsLayout as default } from '@/features/checklists';

export const unstable_settings = { anchor: 'index' };
