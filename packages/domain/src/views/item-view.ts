import type { Day } from '../days.ts';
import type { Item, Photo } from '../journey.ts';
import { addedFields, isRenamed, type RecordOf } from '../records.ts';
import { byId, viewPlain } from './tree.ts';

type ItemRecord = RecordOf<'item'>;
type Photos = readonly RecordOf<'photo'>[];

const NO_PHOTOS: Photos = [];

const isoTime = (epochMs: number | undefined): string | null =>
  epochMs === undefined ? null : new Date(epochMs).toISOString();

function viewPhotos(records: Photos): Photo[] {
  return records
    .map(viewPlain)
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt) || byId(a, b));
}

// A photo's record never changes, so comparing ids is enough.
const showsPhotos = ({ photos }: Item, records: Photos): boolean =>
  photos.length === records.length &&
  (photos.length === 0 || records.every(({ id }) => photos.some((photo) => photo.id === id)));

function derive(record: ItemRecord, dueDate: Day, photos: Photos): Item {
  const { id, fields, stamps } = record;
  const times = Object.values(stamps);
  return {
    id,
    subCategoryId: fields.subCategoryId,
    title: fields.title,
    templateKey: fields.templateKey,
    isCustom: fields.templateKey === null,
    renamed: isRenamed(record),
    notes: fields.notes,
    home: fields.home ?? addedFields.item.home,
    done: fields.done,
    doneAt: fields.done ? (fields.doneAt ?? isoTime(stamps.done)) : null,
    doneBy: fields.done && stamps.doneBy === stamps.done ? (fields.doneBy ?? null) : null,
    assigneeId: fields.assigneeId ?? null,
    noneOwned: fields.done && fields.noneOwned,
    dueDate,
    dueDateEdited: fields.dueDate !== null,
    reminderOn: fields.reminderOn,
    order: fields.order,
    updatedAt: times.length > 0 ? isoTime(Math.max(...times)) : null,
    photos: viewPhotos(photos),
  };
}

// An unchanged record keeps its view, so a tick redraws one row and not thousands.
const lastViews = new WeakMap<ItemRecord, { item: Item }>();

export function viewItem(record: ItemRecord, dueDate: Day, photos = NO_PHOTOS): Item {
  let last = lastViews.get(record);
  if (!last || !showsPhotos(last.item, photos)) {
    last = { item: derive(record, dueDate, photos) };
    lastViews.set(record, last);
  }
  // A re-plan changes this one field of thousands of items.
  if (last.item.dueDate !== dueDate) last.item = { ...last.item, dueDate };
  return last.item;
}
