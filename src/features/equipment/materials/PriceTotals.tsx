import { Card } from '../../../core/ui/Card';
import { formatCount } from '../../../core/units/formatCount';
import { useFormatter } from '../../../core/units/useFormatter';
import { FigureRow } from '../../cabling/FigureRow';
import type { BillOfMaterials } from '../billOfMaterials';
import { formatMoney } from '../money';

export function PriceTotals({ bill }: { bill: BillOfMaterials }) {
  const formatter = useFormatter();
  const { currencyCode, taxPct = 0, unpricedCount } = bill;
  const formatCents = (cents: number) => formatMoney(cents, currencyCode, formatter);
  return (
    <Card>
      <FigureRow
        figures={[
          { label: 'Subtotal', value: formatCents(bill.subtotalCents) },
          {
            label: `Tax ${formatter.formatCompactNumber(taxPct, 3)}%`,
            value: formatCents(bill.taxCents),
          },
          {
            label:
              unpricedCount > 0
                ? `Total · ${formatCount(unpricedCount, 'item')} unpriced`
                : 'Total',
            value: formatCents(bill.totalCents),
            isEmphasized: true,
          },
        ]}
      />
    </Card>
  );
}
