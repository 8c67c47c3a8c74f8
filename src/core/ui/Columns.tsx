import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { useIsWideLayout } from './useIsWideLayout';

/**
 * Two runs of cards: side by side in a wide layout, else one after the other. Both stay mounted
 * when the device rotates, so their fields keep what was typed.
 */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWideLayout();
  return (
    <Stack direction={isWide ? 'row' : 'column'} align="stretch" gap={isWide ? 'lg' : 'md'}>
      <Stack style={isWide && styles.column}>{first}</Stack>
      <Stack style={isWide && styles.column}>{second}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, minWidth: 0 } });
