import { localDay, type Day, type Farewell } from '@tidy/domain';
import { calendarDay } from '@/ui';

export const farewellDay = ({ madeAt }: Farewell, today: Day): string =>
  calendarDay(localDay(new Date(madeAt)), today);
