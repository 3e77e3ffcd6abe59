import { lazyScreen } from '@/features/shell';

export default lazyScreen(() => import('@/features/checklists'), 'ChecklistsLayout');

export const unstable_settings = { anchor: 'index' };
