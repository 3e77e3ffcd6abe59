import { useLingui } from '@lingui/react/macro';
import type { PageName } from '@tidy/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, size, space, Text, Touchable } from '@/ui';

export function PageLinks(): ReactElement {
  const { t } = useLingui();
  const pages: [PageName, string][] = [
    ['rules', t`Community rules`],
    ['privacy', t`Privacy`],
    ['contact', t`Contact`],
  ];
  return (
    <Inline gap="xs" centered>
      {pages.map(([name, label]) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => router.navigate(`/pages/${name}`)}
          style={styles.link}
        >
          <Text variant="small" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.sm },
});
