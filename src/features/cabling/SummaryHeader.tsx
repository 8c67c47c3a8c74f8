import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../core/ui/Stack';
import { Text } from '../../core/ui/Text';

interface SummaryHeaderProps {
  title: string;
  subtitle: string;
  actions: ReactNode;
}

export function SummaryHeader({ title, subtitle, actions }: SummaryHeaderProps) {
  return (
    <Stack direction="row" align="center" gap="xs">
      <View style={styles.texts}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {actions}
    </Stack>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
