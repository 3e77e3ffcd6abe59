import { useLingui } from '@lingui/react/macro';
import { hasErrorCode, type RouteReply } from '@tidy/api';
import { localDay } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useRemote, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { useToday } from '@/data/today';
import { OfflineNotice, Unloaded } from '@/features/community';
import { spokenDay } from '@/formats/days';
import { goBack } from '@/go-back';
import {
  Button,
  ConfirmDialog,
  Failure,
  Header,
  Row,
  RowGroup,
  Screen,
  showToast,
  Text,
  TopBar,
} from '@/ui';
import { deviceIcon } from './device-icon';

type Device = RouteReply<'GET /api/sessions'>['items'][number];

export function DevicesScreen(): ReactElement {
  const { t } = useLingui();
  const { data, error, refetch } = useRemote('GET /api/sessions');
  const title = t`Signed-in devices`;
  return (
    <Screen title={title} topBar={<TopBar onBack={() => goBack('/settings')} />}>
      {data ? (
        <>
          <Header title={title} below={t`Sign out any that you do not know or no longer use.`} />
          <OfflineNotice />
          <Devices devices={data.items} />
        </>
      ) : (
        <Unloaded error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}

function Devices({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useLingui();
  const { api, forget } = useRemoteClient();
  const today = useToday();
  const request = useRequest();
  const [chosen, setChosen] = useState<Device | 'others'>();
  const others = devices.filter(({ current }) => !current);

  function nameOf({ label }: Device): string {
    // The server names a browser in English: "Chrome on Linux".
    const [, browser, system] = /^(.+) on (.+)$/.exec(label ?? '') ?? [];
    return browser && system ? t`${browser} on ${system}` : (label ?? t`Unnamed device`);
  }

  function lastUse({ lastUsedAt }: Device): string {
    const day = spokenDay(localDay(new Date(lastUsedAt)), today);
    return t`Last used ${day}`;
  }

  async function signOut(which: Device | 'others'): Promise<void> {
    try {
      if (which === 'others') await api('DELETE /api/sessions/others');
      else await api('DELETE /api/sessions/:id', { params: { id: which.id } });
    } catch (error) {
      // One that is no longer there has signed out by itself.
      if (!hasErrorCode(error, 'not_found')) throw error;
    } finally {
      setChosen(undefined);
    }
    for (const { id } of which === 'others' ? others : [which]) forget(id);
    showToast(t`Signed out`);
  }

  const name = typeof chosen === 'object' && nameOf(chosen);
  return (
    <>
      <RowGroup>
        {devices.map((device) => (
          <Row
            key={device.id}
            icon={deviceIcon(device.label)}
            label={nameOf(device)}
            detail={device.current ? t`This device` : lastUse(device)}
            {...(!device.current && {
              onPress: () => setChosen(device),
              action: <Text variant="label" color="accent">{t`Sign out`}</Text>,
            })}
          />
        ))}
      </RowGroup>
      <Failure reason={request.failure} />
      {others.length > 1 && (
        <Button
          label={t`Sign out all others`}
          variant="secondary"
          onPress={() => setChosen('others')}
        />
      )}
      {chosen && (
        <ConfirmDialog
          title={name ? t`Sign out ${name}?` : t`Sign out all other devices?`}
          body={t`Notifications stop there at once. Changes that were not yet sent stay on the device until you sign in there again.`}
          confirmLabel={t`Sign out`}
          busy={request.busy}
          onConfirm={() => request.run(() => signOut(chosen))}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
