import { lazyScreen } from '@/features/shell';

export default lazyScreen(() => import('@/features/checklists'), 'ChecklistsScreen');
