import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Notice } from '@/ui';

export function LockedNotice(): ReactElement {
  const { t } = useLingui();
  return (
    <Notice
      icon="lock"
      title={t`Finish the previous category first`}
      body={t`You can look ahead for now. Each category makes the choices in the next one easier.`}
    />
  );
}
