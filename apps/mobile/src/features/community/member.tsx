import { useLingui } from '@lingui/react/macro';
import type { Member } from '@tidy/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '@/platform/images/server-image';
import { Avatar, radius, size as sizes, space, Text, Touchable, useHasLargeText } from '@/ui';
import { openProfile } from './community-links';
import { EditorMark } from './editor-mark';

interface MemberAvatarProps {
  member: Omit<Member, 'id'>;
  size?: keyof typeof sizes.avatar;
}

/** Their photo, over their initial until it is there. */
export function MemberAvatar({ member, size = 'small' }: MemberAvatarProps): ReactElement {
  const { displayName, avatarPhotoId, avatarUrl } = member;
  return (
    <View aria-hidden style={styles.avatar}>
      <Avatar name={displayName} size={size} />
      {avatarPhotoId && avatarUrl && (
        <ServerImage id={avatarPhotoId} variant="thumbnail" url={avatarUrl} />
      )}
    </View>
  );
}

interface MemberLinkProps {
  member: Member;
  /** A smaller line beneath the name. */
  detail?: ReactNode;
}

/** A member's avatar and name, which open their profile. Takes the free width of a row. */
export function MemberLink({ member, detail }: MemberLinkProps): ReactElement {
  const { t } = useLingui();
  const large = useHasLargeText();
  return (
    <Touchable
      role="link"
      // A phone's screen reader runs the mark into the name, but speaks a hint apart from it.
      accessibilityHint={member.editor ? t`Editor` : undefined}
      onPress={() => openProfile(member.id)}
      style={styles.link}
    >
      <MemberAvatar member={member} />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={large ? 3 : 2}>
            {member.displayName}
          </Text>
          {member.editor && <EditorMark />}
        </View>
        {Boolean(detail) && (
          <Text variant="small" color="soft" numberOfLines={large ? 4 : 2}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.round, overflow: 'hidden' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
  },
  words: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
