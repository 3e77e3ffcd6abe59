import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { noteExcerpt, type Search } from '@tidy/domain/search';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RowGroup, space, Text } from '@/ui';
import { Kept } from './kept';
import { ResultRow } from './result-row';

/** About what shows above a keyboard. Drawing more for each keystroke would only slow it. */
const FIRST_ROWS = 6;
const MORE_ROWS = 30;

interface ResultsProps {
  search: Search;
  query: string;
  /** How often more were asked for. */
  extensions: number;
  onMore: () => void;
}

export function Results({ search, query, extensions, onMore }: ResultsProps): ReactElement {
  const rows = FIRST_ROWS + extensions * MORE_ROWS;
  const { count, best } = search(query, rows);
  const places = Math.max(FIRST_ROWS, best.length);
  return (
    <>
      <Count count={count} />
      <Kept shown={count > 0}>
        <RowGroup>
          {/* As one child, because each row hides its own divider. */}
          <>
            {Array.from({ length: places }, (_, place) => {
              const entry = best[place];
              const excerpt = entry ? noteExcerpt(entry, query) : null;
              // Keyed by place, so that a row which stays only changes its words.
              return <ResultRow key={place} entry={entry} excerpt={excerpt} first={place === 0} />;
            })}
          </>
        </RowGroup>
      </Kept>
      <Advice shown={count === 0} />
      <More shown={count > rows} onPress={onMore} />
    </>
  );
}

const Count = memo(function Count(found: { count: number }) {
  const { t } = useLingui();
  return (
    <Text variant="label" color="soft" role="status" aria-live="polite" style={styles.count}>
      {t`${plural(found.count, { 0: 'Nothing found', one: '# item', other: '# items' })}`}
    </Text>
  );
});

const Advice = memo(function Advice({ shown }: { shown: boolean }) {
  const { t } = useLingui();
  return shown && <Text color="soft">{t`Try fewer words, or a part of one.`}</Text>;
});

const More = memo(function More({ shown, onPress }: { shown: boolean; onPress: () => void }) {
  const { t } = useLingui();
  return (
    <Kept shown={shown}>
      <View style={styles.more}>
        <Button variant="quiet" label={t`Show more`} onPress={onPress} />
      </View>
    </Kept>
  );
});

const styles = StyleSheet.create({
  count: { marginBottom: space.sm },
  more: { marginTop: space.sm },
});
