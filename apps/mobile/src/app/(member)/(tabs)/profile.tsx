import { onOwnJourney } from '@/features/shell';
import { ProfileScreen } from '@/lazy-screens';

export default onOwnJourney(ProfileScreen);
