import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { dismissToast, presentToast } from '@/platform/notifications/toasts';
import { Text } from '../text';
import { duration, radius, size, space, themedStyles, useIsWide, useHasLargeText } from '../theme';
import { Touchable } from '../touchable';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void; undoes?: boolean };
}

export function undoAction(onPress: () => void): ToastProps['action'] {
  return { label: t`Undo`, onPress, undoes: true };
}

export function showToast(message: string, action?: ToastProps['action']): void {
  presentToast({
    content: <Toast message={message} action={action} />,
    announcement: message,
    duration: duration.toast,
    undo: action?.undoes ? action.onPress : undefined,
  });
}

function Toast({ message, action }: ToastProps) {
  const styles = useStyles();
  const wide = useIsWide();
  const stacked = useHasLargeText();
  return (
    <View style={[styles.margins, wide && styles.corner]}>
      <View style={[styles.toast, !stacked && styles.across]}>
        <Text color="paper" numberOfLines={3} style={[styles.message, !stacked && styles.beside]}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={[styles.action, stacked && styles.below]}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="strong" color="paper">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  margins: { width: '100%', alignItems: 'center', paddingHorizontal: space.margin },
  // In the middle, it would lie across the two panes of Checklists.
  corner: { alignItems: 'flex-end', paddingStart: size.rail + size.listPane + space.margin },
  toast: {
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    pointerEvents: 'auto',
  },
  across: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1 },
  below: { alignSelf: 'flex-end' },
  message: { marginHorizontal: space.lg, marginVertical: space.md },
  action: {
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    outlineColor: colors.paper,
    outlineOffset: -space.xs,
  },
}));
