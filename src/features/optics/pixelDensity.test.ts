import fc from 'fast-check';
import { createCameraSpecification } from '../../../test/support/data/factories';
import { DORI_LEVELS, findDoriLevel } from './doriLevels';
import { estimateFocalLengthMm } from './fieldOfView';
import { computeDensityPxPerM, computeMaxDistanceM } from './pixelDensity';

const anyCamera = fc
  .record({
    sensorWidthMm: fc.double({ min: 1, max: 50, noNaN: true }),
    resW: fc.integer({ min: 160, max: 16_000 }),
    fMm: fc.double({ min: 0.8, max: 300, noNaN: true }),
  })
  .map((fields) => createCameraSpecification(fields));
const fourMegapixel = createCameraSpecification({ resW: 2688, resH: 1520, sensorWidthMm: 5.376 });

describe('computeMaxDistanceM', () => {
  it.each([
    ['I', 5.5],
    ['R', 11.0],
    ['O', 21.9],
    ['D', 54.9],
  ] as const)('gives level %s up to %f m on the reference camera', (level, expectedM) => {
    const { densityPxPerM } = DORI_LEVELS[level];

    expect(computeMaxDistanceM(createCameraSpecification(), densityPxPerM)).toBeCloseTo(
      expectedM,
      1,
    );
  });

  it.each([
    [2.8, 7.7],
    [6, 16.5],
    [12, 32.9],
  ])('gives Recognition at %f mm up to %f m', (fMm, expectedM) => {
    expect(computeMaxDistanceM(createCameraSpecification({ fMm }), 125)).toBeCloseTo(expectedM, 1);
  });

  it('gives Detection up to 56.0 m for 2.8 mm with a stated 103°', () => {
    const camera = { ...fourMegapixel, fMm: 2.8, statedHfovDeg: 103 };

    expect(computeMaxDistanceM(camera, 25)).toBeCloseTo(56.0, 1);
  });

  it('spreads the pixels over a stated angle that is wider than the focal length allows', () => {
    const camera = { ...fourMegapixel, fMm: 4, statedHfovDeg: 180 };

    expect(computeMaxDistanceM(camera, 25)).toBeCloseTo(2688 / Math.PI / 25);
  });

  it.each([
    [103, 12.0],
    [30, 41.1],
  ])('gives Recognition for a bare %f° up to %f m', (statedHfovDeg, expectedM) => {
    const fMm = estimateFocalLengthMm(5.376, statedHfovDeg);

    expect(computeMaxDistanceM({ ...fourMegapixel, fMm, statedHfovDeg }, 125)).toBeCloseTo(
      expectedM,
      1,
    );
  });

  it('gives Recognition up to 7.6 m on a 3000 px fisheye', () => {
    const camera = createCameraSpecification({ cameraType: 'fisheye', resW: 4000, resH: 3000 });

    expect(computeMaxDistanceM(camera, 125)).toBeCloseTo(7.6, 1);
  });

  it('equals the rectilinear formula for any camera without a stated angle', () => {
    fc.assert(
      fc.property(anyCamera, (camera) => {
        const expectedM = (camera.resW * camera.fMm) / (camera.sensorWidthMm * 125);

        expect(computeMaxDistanceM(camera, 125)).toBeCloseTo(expectedM, 6);
      }),
    );
  });

  it('does not change in corridor mode', () => {
    fc.assert(
      fc.property(anyCamera, fc.integer({ min: 5, max: 360 }), (base, statedHfovDeg) => {
        const camera = { ...base, statedHfovDeg };

        expect(computeMaxDistanceM({ ...camera, isCorridorMode: true }, 125)).toBe(
          computeMaxDistanceM(camera, 125),
        );
      }),
    );
  });

  it('is the inverse of computeDensityPxPerM', () => {
    fc.assert(
      fc.property(anyCamera, fc.integer({ min: 20, max: 1500 }), (camera, densityPxPerM) => {
        const distanceM = computeMaxDistanceM(camera, densityPxPerM);

        expect(computeDensityPxPerM(camera, distanceM)).toBeCloseTo(densityPxPerM, 6);
      }),
    );
  });
});

describe('findDoriLevel', () => {
  it.each([
    [250, 'I'],
    [249.9, 'R'],
    [62.5, 'O'],
    [25, 'D'],
    [24.9, undefined],
  ])('maps %f px/m to %s', (densityPxPerM, expectedLevel) => {
    expect(findDoriLevel(densityPxPerM)).toBe(expectedLevel);
  });
});
