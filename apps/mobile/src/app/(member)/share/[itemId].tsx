import { lazyScreen, needing } from '@/features/shell';

export default needing(
  'share',
  lazyScreen(() => import('@/features/share'), 'ShareScreen'),
);
