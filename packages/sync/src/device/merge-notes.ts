import { diff3Merge, diffIndices } from 'node-diff3';

/** A stretch that both sides changed, as each has it and as it was before. */
interface Clash {
  readonly mine: string[];
  readonly base: string[];
  readonly theirs: string[];
}

const LINES = /[^\n]+|\n/g;
/** A word takes the space before it, so that two texts are never lined up by their spaces. */
const WORDS = / ?[^\s\p{P}]+| ?\p{P}|\s/gu;
const CONTINUES_A_LINE = /^[\s,.;:、。]/;

/** The merged text in pieces: what merges cleanly, and the clashes between. */
function mergeBy(unit: RegExp, mine: string, base: string, theirs: string): (string | Clash)[] {
  const split = (text: string): string[] => text.match(unit) ?? [];
  return diff3Merge(split(mine), split(base), split(theirs)).map(({ ok = [], conflict }) =>
    conflict ? { mine: conflict.a, base: conflict.o, theirs: conflict.b } : ok.join(''),
  );
}

const textsOf = ({ mine, base, theirs }: Clash): [mine: string, base: string, theirs: string] => [
  mine.join(''),
  base.join(''),
  theirs.join(''),
];

/** A lone space does not count as the start of the other side's text: its writer is about to type on. */
const isStartOf = (whole: string, part: string): boolean =>
  whole.startsWith(part) && !/^\s+$/.test(part);

function keepBoth(mine: string, theirs: string): string {
  if (isStartOf(theirs, mine)) return theirs;
  if (isStartOf(mine, theirs)) return mine;
  if (!CONTINUES_A_LINE.test(theirs)) return `${mine}\n${theirs}`;
  return mine.startsWith('\n') && !theirs.startsWith('\n') ? theirs + mine : mine + theirs;
}

/** diff3 also calls it a clash when two changes only touch. Null if they really overlap. */
function joinNeighbours({ mine, base, theirs }: Clash): string | null {
  const changes = [...diffIndices(base, mine), ...diffIndices(base, theirs)]
    .map(({ buffer1: [start, length], buffer2Content }) => ({
      start,
      end: start + length,
      text: buffer2Content.join(''),
    }))
    .sort((a, b) => a.start - b.start || a.end - b.end);
  let joined = '';
  let previous: (typeof changes)[number] | undefined;
  for (const change of changes) {
    if (previous && (change.start < previous.end || change.end === previous.start)) return null;
    joined += base.slice(previous?.end, change.start).join('') + change.text;
    previous = change;
  }
  return joined + base.slice(previous?.end).join('');
}

/** Null when both put other words in the same place, which no mix of the two would do justice. */
function settleWords(clash: Clash): string | null {
  const [mine, base, theirs] = textsOf(clash);
  const rewrote = (side: string): boolean => side !== '' && !side.startsWith(base);
  return (
    joinNeighbours(clash) ?? (rewrote(mine) || rewrote(theirs) ? null : keepBoth(mine, theirs))
  );
}

function settleLines(clash: Clash): string {
  const [mine, base, theirs] = textsOf(clash);
  const words = mergeBy(WORDS, mine, base, theirs).map((piece) =>
    typeof piece === 'string' ? piece : settleWords(piece),
  );
  return words.includes(null) ? keepBoth(mine, theirs) : words.join('');
}

/**
 * Joins two notes that were both written on top of `base`, first line by line and then word by
 * word. Where both added something, both additions stay. Where both rewrote the same words, both
 * versions of that line stay.
 */
export function mergeNotes(mine: string, base: string, theirs: string): string {
  return mergeBy(LINES, mine, base, theirs)
    .map((piece) =>
      typeof piece === 'string' ? piece : (joinNeighbours(piece) ?? settleLines(piece)),
    )
    .join('');
}
