import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { useIsLargeText } from '../../../core/ui/useIsLargeText';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatQuantity, type MaterialLine } from '../materialLine';
import { formatMoney } from '../money';
import { PriceField } from './PriceField';

interface PricedLineRowProps {
  line: MaterialLine;
  currencyCode: string;
  onPriceChange: (cents: number | undefined) => void;
}

/** A line's quantity and total, beside its editable unit price. */
export function PricedLineRow({ line, currencyCode, onPriceChange }: PricedLineRowProps) {
  const formatter = useFormatter();
  const isStacked = useIsLargeText();
  const { description, totalCents } = line;
  const title =
    line.category === 'custom' && line.unit
      ? `${description}, ${formatQuantity(line, formatter)}`
      : `${formatter.formatCompactNumber(line.quantity, 3)} × ${description}`;
  // Only the lens tells two lines of one camera model apart.
  const detail = line.category === 'cameras' ? line.detail : undefined;

  return (
    <Stack direction={isStacked ? 'column' : 'row'} style={styles.row}>
      <View style={!isStacked && styles.texts}>
        <Text weight="semibold">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
        {totalCents !== undefined && (
          <Text variant="caption" weight="semibold">
            {formatMoney(totalCents, currencyCode, formatter)}
          </Text>
        )}
      </View>
      <PriceField
        label={`Unit price of ${[description, detail].filter(Boolean).join(', ')}`}
        isLabelHidden
        placeholder="Each"
        currencyCode={currencyCode}
        value={line.unitPriceCents}
        onChange={onPriceChange}
        style={!isStacked && styles.field}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  field: { width: 116 },
});
