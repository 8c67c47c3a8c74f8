import fc from 'fast-check';
import { LOCALES } from '../../../test/support/services/createTestServices';
import { createFormatter } from './formatter';
import { parseDecimal } from './parseNumber';

const british = createFormatter(LOCALES.uk, 'metric');
const german = createFormatter(LOCALES.germany, 'metric');
const american = createFormatter(LOCALES.us, 'imperial');

describe('createFormatter', () => {
  it('rounds an angle to the nearest tenth', () => {
    expect(british.formatAngle(69.984)).toBe('70.0°');
  });

  it('uses the separators of the locale', () => {
    expect(german.formatLength(1234.56)).toBe('1.234,6 m');
  });

  it('shows feet in imperial', () => {
    expect(american.formatLength(3)).toBe('9.8 ft');
  });

  it('never shows a negative zero', () => {
    expect(british.formatLength(-0.01)).toBe('0.0 m');
  });

  it.each([
    [1296, '1,296 GB'],
    [10_368, '10.4 TB'],
  ])('shows %d GB as %s', (storageGb, text) => {
    expect(british.formatStorage(storageGb)).toBe(text);
  });

  it('writes editable numbers that parse back to the same value', () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), fc.constantFrom(british, german), (count, formatter) => {
        const text = formatter.formatEditableNumber(count / 1000, 3);

        expect(parseDecimal(text, formatter.locale)).toEqual({
          status: 'valid',
          value: count / 1000,
        });
      }),
    );
  });
});
