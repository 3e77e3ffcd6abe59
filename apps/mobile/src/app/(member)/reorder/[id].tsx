import { needing } from '@/features/shell';
import { ReorderScreen } from '@/lazy-screens';

export default needing('arrange', ReorderScreen);
