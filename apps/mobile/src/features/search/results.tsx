import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { noteExcerpt, type Search, type SearchEntry } from '@tidy/domain/search';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { categoryName, openItem } from '@/features/journey';
import { Button, RowGroup, size, space, Stack, Text, Touchable } from '@/ui';

/** About what shows above a keyboard. Drawing more for each keystroke would only slow it. */
const FIRST_ROWS = 6;
const MORE_ROWS = 30;

interface ResultsProps {
  search: Search;
  query: string;
}

export function Results({ search, query }: ResultsProps): ReactElement {
  const { t } = useLingui();
  const [more, setMore] = useState({ query, rows: FIRST_ROWS });
  const rows = more.query === query ? more.rows : FIRST_ROWS;
  const found = search(query);
  return (
    <Stack gap="sm">
      <Text variant="label" color="soft" role="status" aria-live="polite">
        {plural(found.length, { 0: 'Nothing found', one: '# item', other: '# items' })}
      </Text>
      {found.length === 0 ? (
        <Text color="soft">{t`Try fewer words, or a part of one.`}</Text>
      ) : (
        <RowGroup>
          {found.slice(0, rows).map((entry, place) => (
            // Keyed by place, so that a row which stays only changes its words.
            <Result key={place} entry={entry} excerpt={noteExcerpt(entry, query)} />
          ))}
        </RowGroup>
      )}
      {found.length > rows && (
        <Button
          variant="quiet"
          label={t`Show more`}
          onPress={() => setMore({ query, rows: rows + MORE_ROWS })}
        />
      )}
    </Stack>
  );
}

interface ResultProps {
  entry: SearchEntry;
  excerpt: string | null;
}

const Result = memo(function Result({ entry: { item, kind, title }, excerpt }: ResultProps) {
  const { t } = useLingui();
  const { home } = item;
  return (
    <Touchable onPress={() => openItem(item)} style={styles.result}>
      <Text variant="label" color={kind}>
        {categoryName(kind)}
      </Text>
      <Text>{title}</Text>
      {home !== '' && <Text variant="small" color="soft">{t`Where it lives: ${home}`}</Text>}
      {excerpt !== null && (
        <Text variant="small" color="soft" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  result: { minHeight: size.row, paddingHorizontal: space.lg, paddingVertical: space.md },
});
