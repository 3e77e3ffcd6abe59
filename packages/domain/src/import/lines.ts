import type { CategoryKind } from '../categories.ts';
import { listOf, type Entry, type List } from './list.ts';
import { kindNamed } from './words.ts';

const BULLET =
  /^(?:[-*+–—](?:\s+|$|(?=\D))|[•◦▪▫‣⁃·・●○①-⑳]\s*|[(（]?[\d０-９]{1,4}[.)．）、](?!\d)\s*)/;
const BOX = /^(?:\[([ x✓]?)\]|([☑☒✓✔✅])|[☐□◻⬜])\uFE0F?\s*/i;
const HEADING = /^(?:#{1,6}\s+|■\s*)(.+)$|^(?:\*\*|__|【)(.+?):?(?:\*\*|__|】):?$|^(.+)[:：]$/;
const RULE = /^(?:[-=_*~─━–—―⸻＝`] ?){3,}$|^[⸻—―─]+$/;
const EMPHASIS = /^(\*\*|__|~~)(.+)\1$/;
const TAB_WIDTH = 4;

interface Line {
  readonly number: number;
  readonly indent: number;
  readonly mark: 'heading' | 'box' | 'bullet' | 'rule' | 'none';
  readonly text: string;
  readonly done: boolean;
}

function readLine(typed: string, index: number): Line {
  const whole = typed.trim();
  const margin = typed.slice(0, typed.length - typed.trimStart().length);
  const indent = margin.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
  const line = { number: index + 1, indent, done: false };
  if (RULE.test(whole)) return { ...line, mark: 'rule', text: whole };

  const [bullet = ''] = whole.startsWith('**') ? [] : (BULLET.exec(whole) ?? []);
  const [box = '', cross, tick] = BOX.exec(whole.slice(bullet.length)) ?? [];
  const rest = whole.slice(bullet.length + box.length);
  const heading = bullet || box ? undefined : HEADING.exec(rest)?.slice(1).find(Boolean);
  const [, emphasis, text = heading ?? rest] = EMPHASIS.exec(heading ?? rest) ?? [];
  if (heading) return { ...line, mark: 'heading', text: text.replace(/[:：]$/, '').trim() };
  const done = Boolean(cross?.trim() || tick) || emphasis === '~~';
  if (box) return { ...line, mark: 'box', text, done };
  return { ...line, mark: bullet ? 'bullet' : 'none', text, done };
}

/** Notes apps drop a heading's style when it is copied, so what follows a line tells too. */
function isHeading(line: Line, next: Line | undefined): boolean {
  if (line.mark === 'heading') return true;
  if (!next || line.mark === 'box' || next.mark === 'heading') return false;
  if (next.mark === 'rule') return line.mark === 'none' && next.number === line.number + 1;
  return next.indent > line.indent || (line.mark === 'none' && next.mark !== 'none');
}

/** Reads pasted text: an item on each line, under headings that name its (sub-)category. */
export function listFromLines(text: string): List {
  const lines = text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(readLine)
    .filter((line) => line.text);
  const entries: Entry[] = [];
  const nothingMore = { notes: '', home: '', doneOn: null, dueDate: null };
  let kind: CategoryKind | null = null;
  let headings: Line[] = [];
  for (const [at, line] of lines.entries()) {
    if (line.mark === 'rule') continue;
    // A bullet heads only what is indented beneath it.
    headings = headings.filter(({ mark, indent }) => mark !== 'bullet' || indent < line.indent);
    if (isHeading(line, lines[at + 1])) {
      const named = kindNamed(line.text);
      kind = named ?? kind;
      headings = named ? [] : [...headings.slice(-1), line];
    } else {
      const subCategory = headings.at(-1)?.text ?? '';
      const done = line.done ? 'yes' : 'no';
      entries.push({
        number: line.number,
        kind,
        subCategory,
        title: line.text,
        done,
        ...nothingMore,
      });
    }
  }
  return listOf(entries, null);
}

/** Whether a file is a note with bullets, boxes or Markdown headings, and no table. */
export function hasListMarks(text: string): boolean {
  return text.split('\n', 50).some((line) => {
    const { mark } = readLine(line, 0);
    return mark === 'bullet' || mark === 'box' || /^#+ /.test(line);
  });
}
