import { memo } from 'react';
import { icons } from './icons';
import type { IconName } from './icons';
import { size as sizes, stroke, useColors } from './theme';
import type { ColorName } from './theme';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof sizes.icon;
  bold?: boolean;
}

/** Always decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, color = 'ink', size = 'medium', bold }: IconProps) {
  const Glyph = icons[name];
  return (
    <Glyph
      aria-hidden
      color={useColors()[color]}
      size={sizes.icon[size]}
      strokeWidth={bold ? stroke.bold : stroke.icon}
      style={keepSize}
    />
  );
});

const keepSize = { flexShrink: 0 };
