import type { Post } from '@tidy/api';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../context.ts';
import { pageOf, type Page } from '../../../db/paging.ts';
import type { BaseRequest } from '../../../http/handlers.ts';
import { Json } from '../../../http/json.ts';
import { expiryAt } from '../../../http/signed-urls.ts';
import { presentingFor } from '../members/index.ts';
import { presentPost, type SeenPost } from '../posts/index.ts';
import type { FeedRow } from './queries.ts';

/** In bytes, roughly. It holds about 7,000 posts. */
const CACHE_SIZE = 12 * 1024 * 1024;

interface Presented extends Pick<SeenPost, 'id' | 'createdAt'> {
  /** The expiry and origin for which its URLs were signed. */
  signedFor: string;
  json: Json<Post>;
}

/**
 * Most readers are shown the same posts, so each is signed and written out once. The key is the
 * whole row that the database has just given this reader, so nothing stale or hidden can be served.
 */
export function feedPresenter(
  context: Context,
): (rows: FeedRow[], request: BaseRequest) => Json<Page<Post>> {
  const shown = new LRUCache<string, Presented>({
    maxSize: CACHE_SIZE,
    sizeCalculation: ({ json }, seen) => json.bytes.length + seen.length,
  });

  return (rows, request) => {
    const signedFor = `${expiryAt(request.now)} ${request.origin}`;

    function present({ seen }: FeedRow): Presented {
      const known = shown.get(seen);
      if (known?.signedFor === signedFor) return known;
      const post = readPost(seen);
      const json = Json.of(presentPost(post, presentingFor(context, request)));
      const presented = { id: post.id, createdAt: post.createdAt, signedFor, json };
      shown.set(seen, presented);
      return presented;
    }

    return Json.page(pageOf(rows.map(present), ({ json }) => json));
  };
}

/** Like any row, it is taken to have the columns that its statement names. */
const parseRow: (json: string) => Omit<SeenPost, 'createdAt'> & { createdAt: string } = JSON.parse;

function readPost(seen: string): SeenPost {
  const post = parseRow(seen);
  return { ...post, createdAt: new Date(post.createdAt) };
}
