import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ApiError, fetchImage, UnreachableError } from '@tidy/api';
import { itemsOf } from '@tidy/domain';
import sharp from 'sharp';
import { newAddress } from '../scripts/harness/member.ts';
import type { RunningServer } from '../scripts/harness/running-server.ts';
import { addItem, addPhoto, addPost, apiOf, createTidiers, type Tidier } from './cast.ts';

const PHOTO_SIDE = 96;
const REST_MS = 100;

/** What the server confirmed to one writer. */
interface Receipts {
  tidier: Tidier;
  notes: Map<string, string>;
  photos: string[];
}

/** A status, `no answer`, or the message of an error that is neither. */
type Failure = number | string;

function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.status;
  return error instanceof UnreachableError ? 'no answer' : String(error);
}

/** Members who keep writing through any trouble, and who keep a receipt for each confirmed write. */
export class WriteLoad {
  /** Each of these texts is a comment that owes a push. */
  readonly comments: string[] = [];
  /** Each of these is owed a sign-in mail. */
  readonly addresses: string[] = [];
  readonly #receipts: Receipts[];
  readonly #postId: string;
  #failures: Failure[] = [];
  #stopping = new AbortController();
  #running: Promise<unknown> = Promise.resolve();

  private constructor(writers: Tidier[], postId: string) {
    this.#receipts = writers.map((tidier) => ({ tidier, notes: new Map(), photos: [] }));
    this.#postId = postId;
  }

  static async prepare(server: RunningServer, writerCount: number): Promise<WriteLoad> {
    const [author, ...writers] = await createTidiers(server, writerCount + 1);
    assert(author);
    return new WriteLoad(writers, await addPost(apiOf(server, author)));
  }

  get changeCount(): number {
    return this.#receipts.reduce((sum, { notes }) => sum + notes.size, 0);
  }

  get photoCount(): number {
    return this.#receipts.reduce((sum, { photos }) => sum + photos.length, 0);
  }

  get failureCount(): number {
    return this.#failures.length;
  }

  start(server: RunningServer): void {
    this.#stopping = new AbortController();
    const { signal } = this.#stopping;
    this.#running = Promise.all(
      this.#receipts.map(async (receipts) => {
        while (!signal.aborted) {
          await this.#write(server, receipts).catch(async (error: unknown) => {
            this.#failures.push(failureOf(error));
            await setTimeout(REST_MS);
          });
        }
      }),
    );
  }

  /** Waits for the requests under way, and demands that all failures so far were of these kinds. */
  async stop(...allowed: Failure[]): Promise<number> {
    this.#stopping.abort();
    await this.#running;
    const failures = this.#failures.splice(0);
    const unexpected = new Set(failures.filter((failure) => !allowed.includes(failure)));
    assert.deepEqual([...unexpected], [], `Writes failed with ${[...unexpected].join(', ')}.`);
    return failures.length;
  }

  /** Demands that the server has every confirmed change, and every confirmed photo whole. */
  async verify(server: RunningServer): Promise<void> {
    await Promise.all(
      this.#receipts.map(async ({ tidier, notes, photos }) => {
        const api = apiOf(server, tidier);
        const journey = await api('GET /api/journeys/:id', { params: { id: tidier.journeyId } });
        const kept = new Map(
          journey.categories.flatMap(itemsOf).map((item) => [item.id, item.notes]),
        );
        for (const [id, text] of notes) assert.equal(kept.get(id), text, 'A change was lost.');
        for (const id of photos) {
          const { url, thumbnailUrl } = await api('GET /api/photos/:id', { params: { id } });
          const { info } = await sharp(await fetchImage(url))
            .raw()
            .toBuffer({ resolveWithObject: true });
          assert.equal(info.width, PHOTO_SIDE);
          await sharp(await fetchImage(thumbnailUrl))
            .raw()
            .toBuffer();
        }
      }),
    );
  }

  async #write(server: RunningServer, { tidier, notes, photos }: Receipts): Promise<void> {
    const api = apiOf(server, tidier);
    const text = randomUUID();
    const itemId = await addItem(api, tidier, text);
    notes.set(itemId, text);
    photos.push(await addPhoto(api, itemId, PHOTO_SIDE));

    const params = { id: this.#postId };
    await api('POST /api/posts/:id/comments', { params, body: { id: randomUUID(), text } });
    this.comments.push(text);
    const email = newAddress();
    await api('POST /api/sign-in', { body: { email } });
    this.addresses.push(email);
    // Keeps each writer under the hourly limit on comments.
    await setTimeout(REST_MS);
  }
}
