import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Button, EmptyScreen } from '@/ui';
import { openTab } from './journey-links';

/** For a link to a part of the checklists that is gone, or never was. */
export function NoLongerAvailable(): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyScreen
      icon="search-x"
      title={t`No longer available`}
      body={t`It may have been deleted, here or on another device.`}
    >
      <Button label={t`Go to your checklists`} onPress={() => openTab('/checklists')} />
    </EmptyScreen>
  );
}
