import { needing } from '@/features/shell';
import { ShareScreen } from '@/lazy-screens';

export default needing('share', ShareScreen);
