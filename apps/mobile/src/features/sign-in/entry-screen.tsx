import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, size, Stack } from '@/ui';

/** A screen on the way in: one short form, kept narrow in a wide window. */
export function EntryScreen({ children, ...props }: ComponentProps<typeof Screen>): ReactElement {
  return (
    <Screen centered {...props}>
      <Stack gap="xl" style={styles.form}>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
});
