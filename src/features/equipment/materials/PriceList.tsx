import { ListCard } from '../../../core/ui/Card';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { SwitchRow } from '../../../core/ui/SwitchRow';
import { MaterialSections } from './MaterialSections';
import { PricedLineRow } from './PricedLineRow';
import { PriceOptions } from './PriceOptions';
import { setUnitPrice } from './pricingEdits';
import { useMaterials } from './useMaterials';

export function PriceList() {
  const { bill, includePrices, updatePricing, setIncludePrices } = useMaterials();
  return (
    <>
      <ListCard>
        <SwitchRow
          label="Print prices in the report"
          value={includePrices}
          onChange={setIncludePrices}
        />
      </ListCard>
      <MaterialSections
        lines={bill.lines}
        renderLine={(line) => (
          <PricedLineRow
            key={line.key}
            line={line}
            currencyCode={bill.currencyCode}
            onPriceChange={(cents) =>
              updatePricing((pricing) => setUnitPrice(pricing, line.key, cents))
            }
          />
        )}
      />
      <SectionHeader title="Currency and tax" />
      <PriceOptions
        bill={bill}
        onChange={(patch) => updatePricing((pricing) => ({ ...pricing, ...patch }))}
      />
    </>
  );
}
