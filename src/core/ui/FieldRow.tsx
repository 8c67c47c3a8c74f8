import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Stack';
import { useIsLargeText } from './useIsLargeText';

/** Lays out its children in columns of equal width, or stacked at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <Stack direction={isLargeText ? 'column' : 'row'} align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={!isLargeText && styles.column}>
            {child}
          </View>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, minWidth: 0 } });
