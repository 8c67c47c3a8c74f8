import fc from 'fast-check';
import { createOnePlanProject } from '../../../test/support/data/cablingFactories';
import { createCamera } from '../../../test/support/data/factories';
import { computePortPowerW, selectPoeLoad } from './power';

function computeLoad(powersW, poeBudgetW, plan = {}) {
  const cameras = powersW.map((poeW) => createCamera({ poeW }));
  return selectPoeLoad(createOnePlanProject({ plan, cameras }), { poeBudgetW });
}

describe('selectPoeLoad', () => {
  it('reports 25 + 25 + 15 W as 5 W over a 60 W budget', () => {
    expect(computeLoad([25, 25, 15], 60)).toEqual({ loadW: 65, budgetW: 60, excessW: 5 });
  });

  it('does not report 8 × 15.4 W as over a 123.2 W budget', () => {
    expect(computeLoad(Array(8).fill(15.4), 123.2).excessW).toBe(0);
  });

  it('counts cameras on an uncalibrated plan', () => {
    expect(computeLoad([7], undefined, { pxPerMetre: undefined }).loadW).toBe(7);
  });
});

describe('computePortPowerW', () => {
  it.each([
    [12.95, 15.4],
    [25.5, 30],
    [51, 60],
  ])('supplies %d W over 100 m with %d W', (poeW, expectedW) => {
    expect(computePortPowerW(poeW, 100)).toBeCloseTo(expectedW, 6);
  });

  it('caps the length at 100 m', () => {
    expect(computePortPowerW(12.95, 400)).toBe(computePortPowerW(12.95, 100));
  });

  it('adds no loss without a length', () => {
    expect(computePortPowerW(9, undefined)).toBe(9);
  });

  it('is never below the power of the camera', () => {
    const createRange = (max) => fc.double({ min: 0.1, max, noNaN: true });
    fc.assert(
      fc.property(createRange(100), createRange(10_000), (poeW, lengthM) => {
        expect(computePortPowerW(poeW, lengthM)).toBeGreaterThanOrEqual(poeW);
      }),
    );
  });
});
