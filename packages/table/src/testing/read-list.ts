import { guessSource, listFrom } from '@tidy/domain/import';
import { gridsOfFile, gridsOfText } from '../index.ts';

const today = '2027-03-01';

/** Reads a text as if it was pasted, and bytes as a file. */
export async function sourceOf(input) {
  const contents = await (typeof input === 'string' ? gridsOfText(input) : gridsOfFile(input));
  return 'problem' in contents ? contents : guessSource(contents, today);
}

export const listOf = (source, timeZone = 'UTC') => listFrom(source, { today, timeZone });

export const readList = async (input, timeZone?) => listOf(await sourceOf(input), timeZone);
