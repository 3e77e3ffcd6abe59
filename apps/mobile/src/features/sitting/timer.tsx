import { useLingui } from '@lingui/react/macro';
import { pauseTimer, readTimer, touch, type SittingUnderWay } from '@tidy/domain/sitting';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import { formatMinutes, formatStopwatch } from '@/formats/times';
import { IconButton, size, Text } from '@/ui';
import { useSittingActions } from './use-sitting-actions';

const SECOND_MS = 1000;

const thisSecond = (): number => Math.floor(Date.now() / SECOND_MS) * SECOND_MS;

function onEachSecond(listener: () => void): () => void {
  // The clock is read more than once a second, so that a late callback skips no second.
  const timer = setInterval(listener, SECOND_MS / 4);
  return () => clearInterval(timer);
}

export function Timer({ sitting }: { sitting: SittingUnderWay }): ReactElement {
  const { t } = useLingui();
  const { update } = useSittingActions();
  const now = useSyncExternalStore(onEachSecond, thisSecond);
  // A browser drops its wake lock with a hidden page, so it is taken anew on the way back.
  const visible = useSyncExternalStore(onVisibilityChange, isVisible);
  const focused = useIsFocused();
  const { ms, running, timeIsUp } = readTimer(sitting, now);
  const length = formatMinutes(sitting.minutes);
  const whileRunning = timeIsUp ? t`Time is up. Stop when you like.` : t`of ${length}`;
  return (
    <View style={styles.timer}>
      <View style={styles.words}>
        <Text role="timer" variant="strong" style={styles.digits}>
          {formatStopwatch(ms)}
        </Text>
        <Text variant="caption" color="soft" centered aria-live="polite">
          {running ? whileRunning : t`Paused`}
        </Text>
      </View>
      <IconButton
        label={running ? t`Pause the timer` : t`Resume the timer`}
        icon={running ? 'pause' : 'play'}
        color="soft"
        onPress={() => update(running ? pauseTimer : touch)}
      />
      {running && visible && focused && <StayAwake />}
    </View>
  );
}

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  // The padding balances the button on the other side, so that the digits are centred.
  timer: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', paddingStart: size.touch },
  words: { flexShrink: 1, alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
