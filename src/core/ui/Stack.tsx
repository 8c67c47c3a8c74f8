import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  direction?: 'column' | 'row';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Stack({
  gap = 'md',
  direction = 'column',
  align,
  justify,
  wrap,
  style,
  ...props
}: StackProps) {
  const layout: ViewStyle = {
    gap: spacing[gap],
    flexDirection: direction,
    alignItems: align ?? (direction === 'row' ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...props} />;
}
