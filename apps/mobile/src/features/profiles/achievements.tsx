import { useLingui } from '@lingui/react/macro';
import { CATEGORY_KINDS, type CategoryKind } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  CategoryBadge,
  categoryLooks,
  CategoryMarks,
  categoryName,
  overallLabel,
  percentText,
} from '@/features/journeys';
import { Card, Icon, Inline, Ring, space, Stack, Text, useHasLargeText } from '@/ui';

interface AchievementsProps {
  percent: number;
  /** `day` says when it was earned, which only its owner sees. */
  badges: readonly { kind: CategoryKind; day?: string }[];
}

/** All five categories, so that the badges still to come show as well as those earned. */
export function Achievements({ percent, badges }: AchievementsProps): ReactElement {
  const { t } = useLingui();
  const large = useHasLargeText();
  return (
    <Card style={styles.card}>
      <Inline gap="lg" style={styles.overall}>
        <Ring percent={percent} size="large" label={t`${percent}% overall`}>
          <Text variant="inRing" allowFontScaling={false}>
            {percentText(percent)}
          </Text>
        </Ring>
        <Stack gap="xs" style={large ? styles.below : styles.words}>
          <Text variant="heading" level={2}>{t`Overall progress`}</Text>
          <Text color="soft">{overallLabel({ completedCount: badges.length })}</Text>
        </Stack>
      </Inline>
      <CategoryMarks
        marks={CATEGORY_KINDS.map((kind) => {
          const badge = badges.find((each) => each.kind === kind);
          const name = categoryName(kind);
          const ring = badge ? (
            <CategoryBadge kind={kind} size="small" />
          ) : (
            <Ring percent={0} size="small" label={t`${name}, still to earn`}>
              <Icon name={categoryLooks[kind].icon} color="edge" />
            </Ring>
          );
          return { kind, ring, faint: !badge, day: badge?.day };
        })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, gap: space.lg },
  overall: { paddingHorizontal: space.sm },
  words: { flex: 1 },
  below: { width: '100%' },
});
