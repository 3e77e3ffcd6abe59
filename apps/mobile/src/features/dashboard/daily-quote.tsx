import { useLingui } from '@lingui/react/macro';
import { quoteOfDay, type Day } from '@tidy/domain';
import type { Language } from '@tidy/domain/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { currentLanguage } from '@/i18n';
import { space, Stack, Text } from '@/ui';
import { bundledQuotes } from './bundled-quotes';
import { useServerQuotes } from './use-server-quotes';

export function DailyQuote({ today }: { today: Day }): ReactElement {
  const { i18n } = useLingui();
  const language = currentLanguage();
  return <QuoteIn key={i18n.locale} language={language} today={today} />;
}

function QuoteIn({ language, today }: { language: Language; today: Day }) {
  const { t } = useLingui();
  const serverQuotes = useServerQuotes(today, language);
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
