import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useRemote } from '@/data/remote';
import { MemberAvatar } from '@/features/community';
import { categoryLooks } from '@/features/journeys';
import { notificationText, useNotificationActions } from '@/features/notifications';
import {
  Icon,
  radius,
  size,
  space,
  Text,
  themedStyles,
  Touchable,
  useHasLargeText,
  wash,
} from '@/ui';

/** The user's unread encouragements and milestones. Nothing when there are none. */
export function Highlights(): ReactElement | null {
  const { t } = useLingui();
  const styles = useStyles();
  const large = useHasLargeText();
  const { open } = useNotificationActions();
  const unread = useRemote('GET /api/notifications/highlights').data?.items.filter(
    ({ read }) => !read,
  );
  if (!unread?.length) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t`New for you`}
      contentContainerStyle={styles.row}
    >
      {unread.map((entry) => {
        const kind = entry.kind === 'milestone' && entry.payload.categoryKind;
        return (
          <Touchable
            key={entry.id}
            role="link"
            onPress={() => open(entry)}
            style={styles.highlight}
          >
            {entry.actor && <MemberAvatar member={entry.actor} />}
            {kind && <Icon name={categoryLooks[kind].icon} color={kind} size="large" />}
            <Text
              variant="small"
              numberOfLines={4}
              style={large ? styles.largeWords : styles.words}
            >
              {notificationText(entry)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.sm },
  highlight: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: wash(colors.accent),
  },
  largeWords: { maxWidth: size.photoSlot * 1.5 },
  words: { maxWidth: size.photoSlot },
}));
