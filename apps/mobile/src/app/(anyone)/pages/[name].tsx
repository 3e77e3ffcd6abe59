import { lazyScreen } from '@/features/shell';

// A link opens the first group by name that has its route, and this one has no guard.
export default lazyScreen(() => import('@/features/pages'), 'PageScreen');
