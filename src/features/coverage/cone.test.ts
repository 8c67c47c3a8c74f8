import { createScene } from '../../../test/coverage/sceneFromWalls';
import { createCamera, createRectangle } from '../../../test/support/data/factories';
import { computeBounds } from '../../core/geometry/bounds';
import { computeSignedArea, isPointInRing } from '../../core/geometry/polygon';
import { computeCone } from './cone';
import { createCoverageScene } from './scene';

const RECOGNITION = 125;
const LEVEL_CAMERA = { mountHeightM: 1.6, tiltDeg: 0 };

const computeRecognitionCone = (overrides, scene = createScene()) =>
  computeCone(createCamera(overrides), scene, RECOGNITION);
const computeArea = (cone) => cone.reduce((sum, ring) => sum + computeSignedArea(ring), 0);
const isCovered = (cone, x, y) => cone.some((ring) => isPointInRing({ x, y }, ring));

describe('without walls', () => {
  it('is a sector of the horizontal angle for a level camera at target height', () => {
    const sectorAreaM2 = (69.984 / 360) * Math.PI * 10.971 ** 2;

    expect(computeArea(computeRecognitionCone(LEVEL_CAMERA))).toBeCloseTo(sectorAreaM2, 1);
  });

  it('runs from 1.58 m to 10.88 m for the default mounting', () => {
    const { minY, maxY } = computeBounds(computeRecognitionCone({}).flat());

    expect([-maxY, -minY]).toEqual([expect.closeTo(1.58, 2), expect.closeTo(10.88, 2)]);
  });

  it('points right at a bearing of 90°', () => {
    expect(isCovered(computeRecognitionCone({ bearingDeg: 90 }), 8, 0)).toBe(true);
  });

  it('surrounds a camera that points straight down', () => {
    expect(isCovered(computeRecognitionCone({ tiltDeg: 90 }), 0, 0.5)).toBe(true);
  });

  it('includes the target plane where the top edge of the view lies exactly in it', () => {
    const camera = { mountHeightM: 1.6, tiltDeg: 45, fMm: 2.8, isCorridorMode: true };

    expect(isCovered(computeRecognitionCone(camera), 0, -3)).toBe(true);
  });

  it('is empty when the camera cannot see the target height', () => {
    expect(computeRecognitionCone({ mountHeightM: 0, tiltDeg: 30 })).toEqual([]);
  });

  it.each([
    ['a disc', 90, 1],
    ['a half disc', 0, 0.5],
  ])('is %s for a fisheye at a tilt of %s°', (_, tiltDeg, discFraction) => {
    const cone = computeRecognitionCone({ cameraType: 'fisheye', resW: 3000, resH: 3000, tiltDeg });

    expect(computeArea(cone) / (Math.PI * 7.51 ** 2)).toBeCloseTo(discFraction, 2);
  });

  it('is a ring sector for a panoramic lens', () => {
    const cone = computeRecognitionCone({ statedHfovDeg: 180, statedVfovDeg: 43 });

    expect([1, 3].map((x) => isCovered(cone, x, -0.1))).toEqual([false, true]);
  });
});

describe('with walls', () => {
  it('stops at a wall', () => {
    const cone = computeRecognitionCone(LEVEL_CAMERA, createScene([-20, -5, 20, -5]));

    expect(computeArea(cone)).toBeCloseTo(5 * 5 * 0.7, 3);
  });

  it('casts an exact shadow edge past a door jamb', () => {
    const cone = computeRecognitionCone({}, createScene([-20, -4, 1, -4]));

    expect([1.999, 2.001].map((x) => isCovered(cone, x, -8))).toEqual([false, true]);
  });

  it('splits into two rings at a column in the blind zone', () => {
    expect(computeRecognitionCone({}, createScene([-0.1, -1, 0.1, -1]))).toHaveLength(2);
  });

  it('stays one ring around a 360° camera with a column in its blind zone', () => {
    const lens = { statedHfovDeg: 360, statedVfovDeg: 43, resW: 8000 };

    expect(computeRecognitionCone(lens, createScene([-0.1, -1, 0.1, -1]))).toHaveLength(1);
  });

  it('stays inside a closed room', () => {
    const room = createRectangle({ x: -2, y: -4, widthPx: 4, heightPx: 5 });
    const scene = createScene([...room, room[0]].flatMap(({ x, y }) => [x, y]));

    const { minX, minY, maxX } = computeBounds(computeRecognitionCone({}, scene).flat());

    expect([minX, minY, maxX]).toEqual([-2, -4, 2].map((value) => expect.closeTo(value, 6)));
  });
});

describe('with degenerate input', () => {
  const WALL = [-20, -5, 20, -5];

  it.each([
    ['a zero-length wall', [0, -3, 0, -3]],
    ['a wall with one point', [0, -3]],
    ['a duplicate wall', WALL],
    ['a reversed duplicate', [20, -5, -20, -5]],
    ['a collinear overlapping wall', [-1, -5, 30, -5]],
    ['a wall far outside the plan', [1e7, 1e7, 1e7, -1e7]],
  ])('ignores %s', (_, extraWall) => {
    const cone = computeRecognitionCone(LEVEL_CAMERA, createScene(WALL, extraWall));

    expect(computeArea(cone)).toBeCloseTo(17.5, 3);
  });

  it('stops at the nearer of two crossing walls', () => {
    const cone = computeRecognitionCone(
      LEVEL_CAMERA,
      createScene([-4, -7, 4, -3], [-4, -3, 4, -7]),
    );

    expect([-2, 2].map((x) => [isCovered(cone, x, -3.9), isCovered(cone, x, -4.1)])).toEqual([
      [true, false],
      [true, false],
    ]);
  });

  it('is not narrowed by a wall that points at the camera', () => {
    const cone = computeRecognitionCone({}, createScene([0, -2, 0, -8]));

    expect(computeArea(cone)).toBeCloseTo(computeArea(computeRecognitionCone({})), 1);
  });

  it.each([
    [0, -1],
    [180, 1],
  ])('keeps a camera on a wall to the side that bearing %s° faces', (bearingDeg, side) => {
    const cone = computeRecognitionCone({ bearingDeg, tiltDeg: 90 }, createScene([-9, 0, 9, 0]));

    expect([side, -side].map((sign) => isCovered(cone, 0, sign * 0.3))).toEqual([true, false]);
  });

  it('sees one side only when it faces along its own wall', () => {
    const cone = computeRecognitionCone({}, createScene([0, 9, 0, -20]));

    expect([1, -1].map((x) => isCovered(cone, x, -5))).toEqual([true, false]);
  });

  it('finds the walls from a camera far outside them', () => {
    const cone = computeRecognitionCone({ y: 9 }, createScene([-1, 0, 1, 0]));

    expect([0.5, -0.5].map((y) => isCovered(cone, 0, y))).toEqual([true, false]);
  });

  it.each([0, -1, NaN])('refuses a scale of %s px/m', (pxPerMetre) => {
    expect(() => createCoverageScene({ walls: [], pxPerMetre, targetHeightM: 0 })).toThrow(
      /pxPerMetre/,
    );
  });
});
