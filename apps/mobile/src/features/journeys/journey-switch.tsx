import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useJourneyList, useJourneySummary } from '@/data/journeys';
import { Icon, radius, size, space, Text, themedStyles, Touchable } from '@/ui';
import { journeyTitle, membershipLabel } from './journey-words';

/** Says whose journey is shown, and leads to the others. Nothing for someone with only one. */
export function JourneySwitch(): ReactElement | null {
  const { t } = useLingui();
  const styles = useStyles();
  const summary = useJourneySummary();
  const several = useJourneyList(({ items }) => items.length > 1);
  if (!several || !summary) return null;
  const membership = membershipLabel(summary);
  return (
    <Touchable
      accessibilityHint={t`Switch to another journey`}
      onPress={() => router.navigate('/journeys')}
      style={styles.switch}
    >
      <Icon name={summary.role === 'owner' ? 'house' : 'users'} color="accent" />
      <View style={styles.words}>
        <Text variant="label">{journeyTitle(summary)}</Text>
        {membership !== undefined && (
          <Text variant="small" color="soft">
            {membership}
          </Text>
        )}
      </View>
      <Icon name="chevrons-up-down" color="soft" size="small" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
}));
