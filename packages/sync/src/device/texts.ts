import { textFieldsOf, type Edit, type TextPlace } from '@tidy/domain';

export interface PlacedText extends TextPlace {
  readonly text: string;
}

export const placeKey = ({ recordId, field }: TextPlace): string => `${recordId} ${field}`;

/** The typed texts that an edit sets. */
export function textsIn({ type, id: recordId, set }: Edit): PlacedText[] {
  const values: Readonly<Record<string, unknown>> = set;
  return textFieldsOf(type).flatMap((field) => {
    const text = values[field];
    return typeof text === 'string' ? [{ type, recordId, field, text }] : [];
  });
}
