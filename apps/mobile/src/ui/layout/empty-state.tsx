import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../icon';
import type { IconName } from '../icons';
import { Ring } from '../ring';
import { Text } from '../text';
import { space } from '../theme';
import { Stack } from './stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <Stack centered style={styles.empty}>
      <Ring percent={0} size="large">
        <Icon name={icon} color="soft" size="large" />
      </Ring>
      <Text variant="heading" level={1} centered>
        {title}
      </Text>
      <Text color="soft" centered style={styles.body}>
        {body}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl },
  body: { marginBottom: space.sm },
});
