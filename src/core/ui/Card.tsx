import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from './Divider';
import { Stack } from './Stack';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, action, onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-label={accessibilityLabel}
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.surface, styles.padded, style]}
    >
      {title !== undefined && (
        <Stack direction="row" justify="space-between" gap="sm" wrap>
          <Text variant="label" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </Stack>
      )}
      {children}
    </Container>
  );
}

/** A card of full-width rows with a divider between them. */
export function ListCard({ style, children }: Pick<CardProps, 'style' | 'children'>) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: 14, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  title: { flexShrink: 1 },
}));
