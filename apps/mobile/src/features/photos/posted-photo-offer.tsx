import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactElement } from 'react';
import { postedCopies } from '@/data/posted-copies';
import { useOffline, useRemote, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { useUser } from '@/data/session';
import { communityFailure, deleteWriting } from '@/features/community';
import { Button, Notice, showToast } from '@/ui';

interface PostedPhotoOfferProps {
  photoId: string;
  /** Called once the user has chosen, or the server has said that there is no post. */
  onSettled: () => void;
}

/** A post has its own copy of a photo, so deleting the original leaves it up unless asked. */
export function PostedPhotoOffer({
  photoId,
  onSettled,
}: PostedPhotoOfferProps): ReactElement | null {
  const { t } = useLingui();
  const client = useRemoteClient();
  const offline = useOffline();
  const request = useRequest();
  const drawnHere = postedCopies(useUser().id, photoId).read() ?? [];
  const known = useRemote('GET /api/photos/:id/posts', { params: { id: photoId }, query: {} });
  const ids = [...(known.data?.items.map(({ id }) => id) ?? []), ...drawnHere];
  const count = ids.length;
  const neverPosted = known.isSuccess && known.isFetchedAfterMount && count === 0;

  useEffect(() => {
    if (neverPosted) onSettled();
  }, [neverPosted, onSettled]);

  async function deletePosts(): Promise<void> {
    for (const id of ids) await deleteWriting(client, 'post', id);
    onSettled();
    showToast(t`Post deleted`);
  }

  if (count === 0) return null;
  return (
    <Notice
      tone="late"
      title={plural(count, {
        one: 'The photo you deleted is still in a post',
        other: 'The photo you deleted is still in # posts',
      })}
      body={
        request.error === undefined
          ? t`The community can see it there. Deleting a post can’t be undone.`
          : communityFailure(request.error)
      }
    >
      <Button
        variant="danger"
        label={plural(count, { one: 'Delete the post too', other: 'Delete the posts too' })}
        disabled={offline}
        busy={request.busy}
        onPress={() => request.run(deletePosts)}
      />
      <Button variant="secondary" label={t`Leave it up`} onPress={onSettled} />
    </Notice>
  );
}
