import { useProjectDocument, useProjectSession } from '../../../core/database/useProjectSession';
import type { Pricing } from '../../../core/model/pricing';
import { useFormatter } from '../../../core/units/useFormatter';
import { useSettings } from '../../settings/useSettings';
import { selectBillOfMaterials } from '../billOfMaterials';

/** The open project's bill of materials, as its report prints it, and the edits to its prices. */
export function useMaterials() {
  const session = useProjectSession();
  const document = useProjectDocument();
  const { includeStorage, includePrices } = document.reportOptions;
  const bill = selectBillOfMaterials(document, useSettings(), useFormatter(), includeStorage);

  function updatePricing(transform: (pricing: Pricing) => Pricing) {
    session.update((current) => {
      // The first edit stores the phone's currency, so that another region reads the same prices.
      const pricing = transform({ ...current.pricing, currencyCode: bill.currencyCode });
      return { ...current, pricing };
    });
  }

  function setIncludePrices(isIncluded: boolean) {
    session.update((current) => ({
      ...current,
      reportOptions: { ...current.reportOptions, includePrices: isIncluded },
    }));
  }

  const { customLines } = document.pricing;
  return { bill, customLines, includePrices, updatePricing, setIncludePrices };
}
