import { needing } from '@/features/shell';
import { RecentlyDeletedScreen } from '@/lazy-screens';

export default needing('arrange', RecentlyDeletedScreen);
