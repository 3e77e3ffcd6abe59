import { t } from '@lingui/core/macro';
import type { CategoryKind } from '@tidy/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon, Row, RowGroup, type IconName } from '@/ui';

/** The ways to import and to print, for one category or for the journey. */
export function listLinks(
  kind?: CategoryKind,
): { label: string; icon: IconName; onPress: () => void }[] {
  return [
    {
      label: t`Bring your list`,
      icon: 'folder-input',
      onPress: () => router.navigate(kind ? `/import?into=${kind}` : '/import'),
    },
    {
      label: t`Print a checklist`,
      icon: 'printer',
      onPress: () => router.navigate(kind ? `/print?of=${kind}` : '/print'),
    },
  ];
}

export function ListLinks(): ReactElement {
  return (
    <RowGroup>
      {listLinks().map((link) => (
        <Row key={link.icon} {...link} trailing={<Icon name="chevron-right" color="soft" />} />
      ))}
    </RowGroup>
  );
}
