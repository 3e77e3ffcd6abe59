import { onOwnJourney } from '@/features/shell';
import { AlbumScreen } from '@/lazy-screens';

export default onOwnJourney(AlbumScreen);
