import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { failureMessage } from '@/data/failure-message';
import { useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { useUnsentWork } from '@/data/unsent-work';
import { download } from '@/platform/sharing/download';
import { Button, Failure, Notice, Sheet, Text } from '@/ui';

/** The button that downloads everything, beneath whatever the file would lack. */
export function Download({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const { t } = useLingui();
  const { api } = useRemoteClient();
  const { changes, photos } = useUnsentWork('own');
  const unsent = changes + photos;
  const request = useRequest((error) =>
    hasErrorCode(error, 'rate_limited')
      ? t`You have downloaded this several times. Try again in an hour.`
      : failureMessage(error),
  );
  const [begun, setBegun] = useState(false);

  async function begin(): Promise<void> {
    setBegun(false);
    await download((await api('POST /api/me/export')).url);
    setBegun(true);
  }

  return (
    <>
      {unsent > 0 && (
        <Notice
          tone="late"
          title={plural(unsent, {
            one: '# change or photo would be missing',
            other: '# changes or photos would be missing',
          })}
          body={t`The file holds only what has reached the server. Connect, and wait for this note to go.`}
        />
      )}
      <Failure reason={request.failure} />
      <Button
        label={t`Download my data`}
        icon="download"
        variant={variant}
        busy={request.busy}
        onPress={() => request.run(begin)}
      />
      {begun && (
        <Text variant="small" color="soft" centered role="status">
          {t`Your browser is saving the file. Look in its downloads.`}
        </Text>
      )}
    </>
  );
}

export function DownloadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <Sheet title={t`Download everything`} onClose={onClose}>
      <Text color="soft">{t`One ZIP file with your profile, checklists, notes, photos, posts and comments. The checklists also come as a spreadsheet.`}</Text>
      <Download variant="primary" />
    </Sheet>
  );
}
