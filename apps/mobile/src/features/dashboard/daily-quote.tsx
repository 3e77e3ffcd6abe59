import { useLingui } from '@lingui/react/macro';
import { quoteOfDay, type Day } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, Stack, Text } from '@/ui';
import { bundledQuotes } from './bundled-quotes';
import { useServerQuotes } from './use-server-quotes';

export function DailyQuote({ today }: { today: Day }): ReactElement | undefined {
  const { t } = useLingui();
  const serverQuotes = useServerQuotes(today);
  const own = quoteOfDay(bundledQuotes, today);
  const quote =
    quoteOfDay(serverQuotes ?? [], today) ??
    (own && { text: t(own), sourceBook: t`Home Tidying Organizer` });
  const undecided = serverQuotes === null;
  return (
    quote && (
      <Stack gap="sm" aria-hidden={undecided} style={[styles.quote, undecided && styles.placeOnly]}>
        <Text variant="quote" centered>
          {quote.text}
        </Text>
        <Text variant="small" color="soft" centered>
          {quote.sourceBook}
        </Text>
      </Stack>
    )
  );
}

const styles = StyleSheet.create({ quote: { padding: space.lg }, placeOnly: { opacity: 0 } });
