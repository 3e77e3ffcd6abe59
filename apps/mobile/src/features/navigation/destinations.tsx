import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openTab } from '@/features/journeys';
import { Icon, size, space, Text, Touchable, useHasLargeText } from '@/ui';

/** `sections` are the first path segments of the screens that belong to a destination. */
const destinations = [
  {
    href: '/',
    label: msg`Home`,
    icon: 'house',
    sections: ['', 'plan', 'sitting', 'notifications', 'library'],
  },
  {
    href: '/checklists',
    label: msg`Checklists`,
    icon: 'list-checks',
    sections: ['checklists', 'items', 'share', 'reorder', 'search', 'bags', 'import', 'print'],
  },
  {
    href: '/community',
    label: msg`Community`,
    icon: 'users',
    sections: ['community', 'posts', 'users'],
  },
  {
    href: '/profile',
    label: msg`Profile`,
    icon: 'circle-user',
    sections: [
      'profile',
      'farewells',
      'settings',
      'account',
      'together',
      'journeys',
      'calendar',
      'pages',
    ],
  },
] as const;

export function Destinations({ vertical }: { vertical?: boolean }): ReactElement {
  const { t } = useLingui();
  // Four large names do not fit side by side, so then only the open one shows.
  const crowded = useHasLargeText() && !vertical;
  const [, section = ''] = usePathname().split('/');
  return (
    <View
      role="tablist"
      aria-label={t`Main sections`}
      style={vertical ? styles.column : styles.row}
    >
      {destinations.map(({ href, label, icon, sections }) => {
        const selected = sections.some((name) => name === section);
        const color = selected ? 'accent' : 'soft';
        return (
          <Touchable
            key={href}
            role="tab"
            aria-label={t(label)}
            aria-selected={selected}
            onPress={() => openTab(href)}
            style={[styles.destination, !vertical && styles.share, crowded && styles.narrow]}
          >
            <Icon name={icon} color={color} size="large" />
            {(selected || !crowded) && (
              <Text variant="caption" color={color} style={selected && styles.selected}>
                {t(label)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: space.md },
  destination: {
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingVertical: space.md,
  },
  share: { flexGrow: 1, flexBasis: 'auto', minWidth: '25%' },
  narrow: { minWidth: size.touch },
  selected: { fontWeight: '600' },
});
