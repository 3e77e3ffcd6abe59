import type { Member } from '@tidy/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/features/community';
import { size, space, Text, Touchable } from '@/ui';

interface PersonLineProps {
  person: Member;
  label: string;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `RowGroup` that begins with someone's picture. */
export function PersonLine({
  person,
  label,
  detail,
  trailing,
  onPress,
}: PersonLineProps): ReactElement {
  const content = (
    <>
      <MemberAvatar member={person} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" color="soft">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
