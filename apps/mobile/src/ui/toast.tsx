import { View } from 'react-native';
import { dismissToast, presentToast } from '@/platform/toasts';
import { Text } from './text';
import { duration, radius, size, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, action?: ToastProps['action']): void {
  presentToast({
    content: <Toast message={message} action={action} />,
    announcement: message,
    duration: duration.toast,
  });
}

function Toast({ message, action }: ToastProps) {
  const styles = useStyles();
  return (
    <View style={styles.margins}>
      <View style={styles.toast}>
        <Text color="paper" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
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
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    pointerEvents: 'auto',
  },
  message: { flex: 1, marginHorizontal: space.lg, marginVertical: space.md },
  action: {
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    outlineColor: colors.paper,
    outlineOffset: -space.xs,
  },
}));
