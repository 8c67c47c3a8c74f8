import { LOCALES } from '../../../test/support/services/createTestServices';
import { createFormatter } from '../../core/units/formatter';
import { formatDensity } from './densityText';

it.each([
  { densityPxPerM: 124.99, units: 'metric', expectedText: '124 px/m' },
  { densityPxPerM: 62.5, units: 'metric', expectedText: '62.5 px/m' },
  { densityPxPerM: 125, units: 'imperial', expectedText: '38.1 px/ft' },
] as const)(
  'prints $densityPxPerM px/m as $expectedText',
  ({ densityPxPerM, units, expectedText }) => {
    expect(formatDensity(densityPxPerM, createFormatter(LOCALES.uk, units))).toBe(expectedText);
  },
);
