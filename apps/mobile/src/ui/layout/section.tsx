import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../text';
import { Stack } from './stack';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="soft" level={2} style={styles.title}>
      {children}
    </Text>
  );
}

interface SectionProps extends ComponentProps<typeof Stack> {
  title: string;
}

export function Section({ title, children, ...stack }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" {...stack}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
