import { StyleSheet } from 'react-native';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { formatCount } from '../../../core/units/formatCount';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import { FigureRow } from '../../cabling/FigureRow';
import type { BillOfMaterials } from '../billOfMaterials';
import { formatMoney } from '../money';

/** One line, so that it can stay in view above the prices with the keyboard open. */
export function PriceTotalLine({ bill }: { bill: BillOfMaterials }) {
  const { totalCents, currencyCode, taxPct, unpricedCount } = bill;
  const label = [
    taxPct ? 'Total with tax' : 'Total',
    unpricedCount > 0 && `${formatCount(unpricedCount, 'item')} unpriced`,
  ];
  return (
    <Stack direction="row" justify="space-between" gap="xs" wrap style={styles.line}>
      <Text variant="caption" color="textMuted">
        {joinParts(...label)}
      </Text>
      <Text variant="heading" weight="bold">
        {formatMoney(totalCents, currencyCode, useFormatter())}
      </Text>
    </Stack>
  );
}

export function TaxFigures({ bill }: { bill: BillOfMaterials }) {
  const formatter = useFormatter();
  const formatCents = (cents: number) => formatMoney(cents, bill.currencyCode, formatter);
  return (
    <FigureRow
      figures={[
        { label: 'Subtotal', value: formatCents(bill.subtotalCents) },
        { label: 'Tax', value: formatCents(bill.taxCents) },
        { label: 'Total', value: formatCents(bill.totalCents), isEmphasized: true },
      ]}
    />
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: spacing.xs } });
