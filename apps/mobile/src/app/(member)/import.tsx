import { needing } from '@/features/shell';
import { ImportScreen } from '@/lazy-screens';

export default needing('arrange', ImportScreen);
