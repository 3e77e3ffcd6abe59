import { isolateName } from '@tidy/domain';
import type { Words } from '../../languages/index.ts';
import type { Note } from '../../languages/texts.ts';
import type { EntryRow } from '../notifications/inbox/index.ts';
import type { ClaimedPush } from './outbox.ts';

type Bags = Extract<EntryRow, { kind: 'bags' }>['payload'];

/** In code points. Title and body together stay far below any gateway's 4 kB. */
const LONGEST = 180;

function clip(text: string): string {
  const points = Array.from(text);
  return points.length > LONGEST ? `${points.slice(0, LONGEST - 1).join('')}…` : text;
}

function bagsNote({ reason, count, bag }: Bags, { push }: Words): Note {
  const due = reason === 'due';
  if (count > 1) return due ? push.bagsDue(count) : push.bagsOverdue(count);
  if (bag.destination === 'notSure') return push.notSure(bag.label);
  if (bag.destination === 'sell') return push.unsold(bag.label);
  return due ? push.bagDue(bag.label) : push.bagOverdue(bag.label);
}

function fullNote(entry: ClaimedPush, words: Words): Note | null {
  const { push } = words;
  const name = isolateName(entry.actor?.displayName ?? push.someone);
  const { gathered } = entry;
  if (gathered && gathered.count > 1)
    return push.gathered(gathered.count, name, gathered.members - 1);
  switch (entry.kind) {
    case 'reminder': {
      const { reason, count, next } = entry.payload;
      return next ? push[reason](count, words.itemTitle(next)) : push.overdueUnnamed(count);
    }
    case 'bags':
      return bagsNote(entry.payload, words);
    case 'encourage':
      return push.encouraged(name);
    case 'comment':
      return { title: push.commented(name), body: entry.excerpt ?? '' };
    case 'follow':
      return push.followed(name);
    case 'hidden':
      return { title: entry.commentId ? push.commentHidden : push.postHidden, body: push.seeRules };
    case 'news':
      return { title: push.news, body: entry.payload.title };
    case 'joined': {
      const body = entry.payload.joinedAs === 'helper' ? push.joinedToHelp : push.joinedToWatch;
      return { title: push.joined(name), body };
    }
    case 'milestone':
      return null;
  }
}

/** All that any push says. Null for a kind that is never pushed. */
export function wordsFor(entry: ClaimedPush, words: Words): Note | null {
  const note = fullNote(entry, words);
  return note && { title: clip(note.title), body: clip(note.body) };
}
