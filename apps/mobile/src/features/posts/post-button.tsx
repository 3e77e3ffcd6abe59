import { useLingui } from '@lingui/react/macro';
import type { Post } from '@tidy/api';
import { useEffect, useRef, type ReactElement } from 'react';
import { accountStore } from '@/data/account-store';
import { useOffline, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { currentSession, useUser } from '@/data/session';
import { storedJson } from '@/data/stored-json';
import { communityFailure, openPost } from '@/features/community';
import { openTab } from '@/features/journey';
import { Button, showToast, Text } from '@/ui';
import { useAfterRules } from './rules-sheet';
import { sendPost, type Attempt, type OutgoingPost } from './send-post';

interface PostButtonProps {
  /** Names the draft, whose tries are remembered across restarts. */
  draft: string;
  post: OutgoingPost;
  ready: boolean;
  onPosted: (post: Post) => void;
}

/** A screen's footer that posts to the community: who will see it, the button, and Retry. */
export function PostButton({ draft, post, ready, onPosted }: PostButtonProps): ReactElement {
  const { t } = useLingui();
  const { id: userId, suspended } = useUser();
  const { api, refresh } = useRemoteClient();
  const offline = useOffline();
  const request = useRequest(communityFailure);
  // A toast outlives edits, and even the screen.
  const latest = useRef({ post, ready, shown: true });
  useEffect(() => {
    latest.current = { post, ready, shown: true };
    return () => void (latest.current.shown = false);
  }, [post, ready]);

  async function send(): Promise<void> {
    if (!latest.current.ready) return;
    const attempts = storedJson<Attempt>(accountStore(userId), `attempt.${draft}`);
    const sent = latest.current.post;
    const posted = await sendPost(api, attempts, sent).catch((error: unknown) => {
      // An upload can outlast a sign-out, and the next person must not be offered its Retry.
      if (currentSession()?.user.id === userId)
        showToast(t`Your post was not sent`, {
          label: t`Retry`,
          onPress: () => request.run(send),
        });
      throw error;
    });
    void refresh('GET /api/feed', 'GET /api/users/:id', 'GET /api/users/:id/posts');
    if (!posted)
      return showToast(t`Your earlier try was posted after all, without your latest changes.`);
    latest.current.ready = false;
    // Words typed while the photos were uploading are in no post yet, so their draft stays.
    if (latest.current.post.text === sent.text) onPosted(posted);
    if (latest.current.shown) openTab('/community');
    showToast(posted.held ? t`Sent. An editor will read it before others see it.` : t`Posted`, {
      label: t`View`,
      onPress: () => openPost(posted.id),
    });
  }

  const [start, rulesSheet] = useAfterRules(() => request.run(send));
  const { failure } = request;

  function note(): string {
    if (suspended) return t`The editors have paused your part in the community.`;
    if (offline) return t`You're offline. Your draft is kept, to post when you are connected.`;
    return failure
      ? t`${failure} Your draft is kept.`
      : t`Every member of the community can see this.`;
  }

  return (
    <>
      <Text
        variant="small"
        color={failure && !offline ? 'danger' : 'soft'}
        centered
        aria-live="polite"
      >
        {note()}
      </Text>
      <Button
        icon={failure ? 'refresh-cw' : 'send'}
        label={failure ? t`Retry posting` : t`Post to the community`}
        disabled={!ready || offline || suspended}
        busy={request.busy}
        onPress={start}
      />
      {rulesSheet}
    </>
  );
}
