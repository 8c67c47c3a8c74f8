import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './tokens';

interface StatTileProps {
  icon: IconComponent;
  label: string;
  value: string;
  /** Follows the value on its line: "m · 1 box". */
  unit?: string;
  caption?: string;
  progress?: { readonly fraction: number; readonly isOver: boolean };
  onPress?: () => void;
}

export function StatTile({ icon, label, value, unit, caption, progress, onPress }: StatTileProps) {
  const valueWithUnit = unit ? `${value} ${unit}` : value;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[label, valueWithUnit, caption].filter(Boolean).join(', ')}
      style={styles.tile}
    >
      <View style={styles.heading}>
        <Icon icon={icon} size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="title">
        {value}
        {!!unit && (
          <Text variant="caption" weight="medium" color="textMuted" style={styles.unit}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {progress && (
        <ProgressBar
          label={label}
          fraction={progress.fraction}
          color={progress.isOver ? 'cable' : 'accent'}
          style={styles.progress}
        />
      )}
      {!!caption && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  label: { flexShrink: 1 },
  unit: { letterSpacing: 0 },
  progress: { marginVertical: 6 },
});
