import { hasErrorCode, sendImage, type Api, type Post } from '@tidy/api';
import type { CategoryKind, PhotoPhase, PostType } from '@tidy/domain';
import type { StoredJson } from '@/data/storage/stored-json';
import { newId } from '@/platform/runtime/ids';
import type { Bytes } from '@/platform/storage/file-store';
import { EarlierTryArrived } from './earlier-try';

export interface OutgoingPhoto {
  readonly id: string;
  readonly phase: PhotoPhase | null;
  /** Gives the JPEG to upload. Without it, the server copies its own item photo of this id. */
  readonly jpeg?: () => Promise<Bytes>;
  /** The item photo that the JPEG shows, so that deleting it can find this post. */
  readonly copyOf?: string;
  /** Whatever else decides how the JPEG looks, so that a changed one is never taken as sent. */
  readonly look?: unknown;
}

export interface OutgoingPost {
  readonly type: PostType;
  readonly text: string;
  readonly categoryKind: CategoryKind | null;
  readonly photos: readonly OutgoingPhoto[];
}

/** The last try, which may have reached the server without its reply reaching us. */
interface Attempt {
  readonly content: string;
  readonly id: string;
  readonly photoIds: string[];
  readonly uploaded: number;
}

async function wasPosted(api: Api, { id }: Attempt): Promise<boolean> {
  try {
    await api('GET /api/posts/:id', { params: { id } });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return false;
    throw error;
  }
}

/**
 * Trying again uses the same ids, so it never doubles. Sends nothing, and throws
 * `EarlierTryArrived`, when the post was changed after a try that turns out to have arrived.
 */
export async function sendPost(
  api: Api,
  stored: StoredJson<Attempt>,
  post: OutgoingPost,
): Promise<Post> {
  const { photos, ...words } = post;
  const content = JSON.stringify(post);
  // A covered photo is taken from the screen, which the user may leave during the uploads.
  const jpegs = await Promise.all(photos.map(async ({ jpeg }) => jpeg?.()));
  const earlier = stored.read();
  if (earlier && earlier.content !== content && (await wasPosted(api, earlier))) {
    throw new EarlierTryArrived(earlier.id);
  }
  const attempt =
    earlier?.content === content
      ? earlier
      : {
          content,
          id: newId(),
          photoIds: photos.map(({ id, jpeg }) => (jpeg ? newId() : id)),
          uploaded: 0,
        };
  stored.write(attempt);

  for (const [nth, { phase, copyOf }] of photos.entries()) {
    const [id, jpeg] = [attempt.photoIds[nth], jpegs[nth]];
    if (!id || !jpeg || nth < attempt.uploaded) continue;
    const { url } = await api('POST /api/uploads', {
      body: { id, purpose: 'post', phase, copyOf },
    });
    await sendImage(url, jpeg);
    stored.write({ ...attempt, uploaded: nth + 1 });
  }

  try {
    const body = { id: attempt.id, photoIds: attempt.photoIds, ...words };
    const posted = await api('POST /api/posts', { body });
    stored.write(null);
    return posted;
  } catch (error) {
    // The server lets go of uploads that no post has claimed, so a late retry starts afresh.
    if (hasErrorCode(error, 'not_found', 'invalid_input', 'id_taken')) stored.write(null);
    throw error;
  }
}
