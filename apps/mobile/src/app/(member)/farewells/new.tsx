import { onOwnJourney } from '@/features/shell';
import { NewFarewellScreen } from '@/lazy-screens';

export default onOwnJourney(NewFarewellScreen);
