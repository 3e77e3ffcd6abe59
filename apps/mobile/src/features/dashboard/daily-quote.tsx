import { useLingui } from '@lingui/react/macro';
import { quoteOfDay, type Day } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, Stack, Text } from '@/ui';
import { bundledQuotes } from './bundled-quotes';

export function DailyQuote({ today }: { today: Day }): ReactElement | undefined {
  const { t } = useLingui();
  const quote = quoteOfDay(bundledQuotes, today);
  return (
    quote && (
      <Stack gap="sm" style={styles.quote}>
        <Text variant="quote" centered>
          {t(quote)}
        </Text>
        <Text variant="small" color="soft" centered>{t`Home Tidying Organizer`}</Text>
      </Stack>
    )
  );
}

const styles = StyleSheet.create({ quote: { padding: space.lg } });
