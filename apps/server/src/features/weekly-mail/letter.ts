import { isFinished, itemsOf, nextDueItem, type CategoryKind, type Journey } from '@tidy/domain';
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

const CATEGORY_NAMES: Record<CategoryKind, string> = {
  clothing: 'Clothing',
  books: 'Books',
  papers: 'Papers',
  komono: 'Komono',
  sentimental: 'Sentimental',
};

function opening({ displayName, journey, since, paused }: Week): string {
  const done = journey.categories
    .flatMap(itemsOf)
    .filter(({ doneAt }) => doneAt !== null && Date.parse(doneAt) > since).length;
  if (done > 0)
    return `Well done, ${displayName}. You finished ${done} ${done === 1 ? 'item' : 'items'} this week.`;
  if (paused) return `Your plan is paused, ${displayName}. It will wait for you.`;
  return isFinished(journey)
    ? `Your whole home is done, ${displayName}. Enjoy it.`
    : `A quiet week, ${displayName}, and that is fine. One small step is enough to begin again.`;
}

function nextStep(journey: Journey, publicUrl: string): Block[] {
  const item = nextDueItem(journey)?.item;
  if (!item) return [];
  return [
    { kind: 'heading', text: 'Your next small step' },
    { kind: 'text', text: item.title },
    { kind: 'button', text: 'Open this item', url: `${publicUrl}/items/${item.id}` },
  ];
}

function repliesSection(replies: Reply[], publicUrl: string): Block[] {
  const total = replies[0]?.total;
  if (!total) return [];
  const heading = total === 1 ? 'A reply to your post' : `${total} replies to your posts`;
  const rest: Block = {
    kind: 'button',
    text: 'See all replies',
    url: `${publicUrl}/notifications`,
  };
  return [
    { kind: 'heading', text: heading },
    ...replies.map(({ postId, by, text }): Block => {
      const link = { text: 'Open the post', url: `${publicUrl}/posts/${postId}` };
      return { kind: 'quote', by, text, link };
    }),
    ...(total > replies.length ? [rest] : []),
  ];
}

export function weeklyLetter(week: Week, publicUrl: string): Omit<Letter, 'to'> {
  const rows = week.journey.categories.map(({ kind, percent }) => ({
    label: CATEGORY_NAMES[kind],
    color: kind,
    percent,
  }));
  return {
    subject: 'Your week of tidying',
    title: 'Your week of tidying',
    blocks: [
      { kind: 'text', text: opening(week) },
      { kind: 'progress', rows },
      ...(week.paused ? [] : nextStep(week.journey, publicUrl)),
      ...repliesSection(week.replies, publicUrl),
      { kind: 'small', text: 'You get this because you switched on the weekly mail in Settings.' },
    ],
  };
}
