import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './tokens';

/** The system scales large titles less than body text; at 200% a long word would not fit. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

/** Inter's tabular forms widen the hyphen too, which pulls "DS-2CD" and "head-end" apart. */
function hasHyphen(content: NativeTextProps['children']): boolean {
  return Children.toArray(content).some(
    (child) => typeof child === 'string' && /\S-\S/.test(child),
  );
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        !hasHyphen(props.children) && { fontVariant: ['tabular-nums'] },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
