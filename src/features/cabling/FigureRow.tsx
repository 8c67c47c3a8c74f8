import { StyleSheet, View } from 'react-native';
import { Text } from '../../core/ui/Text';
import { spacing } from '../../core/ui/tokens';

export interface Figure {
  readonly label: string;
  readonly value: string;
  readonly isEmphasized?: boolean;
  readonly isOverLimit?: boolean;
}

/** Labelled figures side by side. They wrap when the text is large. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, isEmphasized, isOverLimit }) => (
        <View key={label} accessible aria-label={`${label} ${value}`}>
          <Text variant="micro" color="textMuted">
            {label}
          </Text>
          <Text
            variant={isEmphasized ? 'heading' : 'body'}
            weight={isEmphasized ? 'bold' : 'medium'}
            color={isOverLimit ? 'warning' : 'text'}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
