import { lazyScreen, needing } from '@/features/shell';

export default needing(
  'sit',
  lazyScreen(() => import('@/features/sitting'), 'SittingScreen'),
);
