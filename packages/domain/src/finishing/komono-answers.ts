import { v5 } from 'uuid';
import { KOMONO_TOPICS } from '../choices.ts';
import { komonoQuestions } from '../default-checklist/komono-questions.ts';
import type { ItemTemplate } from '../default-checklist/template.ts';
import { markNoneOwned, untickItem } from '../edits.ts';
import type { Category, Item, Journey } from '../journey.ts';
import { findCategory, itemsOf, roomForItems } from '../journey-queries.ts';
import { orderAfter, type Ordered } from '../order.ts';
import type { Edit } from '../records.ts';

export type KomonoAnswers = NonNullable<Journey['komonoAnswers']>;

export interface KomonoChanges {
  readonly added: readonly ItemTemplate[];
  readonly ruledOut: readonly Item[];
  /** Ruled out before, and back because a "no" has become a "yes". */
  readonly reopened: readonly Item[];
}

const PIECE_NAMESPACE = '5d0c7b0e-6a54-4f1d-9c3b-2e8f41a7d6c9';

/** The same on every device, so that two which answer while apart make one piece between them. */
const pieceId = (journey: Journey, key: string): string =>
  v5(`${journey.id}/${key}`, PIECE_NAMESPACE);

function isUntouched(item: Item, { sittings }: Journey): boolean {
  const { id, done, notes, home, photos, dueDateEdited } = item;
  const hasWork = notes !== '' || home !== '' || photos.length > 0 || dueDateEdited;
  return !done && !hasWork && !sittings.some(({ itemId }) => itemId === id);
}

/**
 * What the answers would do to the list. An answer that stays the same marks nothing again.
 * `spared` names the items with work that only the device knows of, such as an unsent photo.
 */
export function komonoChanges(
  journey: Journey,
  answers: KomonoAnswers,
  spared: readonly string[] = [],
): KomonoChanges {
  const items = journey.categories.flatMap(itemsOf);
  const byKey = new Map(items.map((item) => [item.templateKey, item]));
  const added: ItemTemplate[] = [];
  const ruledOut: Item[] = [];
  const reopened: Item[] = [];
  for (const topic of KOMONO_TOPICS) {
    const { covers, pieces } = komonoQuestions[topic];
    const [was, answer] = [journey.komonoAnswers?.[topic], answers[topic]];
    const keys = [...covers, ...pieces.map(({ key }) => key)];
    const listed = keys.flatMap((key) => byKey.get(key) ?? []);
    if (answer === true) {
      added.push(...pieces.filter(({ key }) => !byKey.has(key)));
      if (was === false) reopened.push(...listed.filter(({ noneOwned }) => noneOwned));
    } else if (answer === false && was !== false) {
      ruledOut.push(...listed.filter((it) => isUntouched(it, journey) && !spared.includes(it.id)));
    }
  }
  return { added: added.slice(0, roomForItems(journey)), ruledOut, reopened };
}

function addPieces(journey: Journey, komono: Category, pieces: readonly ItemTemplate[]): Edit[] {
  const lastAdded = new Map<string, Ordered[]>();
  return pieces.flatMap(({ key, title }): Edit[] => {
    const lists = komono.subCategories;
    const list = lists.find(({ templateKey }) => key.startsWith(`${templateKey}.`)) ?? lists[0];
    if (!list) return [];
    const id = pieceId(journey, key);
    const order = orderAfter(lastAdded.get(list.id) ?? list.items);
    lastAdded.set(list.id, [{ id, order }]);
    // An Undo leaves the piece deleted under this id.
    const set = { subCategoryId: list.id, title, templateKey: key, order, deleted: false };
    return [{ type: 'item', id, set }];
  });
}

export function saveKomonoAnswers({ id }: Journey, komonoAnswers: KomonoAnswers): Edit[] {
  return [{ type: 'plan', id, set: { komonoAnswers } }];
}

export function changeKomono(journey: Journey, changes: KomonoChanges, now: Date): Edit[] {
  const komono = findCategory(journey, 'komono');
  return [
    ...(komono ? addPieces(journey, komono, changes.added) : []),
    ...changes.reopened.flatMap((item) => untickItem(item)),
    ...changes.ruledOut.flatMap((item) => markNoneOwned(item, now)),
  ];
}
