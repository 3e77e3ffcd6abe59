import { useLingui } from '@lingui/react/macro';
import type { GuestRole } from '@tidy/domain';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/ui';
import { ownRoleDetail } from './role-words';

/** What joining means, for someone who has yet to choose. */
export function InvitationTerms({ name, role }: { name: string; role: GuestRole }): ReactElement {
  const { t } = useLingui();
  return (
    <RowGroup>
      <Row
        icon="list-checks"
        label={t`What you will see`}
        detail={t`${name}’s checklists, with their dates, notes, photos, sittings and bags.`}
      />
      <Row icon="check" label={t`What you can do`} detail={ownRoleDetail(role)} />
      <Row
        icon="lock"
        label={t`What stays private`}
        detail={t`Only ${name} sees the farewell album. The others see your name and picture, but not your e-mail address or your own checklists.`}
      />
    </RowGroup>
  );
}
