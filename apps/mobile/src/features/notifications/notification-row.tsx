import { useLingui } from '@lingui/react/macro';
import type { Notification } from '@tidy/api';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EditorMark, MemberAvatar, openProfile, useTimeAgo } from '@/features/community';
import { categoryLooks } from '@/features/journeys';
import {
  Icon,
  Inline,
  radius,
  size,
  space,
  Text,
  themedStyles,
  Touchable,
  useColors,
  useHasLargeText,
  wash,
  type IconName,
} from '@/ui';
import { notificationDetail, notificationText } from './notification-words';
import { useNotificationActions } from './use-notification-actions';

interface NotificationRowProps {
  notification: Notification;
  /** Leaves out the words of the post or comment. */
  brief?: boolean;
}

/** The avatar opens whoever did it, and the rest opens what it was about. */
export function NotificationRow({ notification, brief }: NotificationRowProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { open } = useNotificationActions();
  const { actor, read, createdAt } = notification;
  const time = useTimeAgo(createdAt);
  const when = (
    <Text variant="small" color="soft">
      {time}
    </Text>
  );
  const { width } = useWindowDimensions();
  const inOneLine = !useHasLargeText() && width >= size.smallPhone && brief;
  const text = notificationText(notification);
  const quoted = brief ? null : notificationDetail(notification);
  return (
    <View style={styles.row}>
      {actor ? (
        <Touchable
          role="link"
          aria-label={actor.displayName}
          onPress={() => openProfile(actor.id)}
          style={styles.lead}
        >
          <MemberAvatar member={actor} />
        </Touchable>
      ) : (
        <View style={styles.lead}>
          <Emblem notification={notification} />
        </View>
      )}
      <Touchable onPress={() => open(notification)} style={styles.entry}>
        <View style={styles.words}>
          <Text variant={read || brief ? 'body' : 'strong'}>{text}</Text>
          {quoted !== null && (
            <Text variant="small" color="soft" numberOfLines={2}>
              {quoted}
            </Text>
          )}
          <Inline gap="sm">
            {actor?.editor && <EditorMark />}
            {!inOneLine && when}
          </Inline>
        </View>
        {inOneLine && when}
        {!read && <View role="img" aria-label={t`Unread`} style={styles.dot} />}
      </Touchable>
    </View>
  );
}

const ICONS: Partial<Record<Notification['kind'], IconName>> = {
  reminder: 'calendar',
  bags: 'package',
  news: 'mail',
  hidden: 'eye-off',
};

function Emblem({ notification }: Pick<NotificationRowProps, 'notification'>) {
  const styles = useStyles();
  const earned = notification.kind === 'milestone' ? notification.payload.categoryKind : undefined;
  const plain = ICONS[notification.kind] ?? 'bell';
  const color = earned ?? 'accent';
  return (
    <View style={[styles.emblem, { backgroundColor: wash(useColors()[color]) }]}>
      <Icon name={earned ? categoryLooks[earned].icon : plain} color={color} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', paddingStart: space.md },
  lead: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.row,
    paddingStart: space.sm,
    paddingEnd: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  dot: {
    width: size.unreadDot,
    height: size.unreadDot,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  emblem: {
    width: size.avatar.small,
    height: size.avatar.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
