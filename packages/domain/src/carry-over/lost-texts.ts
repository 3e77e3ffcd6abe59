import type { Edit } from '../records.ts';
import type { TextPlace } from '../record-types/text-fields.ts';

/** A text of the earlier journey that cannot be carried over, since the present one has another. */
export interface LostText extends TextPlace {
  readonly text: string;
}

type Texts<Field extends string> = Readonly<Record<Field, string>>;

/** The earlier text of a field, if it differs from the present one and the edit does not set it. */
export function lostText<Field extends TextPlace['field']>(
  { type, id: recordId, set }: Pick<Edit, 'type' | 'id' | 'set'>,
  field: Field,
  was: Texts<NoInfer<Field>>,
  now: Texts<NoInfer<Field>> | undefined,
): LostText[] {
  const text: string = was[field];
  const isLost = now !== undefined && text !== '' && text !== now[field] && !(field in set);
  return isLost ? [{ type, recordId, field, text }] : [];
}
