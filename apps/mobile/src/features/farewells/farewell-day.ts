import { localDay, type Day, type Farewell } from '@tidy/domain';
import { calendarDay } from '@/formats/days';

export const farewellDay = ({ madeAt }: Farewell, today: Day): string =>
  calendarDay(localDay(new Date(madeAt)), today);
