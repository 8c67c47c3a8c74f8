import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  description?: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, description, action, style }: SectionHeaderProps) {
  return (
    <Stack direction="row" style={[styles.header, style]}>
      <View style={styles.texts}>
        <Text variant="heading" role="heading" numberOfLines={3}>
          {title}
        </Text>
        {!!description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
