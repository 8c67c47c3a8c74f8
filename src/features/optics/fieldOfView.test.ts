import fc from 'fast-check';
import { createCameraSpecification } from '../../../test/support/data/factories';
import { computeDefaultTiltDeg } from './defaultTilt';
import { computeFieldOfView, estimateFocalLengthMm } from './fieldOfView';

const varifocal = createCameraSpecification({ lensType: 'varifocal', fMinMm: 2.8, fMaxMm: 12 });
const statedVarifocal = { ...varifocal, statedHfovDeg: 106, statedTeleHfovDeg: 32 };
const focalLength = fc.double({ min: 0.8, max: 300, noNaN: true });
const zoomSetting = fc.double({ min: 2.8, max: 12, noNaN: true });

describe('computeFieldOfView', () => {
  it('gives 69.984° by 42.984° for a 4 mm lens on a 5.6 × 3.15 mm sensor', () => {
    const { horizontalDeg, verticalDeg } = computeFieldOfView(createCameraSpecification());

    expect(horizontalDeg).toBeCloseTo(69.984, 3);
    expect(verticalDeg).toBeCloseTo(42.984, 2);
  });

  it('replaces the computed angles with stated ones', () => {
    const camera = createCameraSpecification({ statedHfovDeg: 104, statedVfovDeg: 55 });

    expect(computeFieldOfView(camera)).toEqual({ horizontalDeg: 104, verticalDeg: 55 });
  });

  it('derives a missing vertical angle from the resolution', () => {
    const camera = createCameraSpecification({ statedHfovDeg: 104 });

    expect(computeFieldOfView(camera).verticalDeg).toBe(58.5);
  });

  it('limits a derived vertical angle to 140°', () => {
    const camera = createCameraSpecification({ statedHfovDeg: 360 });

    expect(computeFieldOfView(camera).verticalDeg).toBe(140);
  });

  it('treats null fields as absent', () => {
    const camera = createCameraSpecification();
    const withNulls = { ...camera, statedHfovDeg: null, statedVfovDeg: null, fMinMm: null };

    expect(computeFieldOfView(withNulls)).toEqual(computeFieldOfView(camera));
  });

  it.each([
    [2.8, 106],
    [12, 32],
    [2 / (1 / 2.8 + 1 / 12), 69],
  ])('interpolates stated angles in 1 / f: %f mm gives %f°', (fMm, expectedDeg) => {
    expect(computeFieldOfView({ ...statedVarifocal, fMm }).horizontalDeg).toBeCloseTo(expectedDeg);
  });

  it('uses the rectilinear angle at a tele end that is not stated', () => {
    const camera = { ...varifocal, statedHfovDeg: 106, fMm: 12 };

    expect(computeFieldOfView(camera).horizontalDeg).toBeCloseTo(26.27);
  });

  it('swaps the angles in corridor mode', () => {
    const camera = createCameraSpecification({
      statedHfovDeg: 104,
      statedVfovDeg: 55,
      isCorridorMode: true,
    });

    expect(computeFieldOfView(camera)).toEqual({ horizontalDeg: 55, verticalDeg: 104 });
  });

  it('never widens when a lens with stated angles zooms in', () => {
    fc.assert(
      fc.property(zoomSetting, zoomSetting, (first, second) => {
        const wide = computeFieldOfView({ ...statedVarifocal, fMm: Math.min(first, second) });
        const tele = computeFieldOfView({ ...statedVarifocal, fMm: Math.max(first, second) });

        expect(tele.horizontalDeg).toBeLessThanOrEqual(wide.horizontalDeg + 1e-9);
      }),
    );
  });
});

describe('estimateFocalLengthMm', () => {
  it.each([
    [103, 2.99],
    [30, 10.27],
  ])('estimates %f° on a 5.376 mm sensor as %f mm', (hfovDeg, expectedMm) => {
    expect(estimateFocalLengthMm(5.376, hfovDeg)).toBeCloseTo(expectedMm, 2);
  });
});

describe('computeDefaultTiltDeg', () => {
  it.each([
    [4, 20],
    [6, 14],
    [12, 7],
  ])('tilts a %f mm lens by %f°', (fMm, expectedDeg) => {
    expect(computeDefaultTiltDeg(createCameraSpecification({ fMm }))).toBe(expectedDeg);
  });

  it('points a fisheye straight down', () => {
    expect(computeDefaultTiltDeg(createCameraSpecification({ cameraType: 'fisheye' }))).toBe(90);
  });

  it('keeps the horizon in view at every focal length', () => {
    fc.assert(
      fc.property(focalLength, (fMm) => {
        const camera = createCameraSpecification({ fMm });

        expect(computeDefaultTiltDeg(camera)).toBeLessThanOrEqual(
          computeFieldOfView(camera).verticalDeg / 2,
        );
      }),
    );
  });
});
