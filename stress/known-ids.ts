import { randomUUID } from 'node:crypto';
import type { Random } from './random.ts';

const NEWEST = 12;
const OWN_ID = /"id":"([\da-f-]{36})"/;

/** `POST /api/posts/:id/comments` takes a post's id and gives a comment's. */
function kindsIn(route: string): { taken: string; given: string } {
  const kinds = route
    .split('/')
    .slice(2)
    .filter((part) => part !== 'editor' && part !== ':id');
  const singular = (kind = ''): string => kind.replace(/s$/, '');
  return { taken: singular(kinds[0]), given: singular(kinds.at(-1)) };
}

/** The ids of things that exist: one member's own, and everyone's. */
export class KnownIds {
  readonly #own = new Map<string, string[]>();
  readonly #shared: Map<string, string[]>;
  readonly #random: Random;

  constructor(random: Random, shared: Map<string, string[]>) {
    this.#random = random;
    this.#shared = shared;
  }

  add(kind: string, id: string): void {
    for (const ids of [this.#own, this.#shared]) {
      ids.set(kind, [...new Set([id, ...(ids.get(kind) ?? [])])].slice(0, NEWEST));
    }
  }

  learn(route: string, reply: string): void {
    const id = OWN_ID.exec(reply)?.[1];
    const { given } = kindsIn(route);
    if (id && given !== 'journey') this.add(given, id);
  }

  /** Mostly of the kind that the field asks for, and sometimes someone else's or of another kind. */
  pick(route: string, field: string): string {
    const { chance, pick } = this.#random;
    const kind = field === 'id' ? kindsIn(route).taken : field.replace(/Ids?$/, '');
    const creates = field === 'id' && !route.includes(':id');
    if (creates && chance(0.7)) return randomUUID();
    const fitting = (chance(0.7) ? this.#own : this.#shared).get(kind);
    return pick(fitting && chance(0.9) ? fitting : pick([...this.#shared.values()]));
  }
}
