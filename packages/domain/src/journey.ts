import type {
  categoryView,
  farewellView,
  itemView,
  journeyView,
  photoView,
  subCategoryView,
} from './schemas/journey.ts';

export type Journey = typeof journeyView.infer;
export type Category = typeof categoryView.infer;
export type SubCategory = typeof subCategoryView.infer;
export type Item = typeof itemView.infer;
export type Photo = typeof photoView.infer;
export type Sitting = Journey['sittings'][number];
export type Bag = Journey['bags'][number];
export type CheckUp = Journey['checkUps'][number];
export type Farewell = typeof farewellView.infer;
export type CategoryStatus = Category['status'];
