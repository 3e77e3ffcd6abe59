import { lazyScreen } from '@/features/shell';

export default lazyScreen(() => import('@/features/together'), 'JourneyLinkScreen');
