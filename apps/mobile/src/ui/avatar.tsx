import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, size as sizes, useColors, wash } from './theme';

interface AvatarProps {
  name: string;
  size?: keyof typeof sizes.avatar;
}

const INITIALS = { tiny: 'label', small: 'strong', medium: 'strong', large: 'title' } as const;

/** A person's initial. Decorative: their name always stands beside it. */
export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const [initial = ''] = name.trim();
  const width = sizes.avatar[size];
  const backgroundColor = wash(useColors().accent);
  return (
    <View aria-hidden style={[styles.avatar, { width, height: width, backgroundColor }]}>
      <Text variant={INITIALS[size]} color="accent" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
