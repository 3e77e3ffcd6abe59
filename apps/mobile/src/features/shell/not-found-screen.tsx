import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyScreen } from '@/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyScreen
      icon="search-x"
      title={t`There is nothing here`}
      body={t`The link may be old or incomplete.`}
    >
      <Button label={t`Go to Home`} onPress={() => router.replace('/')} />
    </EmptyScreen>
  );
}
