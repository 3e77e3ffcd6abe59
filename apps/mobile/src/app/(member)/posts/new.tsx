import { onOwnJourney } from '@/features/shell';
import { NewPostScreen } from '@/lazy-screens';

export default onOwnJourney(NewPostScreen);
