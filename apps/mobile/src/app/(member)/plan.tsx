import { needing } from '@/features/shell';
import { PlanScreen } from '@/lazy-screens';

export default needing('plan', PlanScreen);
