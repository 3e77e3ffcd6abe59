import { lazyScreen } from '@/features/shell';

// The public pages again, on a member's stack, so that Back returns to where they were.
export default lazyScreen(() => import('@/features/pages'), 'PageScreen');
