import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useLingui();
  const title = t`There is nothing here`;
  return (
    <Screen title={title} centered>
      <EmptyState icon="search-x" title={title} body={t`The link may be old or incomplete.`}>
        <Button label={t`Go to Home`} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
