import { z } from 'zod';
import { priceCentsSchema } from '../../../core/model/pricing';
import { NumberField, type NumberFieldProps } from '../../../core/ui/NumberField';
import { CENTS_PER_UNIT, getCurrencySymbol } from '../money';

const convertToCents = (price: number) => Math.round(price * CENTS_PER_UNIT);

const priceSchema = z
  .number()
  .min(0)
  .max((priceCentsSchema.maxValue ?? Infinity) / CENTS_PER_UNIT)
  .refine((price) => convertToCents(price) / CENTS_PER_UNIT === price, 'Use at most 2 decimals')
  .optional();

interface PriceFieldProps extends Omit<NumberFieldProps<number | undefined>, 'schema' | 'unit'> {
  currencyCode: string;
}

/** Holds cents, and is shown and typed in the currency's main unit. */
export function PriceField({ value, onChange, currencyCode, ...props }: PriceFieldProps) {
  return (
    <NumberField
      {...props}
      schema={priceSchema}
      unit={getCurrencySymbol(currencyCode)}
      value={value === undefined ? undefined : value / CENTS_PER_UNIT}
      onChange={(price) => onChange(price === undefined ? undefined : convertToCents(price))}
    />
  );
}
