import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, radius, space, Text, themedStyles } from '@/ui';

/** A filled pill, because no name can be typed to look like one. */
export function EditorMark(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t`Editor`} style={styles.mark}>
      <Icon name="shield-check" size="small" color="onAccent" />
      <Text variant="caption" color="onAccent">{t`Editor`}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
