import type { Day } from '@tidy/domain';
import { guessSource, type Source, type SourceProblem } from '@tidy/domain/import';
import { gridsOfFile, gridsOfText, MAX_TABLE_BYTES, type FileProblem } from '@tidy/table';
import { pickFile } from '@/platform/input/file-picker';

export type Refusal = FileProblem | SourceProblem | { readonly problem: 'unreadable' };

export async function readPasted(text: string, today: Day): Promise<Source | Refusal> {
  const contents = await gridsOfText(text);
  return 'problem' in contents ? contents : guessSource(contents, today);
}

/** Null when the user chooses none. */
export async function readChosenFile(today: Day): Promise<Source | Refusal | null> {
  const file = await pickFile('.csv,.tsv,.txt,.md,.xlsx');
  if (!file) return null;
  if (file.size > MAX_TABLE_BYTES) return { problem: 'too_large' };
  const contents = await gridsOfFile(await file.bytes());
  return 'problem' in contents ? contents : guessSource(contents, today);
}
