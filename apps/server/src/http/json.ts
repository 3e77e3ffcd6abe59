import type { Page } from '../db/paging.ts';

const PAGE_START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');

/** A value that is written out already, so that many replies can share the work. */
export class Json<Value> {
  /** Only for the compiler, which checks it against the route's reply. */
  declare readonly value: Value;
  readonly bytes: Buffer;

  private constructor(bytes: Buffer) {
    this.bytes = bytes;
  }

  static of<Value>(value: Value): Json<Value> {
    // For a short text, `Buffer.from` would use a slice of Node's shared pool, and caching that
    // slice would keep the whole pool in memory.
    return new Json(Buffer.from(new TextEncoder().encode(JSON.stringify(value)).buffer));
  }

  static page<Item>({ items, nextCursor }: Page<Json<Item>>): Json<Page<Item>> {
    const parts: Buffer[] = [PAGE_START];
    for (const { bytes } of items) {
      if (parts.length > 1) parts.push(COMMA);
      parts.push(bytes);
    }
    parts.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
    return new Json(Buffer.concat(parts));
  }
}
