import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { stringifyChunked } from '@discoveryjs/json-ext';

async function* withPauses(pieces: Iterable<string>): AsyncIterable<string> {
  for (const piece of pieces) {
    yield piece;
    await setImmediate();
  }
}

/** Makes a long text only as fast as it is read, and lets other requests run between its pieces. */
export function pacedStream(pieces: Iterable<string>): Readable {
  return Readable.from(withPauses(pieces), { objectMode: false });
}

/** A reply that can be too large to write out at once. */
export class StreamedJson<Value> {
  /** Only for the compiler, which checks it against the route's reply. */
  declare readonly value: Value;
  readonly stream: Readable;

  constructor(value: Value) {
    this.stream = pacedStream(stringifyChunked(value));
  }
}
