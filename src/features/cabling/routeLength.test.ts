import fc from 'fast-check';
import { imperialFormatter } from '../../../test/support/data/cablingFactories';
import { createLine, createRoute } from '../../../test/support/data/factories';
import { METRES_PER_FOOT } from '../../core/units/length';
import { computeRouteLength, getLengthStatus } from './routeLength';

const CHECK_6_ALLOWANCES = { verticalDropM: 3, serviceLoops: 2, loopLengthM: 1, slackPct: 10 };

describe('computeRouteLength', () => {
  it.each([
    { lengthM: 11, slackPct: 10, expectedM: 12.1 },
    { lengthM: 50, slackPct: 10, expectedM: 55 },
    { lengthM: 10.01, slackPct: 0, expectedM: 10.1 },
  ])(
    'rounds $lengthM m with $slackPct% slack to $expectedM m',
    ({ lengthM, slackPct, expectedM }) => {
      const route = createRoute({ points: createLine({ lengthPx: lengthM * 40 }), slackPct });

      expect(computeRouteLength(route, { pxPerMetre: 40 }).totalM).toBe(expectedM);
    },
  );

  it('totals a 5 m route with allowances as 11.0 m at every drawing angle', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 360, noNaN: true }), (angleDeg) => {
        const points = createLine({ lengthPx: 200, angleDeg, start: { x: 1234.5, y: 987.6 } });
        const route = createRoute({ ...CHECK_6_ALLOWANCES, points });

        expect(computeRouteLength(route, { pxPerMetre: 40 }).totalM).toBe(11);
      }),
    );
  });

  it('equals integer arithmetic for any centimetre length and whole slack', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000 }), fc.nat(100), (lengthCm, slackPct) => {
        const route = createRoute({ measuredLengthM: lengthCm / 100, slackPct });
        const expectedTenths = Math.ceil((lengthCm * (100 + slackPct)) / 1000);

        expect(computeRouteLength(route, { pxPerMetre: 40 }).totalM).toBe(expectedTenths / 10);
      }),
    );
  });

  it('follows a recalibration from 40 to 20 px/m', () => {
    const route = createRoute(CHECK_6_ALLOWANCES);

    expect(computeRouteLength(route, { pxPerMetre: 20 }).totalM).toBe(16.5);
  });

  it('rounds 100 ft with 10% slack to 110.0 ft', () => {
    const route = createRoute({ measuredLengthM: 100 * METRES_PER_FOOT, slackPct: 10 });

    const { totalM } = computeRouteLength(route, { pxPerMetre: 40, units: 'imperial' });

    expect(imperialFormatter.formatLength(totalM)).toBe('110.0 ft');
  });

  it('has no length on an uncalibrated plan', () => {
    expect(computeRouteLength(createRoute(), { pxPerMetre: undefined })).toBeUndefined();
  });

  it('uses a measured length on an uncalibrated plan', () => {
    const route = createRoute({ measuredLengthM: 18 });

    expect(computeRouteLength(route, { pxPerMetre: undefined }).totalM).toBe(18);
  });
});

describe('getLengthStatus', () => {
  it.each([
    [90, 'twistedPair', 'ok'],
    [90.1, 'twistedPair', 'caution'],
    [100, 'twistedPair', 'caution'],
    [100.1, 'twistedPair', 'warning'],
    [500, 'fibre', 'ok'],
  ])('rates %d m of %s as %s', (totalM, medium, expectedStatus) => {
    expect(getLengthStatus({ totalM }, medium)).toBe(expectedStatus);
  });
});
