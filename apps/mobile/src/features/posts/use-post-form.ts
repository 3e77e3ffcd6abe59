import { t } from '@lingui/core/macro';
import { isEmptyPost, textRules } from '@tidy/domain';
import { useForm, type Form } from '@/data/forms/use-form';
import { useRemoteClient } from '@/data/remote';
import { currentSession, useUser } from '@/data/session';
import { openPost } from '@/features/community';
import { openTab } from '@/features/journeys';
import { showToast } from '@/ui';
import { EarlierTryArrived, sendingFailure } from './earlier-try';
import { sendPost, type OutgoingPost } from './send-post';

interface PostFormOptions<Values> {
  draft: string;
  stored: Values;
  toPost: (values: Values) => OutgoingPost;
  /** False while its photos are not yet there to be sent. */
  ready: boolean;
}

/** A form that posts to the community. `PostButton` goes in its screen's footer. */
export function usePostForm<Values extends { text: string }>(
  options: PostFormOptions<Values>,
): Form<Values> {
  const { draft, stored, toPost } = options;
  const userId = useUser().id;
  const { api, refresh } = useRemoteClient();
  const showInLists = (): void =>
    void refresh('GET /api/feed', 'GET /api/users/:id', 'GET /api/users/:id/posts');

  const form: Form<Values> = useForm<Values>({
    draft,
    stored,
    keepsSuggestions: true,
    rules: { text: textRules.postText },
    ready(values) {
      const { type, text, photos } = toPost(values);
      return options.ready && !isEmptyPost(type, text, photos.length);
    },
    async send({ values, attempt }) {
      try {
        const { id, held } = await sendPost(api, attempt(), toPost(values));
        showInLists();
        showToast(held ? t`Sent. An editor will read it before others see it.` : t`Posted`, {
          label: t`View`,
          onPress: () => openPost(id),
        });
      } catch (error) {
        if (error instanceof EarlierTryArrived) showInLists();
        // An upload can outlast a sign-out, and the next person must not be offered its Retry.
        else if (currentSession()?.user.id === userId)
          showToast(t`Your post was not sent`, { label: t`Retry`, onPress: form.submit });
        throw error;
      }
    },
    onSent: () => openTab('/community'),
    explain: sendingFailure,
  });
  return form;
}
