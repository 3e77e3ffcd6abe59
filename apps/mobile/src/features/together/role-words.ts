import { t } from '@lingui/core/macro';
import type { GuestRole } from '@tidy/domain';

export const roleName = (role: GuestRole): string => (role === 'helper' ? t`Helper` : t`Watcher`);

export function roleDetail(role: GuestRole): string {
  return role === 'helper'
    ? t`Can tick items, write notes and add photos, but cannot re-plan or delete what others added.`
    : t`Can look at everything a helper sees, but cannot change anything.`;
}

export function ownRoleDetail(role: GuestRole): string {
  return role === 'helper'
    ? t`Tick items, write notes and add photos. You cannot re-plan, post, or delete what others added.`
    : t`Follow along. You cannot change or post anything.`;
}
