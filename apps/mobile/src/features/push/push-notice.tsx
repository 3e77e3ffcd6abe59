import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactElement } from 'react';
import { useRequest } from '@/data/request';
import { openAppSettings } from '@/platform/images/image-picker';
import { Button, Notice } from '@/ui';
import { allowPushes, refreshPushes, usePushStatus } from './device-pushes';

/** What keeps pushes from this device, and the way past it. Nothing while they arrive. */
export function PushNotice(): ReactElement | null {
  const { t } = useLingui();
  const status = usePushStatus();
  const request = useRequest();
  useEffect(() => void refreshPushes(), []);

  const action = (label: string, run: () => Promise<void>) => (
    <Button
      label={label}
      variant="secondary"
      busy={request.busy}
      onPress={() => request.run(run)}
    />
  );

  switch (status) {
    case 'unknown':
    case 'granted':
      return null;
    case 'undecided':
      return (
        <Notice
          icon="bell"
          title={t`Notifications are off on this device`}
          body={t`Turn them on to hear when an item is due, or someone replies.`}
        >
          {action(t`Turn on notifications`, allowPushes)}
        </Notice>
      );
    case 'denied':
      return (
        <Notice
          tone="late"
          icon="bell-off"
          title={t`Notifications are blocked on this device`}
          body={
            openAppSettings
              ? t`Reminders still appear under the bell on Home. To be alerted too, allow notifications in the system’s settings.`
              : t`Reminders still appear under the bell on Home. To be alerted too, choose the icon beside this page’s address and allow notifications.`
          }
        >
          {openAppSettings
            ? action(t`Open settings`, openAppSettings)
            : action(t`Check again`, refreshPushes)}
        </Notice>
      );
    case 'unregistered':
      return (
        <Notice
          tone="late"
          icon="bell-off"
          title={t`Notifications cannot reach this device yet`}
          body={t`Setting them up needs a connection. We will keep trying.`}
        >
          {action(t`Try again`, refreshPushes)}
        </Notice>
      );
    case 'needs-install':
      return (
        <Notice
          icon="share"
          title={t`Add this app to your Home Screen`}
          body={t`An iPhone or iPad shows its notifications only then. Choose Share, then Add to Home Screen, and turn them on in the app’s Settings.`}
        />
      );
    case 'unsupported':
      return (
        <Notice
          icon="bell-off"
          title={t`Notifications are not available in this browser`}
          body={t`Reminders still appear under the bell on Home.`}
        />
      );
  }
}
