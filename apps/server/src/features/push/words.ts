import type { EntryRow } from '../inbox/index.ts';

export interface Words {
  title: string;
  body: string;
}

type Reminder = Extract<EntryRow, { kind: 'reminder' }>['payload'];

/** In code points. Title and body together stay far below any gateway's 4 kB. */
const LONGEST = 180;

function clip(text: string): string {
  const points = Array.from(text);
  return points.length > LONGEST ? `${points.slice(0, LONGEST - 1).join('')}…` : text;
}

function reminderWords({ reason, count, next }: Reminder): Words {
  const step = `“${next.title}”`;
  if (reason === 'due') {
    return count === 1
      ? {
          title: 'One small step today',
          body: `${step} is next. Start by gathering it in one spot.`,
        }
      : {
          title: `${count} items are planned for today`,
          body: `Start with ${step}. One is plenty for a beginning.`,
        };
  }
  return {
    title: 'Pick up where you left off',
    body:
      count === 1
        ? `${step} is waiting for you. Ten minutes is a good start.`
        : `${count} items are waiting, and there is no rush. Give ${step} ten minutes.`,
  };
}

function bagWords({ reason, count }: Reminder, bag: NonNullable<Reminder['bag']>): Words {
  if (count > 1) {
    return {
      title:
        reason === 'due'
          ? `${count} bags are ready to leave`
          : `${count} bags are still by the door`,
      body: 'Take one along on your next trip out.',
    };
  }
  const name = bag.label && `“${bag.label}”`;
  if (bag.destination === 'notSure') {
    return {
      title: 'Time for another look',
      body: `${name || 'Your “not sure” box'} has had its time. Did you miss anything in it?`,
    };
  }
  if (bag.destination === 'sell') {
    return { title: 'Not sold yet?', body: `${name || 'What is left'} could be donated instead.` };
  }
  return {
    title: reason === 'due' ? 'Ready to leave today' : 'Still by the door',
    body: `${name || 'Your bag'} can go along on your next trip out.`,
  };
}

function fullWords(entry: EntryRow): Words | null {
  const name = entry.actor?.displayName ?? 'Someone';
  switch (entry.kind) {
    case 'reminder':
      return entry.payload.bag
        ? bagWords(entry.payload, entry.payload.bag)
        : reminderWords(entry.payload);
    case 'encourage':
      return {
        title: `${name} encouraged your post`,
        body: 'Your progress is being noticed. Keep going.',
      };
    case 'comment':
      return { title: `${name} commented on your post`, body: entry.excerpt ?? '' };
    case 'follow':
      return { title: `${name} started following you`, body: 'See how their tidying is going.' };
    case 'news':
      if (entry.payload.joinedAs) {
        const body =
          entry.payload.joinedAs === 'helper'
            ? 'You can now tidy together.'
            : 'They can now follow along.';
        return { title: `${name} joined your journey`, body };
      }
      return { title: 'New in the library', body: entry.payload.title };
    case 'milestone':
      return null;
  }
}

/** All that any push says. Null for a kind that is never pushed. */
export function wordsFor(entry: EntryRow): Words | null {
  const words = fullWords(entry);
  return words && { title: clip(words.title), body: clip(words.body) };
}
