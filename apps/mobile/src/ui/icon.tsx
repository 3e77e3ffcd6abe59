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
  filled?: boolean;
}

/** Always decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  name,
  color = 'ink',
  size = 'medium',
  bold,
  filled,
}: IconProps) {
  const ink = useColors()[color];
  const Glyph = icons[name];
  return (
    <Glyph
      aria-hidden
      color={ink}
      fill={filled ? ink : 'none'}
      size={sizes.icon[size]}
      strokeWidth={bold ? stroke.bold : stroke.icon}
      style={keepSize}
    />
  );
});

const keepSize = { flexShrink: 0 };
