import { sortNaturally } from './naturalOrder';

describe('sortNaturally', () => {
  it('orders digit runs by value', () => {
    expect(sortNaturally(['C100', 'C02', 'C9'], String)).toEqual(['C02', 'C9', 'C100']);
  });

  it('ignores case and accents', () => {
    expect(sortNaturally(['Zoo', 'école', 'attic'], String)).toEqual(['attic', 'école', 'Zoo']);
  });
});
