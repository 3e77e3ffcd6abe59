import { useLingui } from '@lingui/react/macro';
import type { CategoryKind } from '@tidy/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMay } from '@/data/journeys';
import { OpeningRow, RowGroup, type IconName } from '@/ui';

interface ListLink {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The ways to import and to print, for one category or for the journey. */
export function useListLinks(kind?: CategoryKind): ListLink[] {
  const { t } = useLingui();
  const bring: ListLink = {
    label: t`Bring your list`,
    icon: 'folder-input',
    onPress: () => router.navigate(kind ? `/import?into=${kind}` : '/import'),
  };
  const print: ListLink = {
    label: t`Print a checklist`,
    icon: 'printer',
    onPress: () => router.navigate(kind ? `/print?of=${kind}` : '/print'),
  };
  return useMay().arrange ? [bring, print] : [print];
}

export function ListLinks(): ReactElement {
  const links = useListLinks();
  return (
    <RowGroup>
      {links.map((link) => (
        <OpeningRow key={link.icon} {...link} />
      ))}
    </RowGroup>
  );
}
