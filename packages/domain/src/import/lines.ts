import type { CategoryKind } from '../categories.ts';
import { textProblem, textRules } from '../text.ts';
import { readLine, type Line } from './line.ts';
import { BARE_ENTRY, joinNotes, withinLimits, type Entry, type List } from './list.ts';
import { kindNamed, sameness } from './words.ts';

/** A line with what stands above it: the headings, outermost first, and the item that it is part of. */
interface Placed {
  readonly line: Line;
  readonly kind: CategoryKind | null;
  readonly path: readonly string[];
  readonly partOf: string;
}

const DEEPEST_MARKDOWN_HEADING = 6;
/** How many of its headings a sub-category's name can hold. */
const LONGEST_PATH = 3;

/** One stray space is no indentation. */
const isIndented = (line: Line, under: Line): boolean => line.indent > under.indent + 1;
const nameOf = ({ text }: Line): string => text.replace(/[:：]$/, '').trim();

/** Notes apps drop a heading's style when it is copied, so what follows a line tells too. */
function looksLikeHeading(line: Line, next: Line | undefined, isMarkedList: boolean): boolean {
  // A heading has no place for a date, a tick, a link or a whole paragraph.
  if (line.dueDate || line.done || line.notes) return false;
  if (textProblem(textRules.subCategoryName, nameOf(line))) return false;
  if (line.mark === 'heading') return true;
  if (!next || line.mark === 'box') return false;
  if (next.mark === 'rule') return line.mark === 'none' && next.number === line.number + 1;
  const isAboveMarks = isMarkedList && (next.mark === 'bullet' || next.mark === 'box');
  return isIndented(next, line) || (line.mark === 'none' && isAboveMarks);
}

/** A heading ends at the next one that is no deeper. */
function depthOf({ typed, indent, mark }: Line): number {
  const hashes = /^#+(?=\s)/.exec(typed)?.[0].length;
  return hashes ?? DEEPEST_MARKDOWN_HEADING + 1 + indent * 2 + (mark === 'bullet' ? 1 : 0);
}

function place(lines: readonly Line[], headings: ReadonlySet<Line>): Placed[] {
  const placed: Placed[] = [];
  let kind: CategoryKind | null = null;
  let open: { heading: Line; depth: number; endsWithIndent: boolean }[] = [];
  let outerItem: Line | undefined;
  for (const [at, line] of lines.entries()) {
    open = open.filter(
      ({ heading, endsWithIndent }) => !endsWithIndent || isIndented(line, heading),
    );
    if (!headings.has(line)) {
      if (!outerItem || !isIndented(line, outerItem)) outerItem = line;
      const path = open.slice(-LONGEST_PATH).map(({ heading }) => nameOf(heading));
      const partOf = outerItem === line ? '' : outerItem.text.slice(0, textRules.itemTitle.max);
      placed.push({ line, kind, path, partOf });
      continue;
    }
    const next = lines[at + 1] ?? line;
    // Of two like headings in a row, the first is the outer one.
    const isOuter = headings.has(next) && depthOf(next) === depthOf(line);
    const depth = depthOf(line) - (isOuter ? 0.5 : 0);
    const endsWithIndent = line.mark !== 'heading' && isIndented(next, line);
    const named = kindNamed(nameOf(line));
    const outer = open.filter((each) => each.depth < depth);
    kind = named ?? kind;
    open = named ? [] : [...outer, { heading: line, depth, endsWithIndent }];
    outerItem = undefined;
  }
  return placed;
}

/** Tells whether a line's name is also used with another meaning, such as under other headings. */
function ambiguity(
  placed: readonly Placed[],
  name: (each: Placed) => string,
  meaning: (each: Placed) => string,
): (each: Placed) => boolean {
  const meanings = new Map<string, Set<string>>();
  for (const each of placed) {
    const key = sameness(name(each));
    meanings.set(key, (meanings.get(key) ?? new Set<string>()).add(sameness(meaning(each))));
  }
  return (each) => meanings.get(sameness(name(each)))?.size !== 1;
}

/** The kitchen's "Drawers" and the bedroom's stay apart, or one's items would pass for repeats. */
function entriesOf(placed: readonly Placed[]): Entry[] {
  const innermost = ({ path }: Placed): string => path.at(-1) ?? '';
  const wholePath = ({ path }: Placed): string => path.join(' · ');
  const sharesHeading = ambiguity(placed, innermost, wholePath);
  const sharesTitle = ambiguity(
    placed,
    (each) => `${wholePath(each)} · ${each.line.text}`,
    ({ partOf }) => partOf,
  );
  return placed.map((each) => {
    const { number, text, notes, done, doneOn, dueDate } = each.line;
    return {
      ...BARE_ENTRY,
      number,
      kind: each.kind,
      subCategory: sharesHeading(each) ? wholePath(each) : innermost(each),
      title: text,
      notes: joinNotes(sharesTitle(each) ? each.partOf : '', notes),
      done: done ? 'yes' : 'no',
      doneOn,
      dueDate,
    };
  });
}

export const splitLines = (text: string): string[] => text.split(/\r\n|[\n\r\u2028\u2029]/);

/**
 * Reads a note: an item on each line, under headings that name its category or sub-category.
 * `isHeading` holds the user's own word on a line, by its number.
 */
export function listFromLines(text: string, isHeading?: ReadonlyMap<number, boolean>): List {
  const all = splitLines(text).flatMap((typed, at) => (typed.trim() ? [readLine(typed, at)] : []));
  const isMarkedList = all.some(({ isListed }) => isListed);
  const headings = all.filter(
    (line, at) =>
      line.text &&
      (isHeading?.get(line.number) ?? looksLikeHeading(line, all[at + 1], isMarkedList)),
  );
  const worded = all.filter((line) => line.text);
  return withinLimits({
    entries: entriesOf(place(worded, new Set(headings))),
    headings: headings.map((line) => ({ number: line.number, text: nameOf(line) })),
    leftOut: all
      .filter((line) => !line.text)
      .map(({ number, typed }) => ({ number, cause: 'no_title', text: typed })),
    question: null,
  });
}
