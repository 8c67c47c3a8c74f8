import { z } from 'zod';
import type { Formatter } from '../../units/formatter';
import { convertToDisplayLength } from '../../units/length';
import { parseLength } from '../../units/parseLength';
import { parseDecimal, parseInteger, type ParseResult } from '../../units/parseNumber';
import { REQUIRED_MESSAGE } from './describeIssue';
import { isOptionalSchema, unwrapSchema } from './fieldSchema';

const DEFAULT_DECIMAL_COUNT = 2;
/** A value with this many decimals or fewer is shown in full, since someone may have typed it. */
const EXACT_DECIMAL_COUNT = 3;
const TOLERANCE = 1e-9;

export interface NumberRuleOptions {
  /** The entity's schema for this one value. */
  readonly schema: z.core.$ZodType;
  readonly unit?: string;
  readonly maxDecimals?: number;
  /** The value is in metres and is shown and typed in the user's units. */
  readonly isLength?: boolean;
}

export interface NumberRules {
  readonly unit: string | undefined;
  readonly keypad: 'integer' | 'decimal' | 'punctuation';
  formatValue(value: number | undefined): string;
  parseText(text: string): ParseResult;
  /** The message for a value that the schema refuses, or undefined for a valid one. */
  findError(value: number | undefined): string | undefined;
}

/** Derives how a number field reads, shows and checks its value from the value's schema. */
export function createNumberRules(
  { schema, unit, maxDecimals, isLength }: NumberRuleOptions,
  formatter: Formatter,
): NumberRules {
  const numberSchema = unwrapSchema(schema);
  if (!(numberSchema instanceof z.ZodNumber)) throw new Error('schema must wrap a ZodNumber');

  const { locale, units } = formatter;
  const isInteger = numberSchema.format?.includes('int') ?? false;
  const isFeet = !!isLength && units === 'imperial';
  const displayUnit = isLength ? formatter.lengthUnit : unit;
  const min = numberSchema.minValue ?? -Infinity;
  const max = numberSchema.maxValue ?? Infinity;
  const convertToDisplay = (value: number) =>
    isLength ? convertToDisplayLength(value, units) : value;
  const isAccepted = (value: number) => z.safeParse(schema, value).success;

  function describeRange(): string {
    // The bounds are rounded inwards, so typing a bound as shown is always accepted.
    const minText = formatter.formatEditableNumber(
      Math.ceil(convertToDisplay(min) * 100 - TOLERANCE) / 100,
      2,
    );
    const maxText = formatter.formatEditableNumber(
      Math.floor(convertToDisplay(max) * 100 + TOLERANCE) / 100,
      2,
    );
    const hasMin = min > Number.MIN_SAFE_INTEGER;
    const hasMax = max < Number.MAX_SAFE_INTEGER;
    if (hasMin && hasMax && isAccepted(min) && isAccepted(max)) return `${minText} to ${maxText}`;
    return [
      hasMin && `${isAccepted(min) ? 'at least' : 'more than'} ${minText}`,
      hasMax && `${isAccepted(max) ? 'at most' : 'less than'} ${maxText}`,
    ]
      .filter(Boolean)
      .join(' and ');
  }

  function findError(value: number | undefined): string | undefined {
    if (value === undefined) return isOptionalSchema(schema) ? undefined : REQUIRED_MESSAGE;
    const issue = z.safeParse(schema, value).error?.issues[0];
    if (!issue) return undefined;
    if (issue.code === 'custom') return issue.message;
    if (issue.code === 'invalid_type') return isInteger ? 'Enter a whole number' : 'Enter a number';
    const unitSeparator = displayUnit === undefined || /^[°%]/.test(displayUnit) ? '' : ' ';
    return `Enter ${describeRange()}${unitSeparator}${displayUnit ?? ''}`;
  }

  function formatValue(value: number | undefined): string {
    if (value === undefined || Number.isNaN(value)) return '';
    const displayValue = convertToDisplay(value);
    const isExact =
      Math.abs(Number(displayValue.toFixed(EXACT_DECIMAL_COUNT)) - displayValue) < TOLERANCE;
    const decimalCount = maxDecimals ?? (isFeet ? 1 : DEFAULT_DECIMAL_COUNT);
    return formatter.formatEditableNumber(
      displayValue,
      isExact ? Math.max(decimalCount, EXACT_DECIMAL_COUNT) : decimalCount,
    );
  }

  function parseText(text: string): ParseResult {
    if (isLength) return parseLength(text, locale, units);
    // A unit typed or pasted after the number, as in "4 mm", is accepted.
    const trimmedText = text.trim();
    const hasUnit =
      !!unit &&
      trimmedText.length > unit.length &&
      trimmedText.toLowerCase().endsWith(unit.toLowerCase());
    const numberText = hasUnit ? trimmedText.slice(0, -unit.length) : text;
    return isInteger ? parseInteger(numberText, locale) : parseDecimal(numberText, locale);
  }

  const keypad = isFeet || min < 0 ? 'punctuation' : isInteger ? 'integer' : 'decimal';
  return { unit: displayUnit, keypad, formatValue, parseText, findError };
}
