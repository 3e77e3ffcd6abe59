import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { opacity, radius, size, stroke, themedStyles, useColors } from '../theme';
import type { ColorName } from '../theme';
import { Touchable } from '../touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  color?: ColorName;
  disabled?: boolean;
}

export function Checkbox(props: CheckboxProps): ReactElement {
  const { label, checked, onChange, color = 'accent', disabled } = props;
  const styles = useStyles();
  const fill = useColors()[color];
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.box, checked && { backgroundColor: fill, borderColor: fill }]}>
        {/* Always there, so that a tick needs no new layout. */}
        <View style={!checked && styles.unseen}>
          <Icon name="check" color="card" size="small" bold />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { width: size.row, minHeight: size.row, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
  unseen: { opacity: 0 },
  box: {
    width: size.checkbox,
    height: size.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: stroke.control,
    borderColor: colors.edge,
  },
}));
