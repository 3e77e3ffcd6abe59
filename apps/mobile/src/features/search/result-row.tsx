import { useLingui } from '@lingui/react/macro';
import type { SearchEntry } from '@tidy/domain/search';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { categoryName, openItem } from '@/features/journeys';
import { Divider, size, space, Text, Touchable } from '@/ui';
import { Kept } from './kept';

interface ResultRowProps {
  /** Without one the row is hidden, until a keystroke needs it again. */
  entry: SearchEntry | undefined;
  excerpt: string | null;
  first: boolean;
}

// Most of a row's lines stay as they are when another item takes its place.
const Line = memo(Text);
const Rule = memo(Divider);

export const ResultRow = memo(function ResultRow({ entry, excerpt, first }: ResultRowProps) {
  const { t } = useLingui();
  const home = entry?.item.home ?? '';
  return (
    <Kept shown={entry !== undefined}>
      {!first && <Rule />}
      {entry && (
        <Touchable onPress={() => openItem(entry.item)} style={styles.result}>
          <Line variant="label" color={entry.kind}>
            {categoryName(entry.kind)}
          </Line>
          <Line>{entry.title}</Line>
          {home !== '' && <Line variant="small" color="soft">{t`Where it lives: ${home}`}</Line>}
          {excerpt !== null && (
            <Line variant="small" color="soft" numberOfLines={2}>
              {excerpt}
            </Line>
          )}
        </Touchable>
      )}
    </Kept>
  );
});

const styles = StyleSheet.create({
  result: { minHeight: size.row, paddingHorizontal: space.lg, paddingVertical: space.md },
});
