import { isDay, type Day } from '../days.ts';

const BULLET =
  /^(?:[-*+–—](?:\s+|$|(?=\D))|[•◦▪▫‣⁃·・●○①-⑳]\s*|[(（]?[\d０-９]{1,4}[.)．）、](?!\d)\s*)/;
const BOX = /^(?:\[(?:([x✓])|[ />-]?)\](?!\()|([☑☒✓✔✅])|[☐□◻⬜])\uFE0F?\s*/i;
const HEADING = /^(?:#{1,6}\s+|■\s*)(.+)$|^(?:\*\*|__|【)([^*]+?):?(?:\*\*|__|】):?$|^(.+)[:：]$/;
const RULE = /^(?:[-=_*~─━–—―⸻＝`] ?){3,200}$|^[⸻—―─]+$/;
const STRUCK = /^~~[^~]+~~$/;
/** How a spreadsheet saves a lone column's cell that has a comma in it. */
const QUOTED = /^"((?:[^"]|""){1,2000})"$/;
const TAB_WIDTH = 4;

// Markdown's marks within a line, and the dates that Obsidian's plug-ins and TaskPaper add to one.
const EMPHASIS = /(\*\*|__|~~|==|`)(\S(?:.{0,200}?\S)??)\1/g;
const ITALICS = /(^|\s)([*_])([^\s*_](?:[^*_]{0,200}[^\s*_])?)\2(?=$|[\s,.;:!?])/g;
const LINK = /!?\[([^[\]]{1,200})\]\(([^\s()]{1,1000})\)/g;
const WIKI_LINK = /\[\[(?:[^[\]|]{1,200}\|)?([^[\]|]{1,200})\]\]/g;
const DUE = /(?:📅\uFE0F? ?|[[(]due:: ?|@due\()(\d{4}-\d\d-\d\d)[\])]?/u;
const DONE_ON = /(?:✅\uFE0F? ?|[[(]completion:: ?|@done\()(\d{4}-\d\d-\d\d)[\])]?/u;
const OTHER_DETAIL =
  /[⏳🛫➕❌📅✅]\uFE0F? ?\d{4}-\d\d-\d\d|🔁 ?every[\w ,]+|[🔺⏫🔼🔽⏬]\uFE0F?/gu;

/** A line of a note, with its marks read and taken off. */
export interface Line {
  readonly number: number;
  readonly typed: string;
  readonly indent: number;
  readonly mark: 'heading' | 'box' | 'bullet' | 'rule' | 'none';
  /** Whether it has a bullet or an empty box. A tick alone also stands in lists without marks. */
  readonly isListed: boolean;
  readonly text: string;
  readonly notes: string;
  readonly done: boolean;
  readonly doneOn: Day | null;
  readonly dueDate: Day | null;
}

function readWords(marked: string): Pick<Line, 'text' | 'notes' | 'doneOn' | 'dueDate'> {
  let text = marked;
  const notes: string[] = [];
  function takeDay(pattern: RegExp): Day | null {
    const [found = '', day = ''] = pattern.exec(text) ?? [];
    if (!isDay(day)) return null;
    text = text.replace(found, '');
    return day;
  }
  function toNotes(note: string, inItsPlace: string): string {
    notes.push(note.trim());
    return inItsPlace;
  }
  const days = { dueDate: takeDay(DUE), doneOn: takeDay(DONE_ON) };
  text = text
    .replace(OTHER_DETAIL, (detail) => toNotes(detail, ''))
    .replace(WIKI_LINK, '$1')
    .replace(LINK, (_, words: string, address: string) => toNotes(address, words))
    .replace(EMPHASIS, '$2')
    .replace(ITALICS, '$1$3');
  const closedUp = text === marked ? text : text.replace(/ {2,}/g, ' ');
  return { ...days, text: closedUp.trim(), notes: notes.join('\n') };
}

export function readLine(untrimmed: string, index: number): Line {
  const typed = untrimmed.trim();
  const margin = untrimmed.slice(0, untrimmed.length - untrimmed.trimStart().length);
  const indent = margin.replaceAll('\t', ' '.repeat(TAB_WIDTH)).replaceAll('\u3000', '  ').length;
  const line = { number: index + 1, typed, indent, done: false, isListed: false };
  if (RULE.test(typed)) return { ...line, ...readWords(''), mark: 'rule' };

  const whole = QUOTED.exec(typed)?.[1]?.replaceAll('""', '"') ?? typed;
  const [bullet = ''] = whole.startsWith('**') ? [] : (BULLET.exec(whole) ?? []);
  const [box = '', cross, tick] = BOX.exec(whole.slice(bullet.length)) ?? [];
  const rest = whole.slice(bullet.length + box.length);
  const heading = bullet || box ? undefined : HEADING.exec(rest)?.slice(1).find(Boolean);
  if (heading) return { ...line, ...readWords(heading), mark: 'heading' };

  const words = readWords(rest);
  const done = Boolean(cross ?? tick ?? words.doneOn) || STRUCK.test(rest);
  const unboxed = bullet ? 'bullet' : 'none';
  const isListed = Boolean(bullet || (box && !done));
  return { ...line, ...words, mark: box ? 'box' : unboxed, done, isListed };
}

/** Whether a text is a note with bullets, boxes or headings. */
export function hasListMarks(text: string): boolean {
  return text.split('\n', 50).some((line) => {
    const { mark } = readLine(line.slice(0, 100), 0);
    return mark !== 'none' && mark !== 'rule';
  });
}
