import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Inline, radius, Text, themedStyles, type IconName } from '@/ui';
import { moveCover, resizeCover, STEP, type Adjustment, type Cover } from './covers';

interface CoverButtonsProps {
  cover: Cover | undefined;
  onChange: (cover: Cover) => void;
}

/** All that dragging does, without dragging. */
export function CoverButtons({ cover, onChange }: CoverButtonsProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const button = (label: string, icon: IconName, adjust: Adjustment, across: number, down = 0) => (
    <IconButton
      label={label}
      icon={icon}
      repeats
      disabled={!cover}
      onPress={() => cover && onChange(adjust(cover, across, down))}
    />
  );
  const [left, top, width, height] = cover
    ? [cover.x, cover.y, cover.width, cover.height].map((part) => Math.round(part * 100))
    : [];
  return (
    <>
      <Inline gap="xs" centered>
        <View style={styles.group}>
          {button(t`Move left`, 'arrow-left', moveCover, -STEP)}
          {button(t`Move up`, 'arrow-up', moveCover, 0, -STEP)}
          {button(t`Move down`, 'arrow-down', moveCover, 0, STEP)}
          {button(t`Move right`, 'arrow-right', moveCover, STEP)}
        </View>
        <View style={styles.group}>
          {button(t`Wider`, 'chevrons-left-right', resizeCover, STEP)}
          {button(t`Narrower`, 'chevrons-right-left', resizeCover, -STEP)}
          {button(t`Taller`, 'chevrons-up-down', resizeCover, 0, STEP)}
          {button(t`Shorter`, 'chevrons-down-up', resizeCover, 0, -STEP)}
        </View>
      </Inline>
      <Text variant="caption" color="soft" centered aria-live="polite">
        {cover
          ? t`${left}% from the left, ${top}% down, ${width}% wide, ${height}% tall`
          : t`Add a box, then drag it over what is private.`}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.sunken },
}));
