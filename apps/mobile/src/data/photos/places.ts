import { findFarewell, findItem, itemsOf, type Journey, type Photo } from '@tidy/domain';

/** Where a photo belongs: before or after an item, or on a page of the farewell album. */
type PhotoPlace =
  | (Readonly<Pick<Photo, 'itemId' | 'phase'>> & { readonly farewellId?: undefined })
  | { readonly farewellId: string; readonly itemId?: undefined; readonly phase?: undefined };

export type PlacedPhoto = PhotoPlace & Readonly<Pick<Photo, 'id' | 'takenAt' | 'width' | 'height'>>;

/** The uploaded photos of a place's item or farewell. Undefined when the journey does not show that. */
export function photosAt(journey: Journey, place: PhotoPlace): readonly PlacedPhoto[] | undefined {
  if (place.farewellId === undefined) return findItem(journey, place.itemId)?.item.photos;
  const farewell = findFarewell(journey, place.farewellId);
  return farewell && (farewell.photo ? [farewell.photo] : []);
}

export function uploadedPhotos({ categories, farewells }: Journey): PlacedPhoto[] {
  return [
    ...categories.flatMap(itemsOf).flatMap(({ photos }) => photos),
    ...farewells.flatMap(({ photo }) => photo ?? []),
  ];
}
