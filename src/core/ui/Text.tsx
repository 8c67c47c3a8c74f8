import { Children, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MaxFontScaleContext } from './fontScale';
import { useTheme } from './theme';
import {
  fontFamilies,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './tokens';

/** The system scales large titles less than body text; at 200% a long word would not fit. */
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.7,
  heading: 1.85,
};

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
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_TITLE_FONT_SCALES[variant] ?? Infinity)}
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
