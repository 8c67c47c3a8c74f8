import { memo } from 'react';
import type { IconComponent } from './icons';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} aria-hidden />;
});
