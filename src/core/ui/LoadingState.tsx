import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

export function LoadingState({ label }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label ?? 'Loading'} style={styles.container}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      {!!label && (
        <Text color="textMuted" align="center">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
