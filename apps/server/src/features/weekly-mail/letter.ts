import { isFinished, itemsOf, nextDueItem, type Journey } from '@tidy/domain';
import type { Words } from '../../languages/index.ts';
import type { Block, Letter } from '../../services/mail/mailer.ts';
import type { Reply } from './queries.ts';

export interface Week {
  displayName: string;
  journey: Journey;
  /** Epoch milliseconds. */
  since: number;
  /** The plan is on hold, so the letter asks for nothing. */
  paused: boolean;
  replies: Reply[];
}

function opening({ displayName, journey, since, paused }: Week, { weekly }: Words): string {
  const done = journey.categories
    .flatMap(itemsOf)
    .filter(({ doneAt }) => doneAt !== null && Date.parse(doneAt) > since).length;
  if (done > 0) return weekly.done(displayName, done);
  if (paused) return weekly.paused(displayName);
  return isFinished(journey) ? weekly.finished(displayName) : weekly.quiet(displayName);
}

function nextStep(journey: Journey, publicUrl: string, { weekly, itemTitle }: Words): Block[] {
  const item = nextDueItem(journey)?.item;
  if (!item) return [];
  return [
    { kind: 'heading', text: weekly.nextStep },
    { kind: 'text', text: itemTitle(item) },
    { kind: 'button', text: weekly.openItem, url: `${publicUrl}/items/${item.id}` },
  ];
}

function repliesSection(replies: Reply[], publicUrl: string, { weekly }: Words): Block[] {
  const total = replies[0]?.total;
  if (!total) return [];
  const rest: Block = {
    kind: 'button',
    text: weekly.allReplies,
    url: `${publicUrl}/notifications`,
  };
  return [
    { kind: 'heading', text: weekly.replies(total) },
    ...replies.map(({ postId, by, text }): Block => {
      const link = { text: weekly.openPost, url: `${publicUrl}/posts/${postId}` };
      return { kind: 'quote', by, text, link };
    }),
    ...(total > replies.length ? [rest] : []),
  ];
}

export function weeklyLetter(week: Week, publicUrl: string, words: Words): Omit<Letter, 'to'> {
  const rows = week.journey.categories.map(({ kind, percent }) => ({
    label: words.categories[kind],
    color: kind,
    percent,
  }));
  return {
    language: words.language,
    subject: words.weekly.title,
    title: words.weekly.title,
    blocks: [
      { kind: 'text', text: opening(week, words) },
      { kind: 'progress', rows },
      ...(week.paused ? [] : nextStep(week.journey, publicUrl, words)),
      ...repliesSection(week.replies, publicUrl, words),
      { kind: 'small', text: words.weekly.small },
    ],
  };
}
