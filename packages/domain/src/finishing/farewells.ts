import type { Farewell, Journey } from '../journey.ts';
import type { Edit } from '../records.ts';
import { cleanText, textRules } from '../text.ts';

type Identified = Pick<Farewell, 'id'>;

export function findFarewell({ farewells }: Journey, id: string): Farewell | undefined {
  return farewells.find((farewell) => farewell.id === id);
}

export function addFarewell(
  journey: Pick<Journey, 'id'>,
  { id, line, madeAt }: Omit<Farewell, 'photo'>,
): Edit[] {
  const set = { planId: journey.id, line: cleanText(textRules.farewellLine, line), madeAt };
  return [{ type: 'farewell', id, set }];
}

export function rewriteFarewell({ id }: Identified, line: string): Edit[] {
  return [{ type: 'farewell', id, set: { line: cleanText(textRules.farewellLine, line) } }];
}

export function deleteFarewell({ id }: Identified): Edit[] {
  return [{ type: 'farewell', id, set: { deleted: true } }];
}
