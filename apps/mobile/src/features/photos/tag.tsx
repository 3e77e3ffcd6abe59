import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, radius, space, Text, themedStyles, type ColorName, type IconName } from '@/ui';

interface TagProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Says in which corner it sits. */
  style: StyleProp<ViewStyle>;
}

/** A word that lies on a photo. */
export function Tag({ label, icon, color = 'ink', style }: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, style]}>
      {icon && <Icon name={icon} color={color} size="small" />}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.word}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '92%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  word: { flexShrink: 1 },
}));
