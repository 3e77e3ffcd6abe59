import { useLingui } from '@lingui/react/macro';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button, EmptyScreen } from '@/ui';

export function MigrationFailedScreen({ retry }: { retry: () => void }): ReactElement {
  const { t } = useLingui();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <EmptyScreen
      icon="circle-alert"
      title={t`This device’s storage cannot be opened`}
      body={t`Check that it has some free space and that it lets this app store data.`}
    >
      <Button label={t`Try again`} icon="refresh-cw" onPress={retry} />
    </EmptyScreen>
  );
}
