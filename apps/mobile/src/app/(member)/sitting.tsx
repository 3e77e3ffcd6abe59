import { needing } from '@/features/shell';
import { SittingScreen } from '@/lazy-screens';

export default needing('sit', SittingScreen);
