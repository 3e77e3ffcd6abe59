import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Inline } from './layout/stack';
import { LiveRegion } from './live-region';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface NoticeProps {
  title: string;
  body?: string;
  icon?: IconName;
  /** `danger` is for what just failed, and is announced. */
  tone?: 'soft' | 'late' | 'danger';
  /** Buttons that offer the way forward. */
  children?: ReactNode;
}

export function Notice({ title, body, icon, tone = 'soft', children }: NoticeProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.top}>
        <Icon name={icon ?? (tone === 'soft' ? 'info' : 'circle-alert')} color={tone} />
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
      </View>
      {body !== undefined && (
        <Text variant="small" color="soft">
          {body}
        </Text>
      )}
      {children && (
        <Inline gap="sm" style={styles.actions}>
          {children}
        </Inline>
      )}
    </>
  );
  if (tone !== 'danger') return <View style={styles.notice}>{content}</View>;
  return (
    <LiveRegion alert style={styles.notice}>
      {content}
    </LiveRegion>
  );
}

interface FailureProps {
  /** What did not happen, where the reason alone would not say so. */
  title?: string;
  reason: string | undefined;
}

/** Nothing while there is no reason. */
export function Failure({ title, reason }: FailureProps): ReactElement | null {
  if (reason === undefined) return null;
  return <Notice tone="danger" title={title ?? reason} body={title && reason} />;
}

const useStyles = themedStyles((colors) => ({
  notice: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  actions: { marginTop: space.xs },
}));
