/** Stored journeys refer to these keys, so a key is never changed or reused. */
export interface ItemTemplate {
  readonly key: string;
  readonly title: string;
  readonly tip: string;
}

export interface SubCategoryTemplate {
  readonly key: string;
  readonly name: string;
  readonly items: readonly ItemTemplate[];
}
