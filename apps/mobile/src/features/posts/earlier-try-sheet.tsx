import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { Form } from '@/data/forms/use-form';
import { useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { communityFailure, deleteWriting } from '@/features/community';
import { Button, Failure, Sheet, Stack, Text } from '@/ui';
import { EarlierTryArrived } from './earlier-try';

interface EarlierTrySheetProps<Values> {
  kind: 'post' | 'comment';
  form: Form<Values>;
}

/** Asks which version stands. Only the author knows, and the earlier one may have replies by now. */
export function EarlierTrySheet<Values>(props: EarlierTrySheetProps<Values>): ReactElement | null {
  const { kind, form } = props;
  const { t } = useLingui();
  const client = useRemoteClient();
  const request = useRequest(communityFailure);
  if (!(form.error instanceof EarlierTryArrived)) return null;
  const { id } = form.error;

  function sendAsNew(): void {
    form.attempt().write(null);
    form.submit();
  }

  return (
    <Sheet title={t`Already posted`} onClose={form.reset}>
      <Text color="soft">{t`It reached the community as it was before your latest changes.`}</Text>
      <Failure reason={request.failure} />
      <Stack gap="sm">
        <Button
          label={t`Delete it and post this one`}
          busy={request.busy}
          onPress={() => request.run(() => deleteWriting(client, kind, id).then(sendAsNew))}
        />
        <Button
          variant="secondary"
          label={t`Keep it and discard this one`}
          disabled={request.busy}
          onPress={form.discard}
        />
        <Button variant="quiet" label={t`Keep both`} disabled={request.busy} onPress={sendAsNew} />
      </Stack>
    </Sheet>
  );
}
