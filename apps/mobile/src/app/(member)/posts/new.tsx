import { lazyScreen, onOwnJourney } from '@/features/shell';

export default onOwnJourney(lazyScreen(() => import('@/features/posts'), 'NewPostScreen'));
