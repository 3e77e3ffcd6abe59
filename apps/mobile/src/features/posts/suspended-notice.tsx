import { useLingui } from '@lingui/react/macro';
import { type ReactElement } from 'react';
import { useUser } from '@/data/session';
import { Notice } from '@/ui';

/** Nothing for a member in good standing. */
export function SuspendedNotice(): ReactElement | null {
  const { t } = useLingui();
  if (!useUser().suspended) return null;
  return (
    <Notice
      tone="late"
      title={t`Your part in the community is paused`}
      body={t`An editor has suspended it. Others can’t see your posts, and you can’t post, comment, encourage or follow. Your checklists and photos work as always.`}
    />
  );
}
