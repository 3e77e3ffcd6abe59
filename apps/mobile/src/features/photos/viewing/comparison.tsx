import { useLingui } from '@lingui/react/macro';
import { PHOTO_PHASES, type PhotoPhase, type Size } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemPhoto } from '@/data/photos';
import { Button, Inline, space } from '@/ui';
import { largestWithin } from '../largest-within';
import { FullScreen } from './full-screen';
import { WipeSlider } from './wipe-slider';

interface ComparisonProps {
  photos: Record<PhotoPhase, readonly ItemPhoto[]>;
  onClose: () => void;
}

export function Comparison({ photos, onClose }: ComparisonProps): ReactElement {
  const { t } = useLingui();
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [turns, setTurns] = useState({ before: 0, after: 0 });
  const indexOf = (phase: PhotoPhase) => turns[phase] % photos[phase].length;
  const [before, after] = PHOTO_PHASES.map((phase) => photos[phase][indexOf(phase)]);

  return (
    <FullScreen title={t`Before and after`} onClose={onClose}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {before && after && (
          <WipeSlider before={before} after={after} frame={largestWithin(room, before)} />
        )}
      </View>
      <Inline centered style={styles.foot}>
        {PHOTO_PHASES.filter((phase) => photos[phase].length > 1).map((phase) => {
          const number = indexOf(phase) + 1;
          const count = photos[phase].length;
          return (
            <Button
              key={phase}
              variant="secondary"
              icon="refresh-cw"
              label={
                phase === 'before'
                  ? t`Before ${number} of ${count}`
                  : t`After ${number} of ${count}`
              }
              onPress={() => setTurns({ ...turns, [phase]: turns[phase] + 1 })}
            />
          );
        })}
      </Inline>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: space.md },
  foot: { padding: space.margin },
});
