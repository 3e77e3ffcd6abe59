import { useLingui } from '@lingui/react/macro';
import { GUEST_ROLES, type GuestRole } from '@tidy/domain';
import type { ReactElement } from 'react';
import { Stack, Text } from '@/ui';
import { Segmented } from '@/ui/forms/choices';
import { roleDetail, roleName } from './role-words';

interface RoleChoiceProps {
  role: GuestRole;
  onChange: (role: GuestRole) => void;
}

export function RoleChoice({ role, onChange }: RoleChoiceProps): ReactElement {
  const { t } = useLingui();
  return (
    <Stack gap="sm">
      <Segmented
        label={t`Role`}
        options={GUEST_ROLES.map((value) => ({ value, label: roleName(value) }))}
        value={role}
        onChange={onChange}
      />
      <Text color="soft" aria-live="polite">
        {roleDetail(role)}
      </Text>
    </Stack>
  );
}
