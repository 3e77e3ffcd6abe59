import type { Words } from '../../languages/index.ts';
import type { Block, Letter } from './mailer.ts';

export const PRODUCT = 'Home Tidying Organizer';

/** A member's words could otherwise steer the terminal that shows them. */
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;

function paragraphOf(block: Block): string {
  if (block.kind === 'button') return `${block.text}:\n${block.url}`;
  if (block.kind === 'code') return `    ${block.text}`;
  if (block.kind === 'progress') {
    return block.rows.map(({ label, percent }) => `- ${label}: ${percent}%`).join('\n');
  }
  if (block.kind === 'quote') {
    const { by, text, link } = block;
    return `${by}:\n${text.replace(/^/gm, '> ')}\n${link.text}: ${link.url}`;
  }
  return block.text;
}

export function plainTextOf({ title, blocks, unsubscribeUrl }: Letter, { frame }: Words): string {
  const unsubscribe = unsubscribeUrl ? [`${frame.unsubscribe}:\n${unsubscribeUrl}`] : [];
  const paragraphs = [title, ...blocks.map(paragraphOf), ...unsubscribe, `-- \n${PRODUCT}\n`];
  return paragraphs.join('\n\n').replace(CONTROL_CHARACTERS, '');
}
