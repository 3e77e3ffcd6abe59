import { useLingui } from '@lingui/react/macro';
import { CATEGORY_KINDS, type CategoryKind } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CategoryBadge,
  categoryLooks,
  categoryName,
  overallLabel,
  percentText,
  shortCategoryName,
} from '@/features/journey';
import { Card, Icon, Inline, Ring, size, space, Stack, Text, useHasLargeText } from '@/ui';

interface AchievementsProps {
  percent: number;
  /** `day` says when it was earned, which only its owner sees. */
  badges: readonly { kind: CategoryKind; day?: string }[];
}

/** All five categories, so that the badges still to come show as well as those earned. */
export function Achievements({ percent, badges }: AchievementsProps): ReactElement {
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const large = useHasLargeText();
  const twoRows = width < size.roomyPhone;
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
      <View style={styles.badges}>
        {CATEGORY_KINDS.map((kind) => {
          const badge = badges.find((each) => each.kind === kind);
          const name = categoryName(kind);
          return (
            <View key={kind} style={[styles.badge, twoRows && styles.third, large && styles.half]}>
              {badge ? (
                <CategoryBadge kind={kind} size="small" />
              ) : (
                <Ring percent={0} size="small" label={t`${name}, still to earn`}>
                  <Icon name={categoryLooks[kind].icon} color="edge" />
                </Ring>
              )}
              <Text
                aria-hidden
                variant="caption"
                color={badge ? 'ink' : 'soft'}
                centered
                style={styles.name}
              >
                {shortCategoryName(kind)}
              </Text>
              {badge?.day !== undefined && (
                <Text variant="caption" color={kind} centered>
                  {badge.day}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, gap: space.lg },
  overall: { paddingHorizontal: space.sm },
  words: { flex: 1 },
  below: { width: '100%' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.sm },
  badge: { width: '20%', alignItems: 'center' },
  third: { width: '33%' },
  half: { width: '50%' },
  name: { marginTop: space.sm },
});
