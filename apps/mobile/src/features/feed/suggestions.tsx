import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useRemote } from '@/data/remote';
import { PersonRow } from '@/features/community';
import { Section } from '@/ui';

export function Suggestions(): ReactElement | null {
  const { t } = useLingui();
  const people = useRemote('GET /api/suggestions').data?.items ?? [];
  if (people.length === 0) return null;
  return (
    <Section title={t`People to follow`}>
      {people.map((person) => (
        <PersonRow key={person.id} person={person} />
      ))}
    </Section>
  );
}
