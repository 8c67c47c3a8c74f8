import { z } from 'zod';
import { pricingSchema, type Pricing } from '../../../core/model/pricing';
import { Card } from '../../../core/ui/Card';
import { ChipGroup } from '../../../core/ui/Chip';
import { NumberField } from '../../../core/ui/NumberField';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useFormatter } from '../../../core/units/useFormatter';
import type { BillOfMaterials } from '../billOfMaterials';
import { TaxFigures } from './PriceTotals';

const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD'];
const OTHER_CURRENCY = 'Other';
const typedCurrencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter three letters, such as CHF');

interface PriceOptionsProps {
  bill: BillOfMaterials;
  onChange: (patch: Pick<Partial<Pricing>, 'currencyCode' | 'taxPct'>) => void;
}

export function PriceOptions({ bill, onChange }: PriceOptionsProps) {
  const { locale } = useFormatter();
  const dialogs = useDialogs();
  const codes = new Set([locale.currencyCode, ...COMMON_CURRENCY_CODES, bill.currencyCode]);

  async function chooseCurrency(choice: string) {
    const currencyCode =
      choice === OTHER_CURRENCY
        ? await dialogs.askText({
            title: 'Currency',
            label: 'Currency code',
            schema: typedCurrencyCodeSchema,
          })
        : choice;
    if (currencyCode !== undefined) onChange({ currencyCode });
  }

  return (
    <Card>
      <ChipGroup
        label="Currency"
        options={[...codes, OTHER_CURRENCY].map((code) => ({ value: code, label: code }))}
        value={bill.currencyCode}
        onChange={(choice) => void chooseCurrency(choice)}
      />
      <NumberField
        label="Tax"
        unit="%"
        placeholder="None"
        schema={pricingSchema.shape.taxPct}
        value={bill.taxPct}
        onChange={(taxPct) => onChange({ taxPct })}
      />
      <TaxFigures bill={bill} />
    </Card>
  );
}
