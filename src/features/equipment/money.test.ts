import { metricFormatter } from '../../../test/support/data/cablingFactories';
import { createFormatter } from '../../core/units/formatter';
import { computeLineTotalCents, computeTaxCents, formatMoney } from './money';

it('rounds a half cent of a line up, where floating point rounds down', () => {
  expect(computeLineTotalCents(50, 1.15, 'GBP')).toBe(58);
});

it('rounds a half cent of tax up', () => {
  expect(computeTaxCents(1500, 8.1, 'GBP')).toBe(122);
});

it('stays exact at the largest price and quantity', () => {
  expect(computeLineTotalCents(999_999_999, 99_999.5, 'GBP')).toBe(99_999_499_900_001);
});

it('rounds tax to a whole unit in a currency without cents', () => {
  expect(computeTaxCents(123_500, 10, 'JPY')).toBe(12_400);
});

describe('formatMoney', () => {
  it('prints no decimals in a currency without cents', () => {
    expect(formatMoney(1_250_000, 'JPY', metricFormatter)).toBe('¥12,500');
  });

  it('puts the symbol first in a locale with a decimal point', () => {
    expect(formatMoney(125_005, 'GBP', metricFormatter)).toBe('£1,250.05');
  });

  it('puts the symbol last in a locale with a decimal comma', () => {
    const locale = { ...metricFormatter.locale, decimalSeparator: ',', groupingSeparator: '.' };

    expect(formatMoney(125_005, 'EUR', createFormatter(locale, 'metric'))).toBe('1.250,05\u00a0€');
  });
});
