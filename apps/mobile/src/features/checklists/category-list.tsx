import { useLingui } from '@lingui/react/macro';
import type { Category, CategoryKind, Journey } from '@tidy/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '@/data/today';
import { BagsLine } from '@/features/bags';
import {
  categoryName,
  CategoryRing,
  categoryStatusLabel,
  JourneySwitch,
  overallLabel,
  percentText,
  usePaused,
} from '@/features/journeys';
import {
  Header,
  Icon,
  IconButton,
  radius,
  space,
  Stack,
  stroke,
  Text,
  themedStyles,
  Touchable,
  useColors,
  useHasLargeText,
} from '@/ui';
import { ListLinks } from './list-links';

interface CategoryListProps {
  journey: Journey;
  /** The kind that is open beside the list. Without one, the active categories stand out. */
  selected?: string;
  onOpen: (kind: CategoryKind) => void;
}

export function CategoryList({ journey, selected, onOpen }: CategoryListProps): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Header
        above={overallLabel(journey)}
        title={t`Checklists`}
        trailing={
          <IconButton label={t`Search`} icon="search" onPress={() => router.navigate('/search')} />
        }
      />
      <JourneySwitch />
      <Stack>
        {journey.categories.map((category) => (
          <CategoryCard
            key={category.kind}
            category={category}
            outlined={selected ? category.kind === selected : category.status === 'active'}
            onPress={() => onOpen(category.kind)}
          />
        ))}
      </Stack>
      <BagsLine />
      <ListLinks />
    </>
  );
}

interface CategoryCardProps {
  category: Category;
  outlined: boolean;
  onPress: () => void;
}

function CategoryCard({ category, outlined, onPress }: CategoryCardProps) {
  const { kind, status, percent, dueDate } = category;
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const paused = usePaused(today);
  const stacked = useHasLargeText();
  const progress = (
    <View style={styles.progress}>
      <Text variant="strong" aria-hidden>
        {percentText(percent)}
      </Text>
      <Icon name={status === 'locked' ? 'lock' : 'chevron-right'} color="soft" />
    </View>
  );
  return (
    // The ring says the name and the percentage, so screen readers skip them as text.
    <Touchable onPress={onPress} style={[styles.card, outlined && { borderColor: colors[kind] }]}>
      <CategoryRing category={category} size="small" inControl />
      {stacked && progress}
      <View style={[styles.words, stacked && styles.stacked]}>
        <View style={styles.top}>
          <Text variant="heading" aria-hidden>
            {categoryName(kind)}
          </Text>
          {!stacked && progress}
        </View>
        <Text
          variant="small"
          color={status === 'active' && !paused && dueDate < today ? 'late' : 'soft'}
        >
          {categoryStatusLabel(category, today, paused)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg,
    borderWidth: stroke.hairline,
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  // The percentage stands on the name's line, which leaves a long date the whole of its own.
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexBasis: '100%' },
}));
