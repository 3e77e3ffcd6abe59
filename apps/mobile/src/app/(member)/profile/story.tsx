import { onOwnJourney } from '@/features/shell';
import { SummaryScreen } from '@/lazy-screens';

export default onOwnJourney(SummaryScreen);
