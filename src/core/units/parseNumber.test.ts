import fc from 'fast-check';
import { parseDecimal, parseInteger } from './parseNumber';

const ENGLISH = { decimalSeparator: '.' };
const GERMAN = { decimalSeparator: ',' };

describe('parseDecimal', () => {
  it.each([
    ['2.8', ENGLISH, 2.8],
    ['2,8', ENGLISH, 2.8],
    ['2.8', GERMAN, 2.8],
    [' 2,8 ', GERMAN, 2.8],
    ['.5', ENGLISH, 0.5],
    ['3.', ENGLISH, 3],
    ['0,125', ENGLISH, 0.125],
    ['1.000', ENGLISH, 1],
    ['1,000', GERMAN, 1],
    ['1,234.5', GERMAN, 1234.5],
    ['1.234,5', ENGLISH, 1234.5],
    ['1\u202f234,5', GERMAN, 1234.5],
    ['1,000,000', ENGLISH, 1_000_000],
    ['−4', ENGLISH, -4],
    ['٢٫٨', ENGLISH, 2.8],
    ['２．８', ENGLISH, 2.8],
  ])('reads %j in %j as %d', (text, locale, value) => {
    expect(parseDecimal(text, locale)).toEqual({ status: 'valid', value });
  });

  it.each(['4abc', '1e3', '1.2.3', '1,23,4', '0x10', 'Infinity', '-', '.', '1 2'])(
    'refuses %j',
    (text) => {
      expect(parseDecimal(text, ENGLISH).status).toBe('invalid');
    },
  );

  it('reads blank text as missing, not as 0', () => {
    expect(parseDecimal('  ', ENGLISH)).toEqual({ status: 'empty' });
  });

  it.each([
    ['1,000', ENGLISH, '1,000 is ambiguous: type 1000 or 1'],
    ['1.250', GERMAN, '1.250 is ambiguous: type 1250 or 1,25'],
  ])('names both readings of the ambiguous %j', (text, locale, message) => {
    expect(parseDecimal(text, locale)).toEqual({ status: 'invalid', message });
  });

  it('returns only finite values for arbitrary text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ e’'), maxLength: 400 });

    fc.assert(
      fc.property(text, (typedText) => {
        const result = parseDecimal(typedText, ENGLISH);
        return result.status !== 'valid' || Number.isFinite(result.value);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('parseInteger', () => {
  it.each(['1,000', '1.000', '1 000', '1000'])('reads %j as 1000 in any locale', (text) => {
    expect(parseInteger(text, ENGLISH)).toEqual({ status: 'valid', value: 1000 });
    expect(parseInteger(text, GERMAN)).toEqual({ status: 'valid', value: 1000 });
  });

  it('refuses a fraction', () => {
    expect(parseInteger('2.5', ENGLISH)).toEqual({
      status: 'invalid',
      message: 'Enter a whole number',
    });
  });
});
