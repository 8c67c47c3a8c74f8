import { createCamera } from '../../../test/support/data/factories';
import { computeCentreLineRange, computeFurthestTiltDeg } from './centreLine';

function formatRange(camera, densityPxPerM) {
  const range = computeCentreLineRange(camera, 1.6, densityPxPerM);
  return range ? `${range.nearM.toFixed(2)} to ${range.farM.toFixed(2)}` : 'none';
}

describe('computeCentreLineRange', () => {
  it.each([
    [1.6, 0, '0.00 to 5.49', '0.00 to 10.97', '0.00 to 54.86'],
    [3, 20, '1.58 to 5.30', '1.58 to 10.88', '1.58 to 54.84'],
    [3, 30, '1.11 to 5.30', '1.11 to 9.36', '1.11 to 9.36'],
    [3, 90, '-0.55 to 0.55', '-0.55 to 0.55', '-0.55 to 0.55'],
    [8, 45, 'none', '2.78 to 8.91', '2.78 to 14.71'],
    [1.2, 0, '1.02 to 5.47', '1.02 to 10.96', '1.02 to 54.86'],
    [0, 30, 'none', 'none', 'none'],
  ])('at %s m and %s° gives I %s, R %s and D %s', (mountHeightM, tiltDeg, ...expected) => {
    const camera = createCamera({ mountHeightM, tiltDeg });

    expect([250, 125, 25].map((density) => formatRange(camera, density))).toEqual(expected);
  });

  it('reaches equally far behind a fisheye that points down', () => {
    const camera = createCamera({ cameraType: 'fisheye', resW: 3000, resH: 3000, tiltDeg: 90 });

    expect(formatRange(camera, 125)).toBe('-7.51 to 7.51');
  });
});

describe('computeFurthestTiltDeg', () => {
  it('returns the steepest tilt that still reaches the full distance', () => {
    expect(computeFurthestTiltDeg(createCamera({ tiltDeg: 60 }), 1.6, 125)).toBe(28);
  });

  it('returns undefined when the camera is too high for the density', () => {
    expect(computeFurthestTiltDeg(createCamera({ mountHeightM: 8 }), 1.6, 250)).toBeUndefined();
  });
});
