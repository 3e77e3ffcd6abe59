import { lazyScreen, onOwnJourney } from '@/features/shell';

export default onOwnJourney(lazyScreen(() => import('@/features/farewell'), 'FarewellScreen'));
