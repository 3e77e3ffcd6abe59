import type {
  bagView,
  categoryView,
  checkUpView,
  farewellView,
  itemView,
  journeyView,
  photoView,
  sittingView,
  subCategoryView,
} from './schemas/journey.ts';

export type Journey = typeof journeyView.infer;
export type Category = typeof categoryView.infer;
export type SubCategory = typeof subCategoryView.infer;
export type Item = typeof itemView.infer;
export type Photo = typeof photoView.infer;
export type Sitting = typeof sittingView.infer;
export type Bag = typeof bagView.infer;
export type CheckUp = typeof checkUpView.infer;
export type Farewell = typeof farewellView.infer;
export type CategoryStatus = Category['status'];
