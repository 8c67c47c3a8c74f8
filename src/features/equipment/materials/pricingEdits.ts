import { produce } from 'immer';
import type { CustomLine, Pricing } from '../../../core/model/pricing';

/** Sets or clears the price of the derived or custom line with `key`. */
export function setUnitPrice(pricing: Pricing, key: string, cents: number | undefined): Pricing {
  return produce(pricing, ({ customLines, unitPricesCents }) => {
    const customLine = customLines.find(({ id }) => id === key);
    if (customLine) customLine.unitPriceCents = cents;
    else if (cents === undefined) delete unitPricesCents[key];
    else unitPricesCents[key] = cents;
  });
}

/** Replaces the line with the same id, or appends `line`. */
export function saveCustomLine(pricing: Pricing, line: CustomLine): Pricing {
  return produce(pricing, ({ customLines }) => {
    const index = customLines.findIndex(({ id }) => id === line.id);
    customLines[index === -1 ? customLines.length : index] = line;
  });
}

export function deleteCustomLine(pricing: Pricing, lineId: string): Pricing {
  return { ...pricing, customLines: pricing.customLines.filter(({ id }) => id !== lineId) };
}
