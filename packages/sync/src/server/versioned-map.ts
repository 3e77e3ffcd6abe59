interface Versioned {
  readonly id: string;
  readonly version: number;
}

function joined<Entry extends Versioned>(
  earlier: ReadonlyMap<string, Entry>,
  later: Iterable<Entry>,
): Map<string, Entry> {
  const all = new Map(earlier);
  for (const entry of later) {
    all.delete(entry.id);
    all.set(entry.id, entry);
  }
  return all;
}

/**
 * Entries by id, in order of version. It never changes: `with` gives another, which copies only
 * the recent entries and shares the rest, so that a tick need not copy its whole journey.
 */
export class VersionedMap<Entry extends Versioned> {
  #settled: ReadonlyMap<string, Entry> = new Map();
  #settledVersion = 0;
  #recent: ReadonlyMap<string, Entry> = new Map();

  get size(): number {
    let { size } = this.#settled;
    for (const id of this.#recent.keys()) if (!this.#settled.has(id)) size += 1;
    return size;
  }

  get(id: string): Entry | undefined {
    return this.#recent.get(id) ?? this.#settled.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  after(version: number): Entry[] {
    const found: Entry[] = [];
    for (const entry of version < this.#settledVersion ? this.#settled.values() : []) {
      if (entry.version > version && !this.#recent.has(entry.id)) found.push(entry);
    }
    for (const entry of this.#recent.values()) if (entry.version > version) found.push(entry);
    return found;
  }

  /** `later` is in order of version, and all of it is newer than what is here. */
  with(later: readonly Entry[]): VersionedMap<Entry> {
    const last = later.at(-1);
    if (!last) return this;
    const next = new VersionedMap<Entry>();
    // At the square root, copying the recent ones each time costs as much as settling them does.
    if ((this.#recent.size + later.length) ** 2 > this.#settled.size) {
      next.#settled = joined(this.#settled, [...this.#recent.values(), ...later]);
      next.#settledVersion = last.version;
    } else {
      next.#settled = this.#settled;
      next.#settledVersion = this.#settledVersion;
      next.#recent = joined(this.#recent, later);
    }
    return next;
  }
}
