import fc from 'fast-check';
import { parseLength } from './parseLength';

const ENGLISH = { decimalSeparator: '.' };

function createValidResult(lengthM: number) {
  return { status: 'valid', value: expect.closeTo(lengthM, 9) };
}

describe('parseLength', () => {
  it.each([
    '12.5',
    '12,5',
    `12'6"`,
    `12' 6`,
    `12'-6"`,
    `12'6''`,
    '12 ft 6 in',
    '12 Feet 6 Inches',
    '12.5ft',
    '150"',
    '12’6”',
    '12′ 6″',
    '3.81 m',
  ])('reads %j as 3.81 m in imperial', (text) => {
    expect(parseLength(text, ENGLISH, 'imperial')).toEqual(createValidResult(3.81));
  });

  it.each(['2.5', '2,5 m', '250cm', '2500 mm'])('reads %j as 2.5 m in metric', (text) => {
    expect(parseLength(text, ENGLISH, 'metric')).toEqual(createValidResult(2.5));
  });

  it('reads a fraction of an inch', () => {
    expect(parseLength(`1' 6 1/2"`, ENGLISH, 'imperial')).toEqual(createValidResult(0.4699));
  });

  it.each([`12 6`, `12'14"`, `6"12'`, '4abc', '1e3', `1/0"`, 'ft', '1,000 ft'])(
    'refuses %j',
    (text) => {
      expect(parseLength(text, ENGLISH, 'imperial').status).toBe('invalid');
    },
  );

  it('gives the same length for feet and inches as for inches alone', () => {
    fc.assert(
      fc.property(fc.nat(80), fc.nat(11), (feet, inches) => {
        const result = parseLength(`${feet}' ${inches}"`, ENGLISH, 'metric');

        expect(result).toEqual(createValidResult((feet * 12 + inches) * 0.0254));
      }),
    );
  });

  it('returns only finite lengths for arbitrary text', () => {
    const token = fc.constantFrom(...`0179.,-/ '"`, 'ft', 'in', 'm', 'cm', '9'.repeat(320));

    fc.assert(
      fc.property(fc.string({ unit: token, maxLength: 8 }), (text) => {
        const result = parseLength(text, ENGLISH, 'imperial');
        return result.status !== 'valid' || Number.isFinite(result.value);
      }),
      { numRuns: 5000, examples: [[`${'9'.repeat(320)}/1"`]] },
    );
  });
});
