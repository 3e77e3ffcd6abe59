import { lazyScreen, needing } from '@/features/shell';

export default needing(
  'plan',
  lazyScreen(() => import('@/features/plan'), 'PlanScreen'),
);
