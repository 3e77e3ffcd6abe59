import { useLingui } from '@lingui/react/macro';
import type { Block } from '@tidy/markdown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  proseMarks,
  radius,
  size,
  space,
  Stack,
  stroke,
  Text,
  themedStyles,
  useColors,
  type ColorName,
} from '@/ui';
import { ProseLine } from './prose-line';

interface Setting {
  /** The colour of bullets, numbers and rules. */
  accent: ColorName;
  within?: 'list' | 'quote';
}

export function Prose({
  blocks,
  ...setting
}: Setting & { blocks: readonly Block[] }): ReactElement {
  return (
    <Stack gap={setting.within ? 'sm' : 'lg'}>
      {blocks.map((block, position) => (
        <ProseBlock key={position} block={block} {...setting} />
      ))}
    </Stack>
  );
}

function ProseBlock({ block, accent, within }: Setting & { block: Block }): ReactElement {
  const styles = useStyles();
  const borderColor = useColors()[accent];
  switch (block.type) {
    case 'paragraph':
      return (
        <Text variant={within === 'quote' ? 'quote' : 'prose'} selectable>
          <ProseLine pieces={block.children} />
        </Text>
      );
    case 'heading':
      return (
        <Text
          variant={block.level === 2 ? 'section' : 'heading'}
          level={block.level}
          style={styles.heading}
        >
          <ProseLine pieces={block.children} />
        </Text>
      );
    case 'list':
      return <ProseList list={block} accent={accent} />;
    case 'quote':
      return (
        <View style={[styles.quote, { borderColor }]}>
          <Prose blocks={block.blocks} accent={accent} within="quote" />
        </View>
      );
    case 'code':
      return (
        <Text selectable style={[proseMarks.code, styles.code]}>
          {block.text}
        </Text>
      );
    case 'rule':
      return <View role="separator" style={[styles.rule, { borderColor }]} />;
  }
}

function ProseList({
  list: { start, items },
  accent,
}: Setting & { list: Extract<Block, { type: 'list' }> }) {
  const { i18n } = useLingui();
  const styles = useStyles();
  return (
    <Stack role="list" gap="sm">
      {items.map((blocks, position) => (
        <View key={position} role="listitem" style={styles.item}>
          <Text
            variant="prose"
            color={accent}
            aria-hidden={start === null}
            style={[proseMarks.strong, styles.marker]}
          >
            {start === null
              ? '•'
              : `${(start + position).toLocaleString(i18n.locales, { useGrouping: false })}.`}
          </Text>
          <View style={styles.words}>
            <Prose blocks={blocks} accent={accent} within="list" />
          </View>
        </View>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { marginTop: space.md, marginBottom: -space.sm },
  quote: { marginVertical: space.sm, paddingStart: space.lg, borderStartWidth: stroke.bold },
  code: { padding: space.lg, borderRadius: radius.control, backgroundColor: colors.sunken },
  rule: {
    alignSelf: 'center',
    width: size.control,
    marginVertical: space.lg,
    borderTopWidth: stroke.control,
  },
  item: { flexDirection: 'row', gap: space.sm },
  marker: { minWidth: space.margin },
  words: { flex: 1 },
}));
