import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space, stroke, Text, themedStyles, Touchable } from '@/ui';
import type { Shape } from './image-layout';

interface ShapeChoiceProps {
  shape: Shape;
  onChange: (shape: Shape) => void;
}

export function ShapeChoice({ shape, onChange }: ShapeChoiceProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const option = (value: Shape, name: string) => (
    <Touchable
      role="radio"
      aria-checked={value === shape}
      onPress={() => onChange(value)}
      style={[styles.option, value === shape && styles.chosen]}
    >
      <Text variant="strong" color={value === shape ? 'ink' : 'soft'} centered>
        {name}
      </Text>
    </Touchable>
  );
  return (
    <View role="radiogroup" aria-label={t`Shape`} style={styles.track}>
      {option('square', t`Square`)}
      {option('story', t`Story`)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.sunken },
  option: { flex: 1, justifyContent: 'center', minHeight: size.touch, padding: space.sm },
  chosen: { borderWidth: stroke.hairline, borderColor: colors.edge, backgroundColor: colors.card },
}));
