import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { Form } from '@/data/forms/use-form';
import { useOffline } from '@/data/remote';
import { useUser } from '@/data/session';
import { Button, Text } from '@/ui';
import { EarlierTrySheet } from './earlier-try-sheet';
import { useAfterRules } from './rules-sheet';

/** A screen's footer that posts to the community: who will see it, the button, and Retry. */
export function PostButton<Values>({ form }: { form: Form<Values> }): ReactElement {
  const { t } = useLingui();
  const { suspended } = useUser();
  const offline = useOffline();
  const [start, rulesSheet] = useAfterRules(form.submit);
  const { failure } = form;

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
        disabled={!form.valid || offline || suspended}
        busy={form.busy}
        onPress={start}
      />
      {rulesSheet}
      <EarlierTrySheet kind="post" form={form} />
    </>
  );
}
