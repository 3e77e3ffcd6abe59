import { lazyScreen } from '@/features/shell';

export default lazyScreen(() => import('@/features/calendar'), 'CalendarScreen');
