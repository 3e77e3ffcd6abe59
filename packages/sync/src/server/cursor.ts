/** How far a device has pulled. The epoch changes when a backup is restored, and versions start over. */
export interface Position {
  readonly epoch: string;
  readonly version: number;
}

export function cursorAt({ epoch, version }: Position): string {
  return `${epoch}.${version}`;
}

/** The version in a cursor, or null when it is not from this history. */
export function versionAt(cursor: string | null, head: Position): number | null {
  if (cursor === null) return 0;
  const [, epoch, digits] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  const version = Number(digits);
  return epoch === head.epoch && version <= head.version ? version : null;
}
