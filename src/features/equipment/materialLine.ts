import type { Formatter } from '../../core/units/formatter';

export const MATERIAL_CATEGORY_NAMES = {
  cameras: 'Cameras',
  equipment: 'Recording and network',
  cable: 'Cable',
  custom: 'Other items',
} as const;

type MaterialCategory = keyof typeof MATERIAL_CATEGORY_NAMES;

export interface MaterialLine {
  /** A derived line's key in `Pricing.unitPricesCents`, or a custom line's id. */
  readonly key: string;
  readonly category: MaterialCategory;
  readonly description: string;
  readonly detail?: string;
  readonly quantity: number;
  /** Inflected for `quantity`. Absent for pieces. */
  readonly unit?: string;
  readonly unitPriceCents?: number;
  readonly totalCents?: number;
}

export function formatQuantity({ quantity, unit }: MaterialLine, formatter: Formatter): string {
  const quantityText = formatter.formatCompactNumber(quantity, 3);
  return unit ? `${quantityText} ${unit}` : quantityText;
}
