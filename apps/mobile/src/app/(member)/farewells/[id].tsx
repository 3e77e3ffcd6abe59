import { onOwnJourney } from '@/features/shell';
import { FarewellScreen } from '@/lazy-screens';

export default onOwnJourney(FarewellScreen);
