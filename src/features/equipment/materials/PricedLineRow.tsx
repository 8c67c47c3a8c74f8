import { StyleSheet } from 'react-native';
import { ListRowContent } from '../../../core/ui/ListRow';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { MIN_TOUCH_SIZE } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatQuantity, type MaterialLine } from '../materialLine';
import { formatMoney } from '../money';
import { PriceField } from './PriceField';

interface PricedLineRowProps {
  line: MaterialLine;
  currencyCode: string;
  onPriceChange: (cents: number | undefined) => void;
}

/** Quantity × an editable unit price, and the line's total. */
export function PricedLineRow({ line, currencyCode, onPriceChange }: PricedLineRowProps) {
  const formatter = useFormatter();
  const detail = line.category === 'cameras' ? line.detail : undefined;
  return (
    <Stack gap="sm" style={styles.row}>
      <Stack direction="row">
        <ListRowContent title={line.description} subtitle={detail} />
      </Stack>
      <Stack direction="row" align="flex-start" gap="sm">
        <Text color="textMuted" numberOfLines={1} style={[styles.besideField, styles.quantity]}>
          {`${formatQuantity(line, formatter)} ×`}
        </Text>
        <PriceField
          label={`Unit price of ${[line.description, detail].filter(Boolean).join(', ')}`}
          isLabelHidden
          placeholder="Price"
          currencyCode={currencyCode}
          value={line.unitPriceCents}
          onChange={onPriceChange}
          style={styles.field}
        />
        <Text weight="semibold" align="right" style={[styles.besideField, styles.total]}>
          {line.totalCents === undefined
            ? '—'
            : formatMoney(line.totalCents, currencyCode, formatter)}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: 14 },
  besideField: { minHeight: MIN_TOUCH_SIZE, paddingTop: 13 },
  quantity: { flex: 3 },
  field: { flex: 4 },
  total: { flex: 4 },
});
