import { t } from '@lingui/core/macro';
import { daysBetween, localDay } from '@tidy/domain';
import { useSyncExternalStore } from 'react';
import { calendarDay, formatDay } from '@/formats/days';

const MINUTE = 60_000;

/** "Just now", "5 min", "2 h", "Monday" or "15 March". */
export function timeAgo(instant: string, now: number): string {
  const then = new Date(instant);
  const minutes = Math.floor((now - then.getTime()) / MINUTE);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t`Just now`;
  if (hours < 1) return t({ message: `${minutes} min`, context: 'Time since' });
  if (hours < 24) return t({ message: `${hours} h`, context: 'Time since' });
  const [day, today] = [localDay(then), localDay(new Date(now))];
  return daysBetween(day, today) < 7 ? formatDay(day, 'weekday') : calendarDay(day, today);
}

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE);
  return () => clearInterval(timer);
}

export function useTimeAgo(instant: string): string {
  return useSyncExternalStore(everyMinute, () => timeAgo(instant, Date.now()));
}
