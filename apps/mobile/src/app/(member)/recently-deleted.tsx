import { lazyScreen, needing } from '@/features/shell';

export default needing(
  'arrange',
  lazyScreen(() => import('@/features/recently-deleted'), 'RecentlyDeletedScreen'),
);
