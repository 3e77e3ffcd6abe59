import { msg } from '@lingui/core/macro';
import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { i18n } from '@/i18n';
import { Button, Column, EmptyState, themedStyles } from '@/ui';

/** Stands in for the whole app, so it relies on none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <Column>
        <EmptyState
          icon="circle-alert"
          title={i18n.t(msg`Something went wrong`)}
          body={i18n.t(msg`Your checklists and notes are still on this device.`)}
        >
          <Button label={i18n.t(msg`Try again`)} onPress={() => void retry()} />
        </EmptyState>
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.paper },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
