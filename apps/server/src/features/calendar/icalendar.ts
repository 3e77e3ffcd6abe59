import { addDays, type Journey } from '@tidy/domain';
import ical, { ICalEventTransparency } from 'ical-generator';
import { HOUR, SECOND } from '../../durations.ts';
import type { Words } from '../../languages/index.ts';
import { eventsOf } from './events.ts';

interface Edition {
  origin: string;
  words: Words;
  /** Fixed for a feed, so that its text changes only with the journey. */
  stamp: Date;
  /** Some calendars take a changed event only when this has grown. */
  sequence: number;
  /** Whether the journey's owner has begun another, so that nothing in this one is due any more. */
  ended: boolean;
}

/**
 * A calendar needs at least one component to be valid. A time zone is one, and calendars do not
 * show it.
 */
const UNSEEN_COMPONENT = {
  name: 'Etc/UTC',
  generator: () => `BEGIN:VTIMEZONE
TZID:Etc/UTC
BEGIN:STANDARD
DTSTART:19700101T000000
TZOFFSETFROM:+0000
TZOFFSETTO:+0000
END:STANDARD
END:VTIMEZONE`,
};

/** The format allows no control characters, and its library lets them through. */
const printable = (text: string): string => text.replaceAll(/\p{Cc}/gu, ' ');

/** Several calendars show a description as HTML. */
const withoutTags = (text: string): string => text.replaceAll('<', '‹').replaceAll('>', '›');

export function icalendarOf(journey: Journey, edition: Edition): string {
  const { origin, words, stamp, sequence, ended } = edition;
  const events = ended ? [] : eventsOf(journey, words);
  const calendar = ical({
    name: words.calendar.name,
    prodId: { company: 'Home Tidying Organizer', product: 'Calendar' },
    ttl: HOUR / SECOND,
    timezone: ended ? UNSEEN_COMPONENT : null,
    events: events.map(({ key, day, title, path, lines }) => ({
      id: `${key}@${journey.id}`,
      stamp,
      sequence,
      allDay: true,
      start: day,
      end: addDays(day, 1),
      summary: printable(title),
      // The link is here too, since not every calendar shows an event's URL.
      description: [origin + path, ...lines.map(printable).map(withoutTags)].join('\n'),
      url: origin + path,
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  });
  return `${calendar.toString()}\r\n`;
}
