import { t } from '@lingui/core/macro';
import type { JourneySummary } from '@tidy/api';
import { isolateName, localDay, type Role } from '@tidy/domain';
import { formatDay } from '@/formats/days';

/** The title includes the owner's name, unless the journey is the user's own. */
export function journeyTitle({ name, role, owner, endedAt, createdAt }: JourneySummary): string {
  const ownerName = isolateName(owner.displayName);
  if (role !== 'owner')
    return name ? t`${ownerName}’s journey: ${name}` : t`${ownerName}’s journey`;
  if (name) return name;
  const day = formatDay(localDay(new Date(createdAt)), 'full');
  return endedAt ? t`Your journey from ${day}` : t`Your journey`;
}

export function membershipLabel({
  role,
  endedAt,
}: {
  role: Role;
  endedAt: string | null;
}): string | undefined {
  if (role === 'helper') return t`You’re helping`;
  if (role === 'watcher') return t`You’re watching`;
  return endedAt ? t`An earlier journey` : undefined;
}
