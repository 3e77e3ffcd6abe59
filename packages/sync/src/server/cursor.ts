/** Where a device stands in a journey's writes. A restore renews the epoch. */
export interface Position {
  readonly epoch: string;
  readonly version: number;
}

export function cursorAt({ epoch, version }: Position): string {
  return `${epoch}.${version}`;
}

/** The version that a cursor stands at, or null when it is not from this history. */
export function versionAt(cursor: string | null, head: Position): number | null {
  if (cursor === null) return 0;
  const [, epoch, digits] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  const version = Number(digits);
  return epoch === head.epoch && version <= head.version ? version : null;
}
