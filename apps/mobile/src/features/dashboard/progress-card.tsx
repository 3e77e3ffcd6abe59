import { useLingui } from '@lingui/react/macro';
import { plannedFinish, type Day, type Journey } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMay } from '@/data/journeys';
import {
  CategoryRing,
  openCategory,
  openPlan,
  overallLabel,
  percentText,
  progressLabel,
  shortCategoryName,
} from '@/features/journeys';
import { calendarDay } from '@/formats/days';
import {
  Card,
  Icon,
  Inline,
  radius,
  size,
  space,
  Stack,
  Text,
  themedStyles,
  Touchable,
  useHasLargeText,
} from '@/ui';

export function useRingsInTwoRows(): boolean {
  const { width } = useWindowDimensions();
  return useHasLargeText() || width < size.smallPhone;
}

export function ProgressCard({ journey, today }: { journey: Journey; today: Day }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const twoRows = useRingsInTwoRows();
  const ringSize = width < size.roomyPhone ? 'small' : 'medium';
  const finish = useMay().plan && plannedFinish(journey);
  const percent = journey.overallPercent;
  return (
    <Card style={styles.card}>
      <View style={styles.rings}>
        {journey.categories.map((category) => (
          <Touchable
            key={category.kind}
            aria-label={progressLabel(category, shortCategoryName(category.kind))}
            onPress={() => openCategory(category.kind)}
            style={[styles.category, twoRows && styles.third]}
          >
            <CategoryRing category={category} size={ringSize} inControl />
            <View style={styles.words}>
              <Text variant="caption" color="soft">
                {shortCategoryName(category.kind)}
              </Text>
              <Text variant="strong">{percentText(category.percent)}</Text>
            </View>
          </Touchable>
        ))}
      </View>
      <Stack gap="sm" style={styles.overall}>
        <View
          accessible
          role="progressbar"
          aria-label={t`Overall progress`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <Inline gap="xs" style={styles.legend}>
          <Text variant="small" color="soft">
            {overallLabel(journey)}
          </Text>
          <Text variant="label">{t`${percent}% overall`}</Text>
        </Inline>
      </Stack>
      {finish && <PlanLink finish={finish} today={today} />}
    </Card>
  );
}

function PlanLink({ finish, today }: { finish: Day; today: Day }) {
  const { t } = useLingui();
  const styles = useStyles();
  const day = calendarDay(finish, today);
  return (
    <Touchable onPress={openPlan} style={styles.plan}>
      <Inline gap="xs" style={[styles.legend, styles.planWords]}>
        <Text variant="label" color="accent">{t`Your plan`}</Text>
        {finish >= today && <Text variant="small" color="soft">{t`Ends ${day}`}</Text>}
      </Inline>
      <Icon name="chevron-right" color="soft" size="small" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: space.sm },
  rings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.sm },
  category: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs / 2,
  },
  // Read in the label's order, but drawn with the percentage first.
  words: { flexDirection: 'column-reverse', alignItems: 'center', marginTop: space.sm },
  third: { minWidth: '30%' },
  overall: { paddingHorizontal: space.sm },
  track: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    marginVertical: -space.sm,
    paddingHorizontal: space.sm,
  },
  planWords: { flex: 1 },
  legend: { justifyContent: 'space-between' },
}));
