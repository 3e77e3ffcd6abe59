import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, usePathname, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, size, space, Text, Touchable } from '@/ui';

/** `sections` are the first path segments of the screens that belong to a destination. */
const destinations = [
  { href: '/', label: msg`Home`, icon: 'house', sections: [''] },
  {
    href: '/checklists',
    label: msg`Checklists`,
    icon: 'list-checks',
    sections: ['checklists', 'items'],
  },
  { href: '/profile', label: msg`Profile`, icon: 'circle-user', sections: ['profile', 'settings'] },
] as const;

export function Destinations({ vertical }: { vertical?: boolean }): ReactElement {
  const { t } = useLingui();
  const [, section = ''] = usePathname().split('/');
  const inTabs = useSegments().some((segment) => segment === '(tabs)');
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
            aria-selected={selected}
            // From above the tabs, or within the same one, going back avoids piling screens up.
            onPress={() => (inTabs && !selected ? router.navigate(href) : router.dismissTo(href))}
            style={[styles.destination, !vertical && styles.share]}
          >
            <Icon name={icon} color={color} size="large" />
            <Text variant="caption" color={color} style={selected && styles.selected}>
              {t(label)}
            </Text>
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
  selected: { fontWeight: '600' },
});
