import fc from 'fast-check';
import { createCameraSpecification } from '../../../test/support/data/factories';
import { computeFaceAngleDeg, rateFaceAngle } from './faceAngle';
import { computeLensSizing } from './lensSizing';
import { computeMaxDistanceM } from './pixelDensity';

const camera = createCameraSpecification();

describe('computeLensSizing', () => {
  it('needs 7.29 mm for Identification at 10 m', () => {
    const target = { forwardM: 10, heightDifferenceM: 0, densityPxPerM: 250 };

    expect(computeLensSizing(camera, target).fMm).toBeCloseTo(7.29, 2);
  });

  it('gives a scene 7.68 m wide for Identification at 1920 px', () => {
    const target = { forwardM: 10, heightDifferenceM: 0, densityPxPerM: 250 };

    expect(computeLensSizing(camera, target).sceneWidthM).toBe(7.68);
  });

  it('keeps the tilt at 0° for a target above the camera', () => {
    const target = { forwardM: 5, heightDifferenceM: -1, densityPxPerM: 250 };

    expect(computeLensSizing(camera, target).tiltDeg).toBe(0);
  });

  it('gives a lens whose distance is the line of sight', () => {
    const anyTarget = fc.record({
      forwardM: fc.integer({ min: 1, max: 200 }),
      heightDifferenceM: fc.integer({ min: -1, max: 48 }),
      densityPxPerM: fc.constantFrom(25, 62.5, 125, 250),
    });

    fc.assert(
      fc.property(anyTarget, (target) => {
        const { fMm } = computeLensSizing(camera, target);

        expect(computeMaxDistanceM({ ...camera, fMm }, target.densityPxPerM)).toBeCloseTo(
          Math.hypot(target.forwardM, target.heightDifferenceM),
        );
      }),
    );
  });
});

describe('face angle', () => {
  it('is 45° when the height difference equals the distance', () => {
    expect(computeFaceAngleDeg(1.4, 1.4)).toBeCloseTo(45);
  });

  it.each([
    [15, 'good'],
    [15.1, 'fair'],
    [30, 'fair'],
    [30.1, 'steep'],
    [-40, 'steep'],
  ])('rates %f° as %s', (angleDeg, expectedRating) => {
    expect(rateFaceAngle(angleDeg)).toBe(expectedRating);
  });
});

it('gives the narrow side as the scene width in corridor mode', () => {
  const camera = createCameraSpecification({ isCorridorMode: true });

  const sizing = computeLensSizing(camera, {
    forwardM: 10,
    heightDifferenceM: 0,
    densityPxPerM: 250,
  });

  expect(sizing.sceneWidthM).toBe(4.32);
});
