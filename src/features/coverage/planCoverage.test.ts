import {
  createArea,
  createCamera,
  createPlanDocument,
  createRectangle,
  createWall,
} from '../../../test/support/data/factories';
import { isPointInRing } from '../../core/geometry/polygon';
import { convertToCoveredPct } from './areaCoverage';
import { computeFractionAtLevel, computeMapPercentages } from './coverageMap';
import { getAreaResults, getCoverageMap } from './planCoverage';

/** At the centre of the default 10 m area, it sees a disc with radii of 3.82 m (I) and 7.64 m (R). */
const fisheye = createCamera({
  cameraType: 'fisheye',
  resW: 3000,
  resH: 3000,
  mountHeightM: 1.6,
  tiltDeg: 90,
  x: 200,
  y: 200,
});
const room = createRectangle();
const roomWall = createWall({ points: [...room, room[0]] });
const divider = createWall({
  points: [
    { x: 300, y: -10 },
    { x: 300, y: 410 },
  ],
});

const getFirstResult = (content) => getAreaResults(createPlanDocument(content), 1.6)[0];
const getMap = (content) => getCoverageMap(createPlanDocument(content), 1.6);

describe('getAreaResults', () => {
  it('measures the share at the required level', () => {
    const result = getFirstResult({
      cameras: [fisheye],
      areas: [createArea({ requiredLevel: 'I' })],
    });

    expect(result.coveredFraction).toBeCloseTo((Math.PI * 3.82 ** 2) / 100, 2);
  });

  it('leaves out what a wall hides', () => {
    const result = getFirstResult({ cameras: [fisheye], walls: [divider], areas: [createArea()] });

    expect(result.coveredFraction).toBeCloseTo(0.75, 2);
  });

  it('gives the exact size of an area', () => {
    expect(getFirstResult({ areas: [createArea()] }).areaM2).toBe(100);
  });

  it('measures a self-intersecting area by the even-odd rule', () => {
    const points = [room[0], room[2], room[1], room[3]];

    const result = getFirstResult({ cameras: [fisheye], areas: [createArea({ points })] });

    expect([Math.round(result.areaM2), result.coveredFraction]).toEqual([50, 1]);
  });

  it('gives 0, not NaN, for an area without extent', () => {
    const areas = [createArea({ points: [room[0], room[0], room[0]] })];

    expect(getFirstResult({ cameras: [fisheye], areas })).toMatchObject({
      areaM2: 0,
      coveredFraction: 0,
    });
  });

  it('does not measure an area again when a distant camera changes', () => {
    const document = createPlanDocument({ cameras: [fisheye], areas: [createArea()] });
    const [before] = getAreaResults(document, 1.6);

    const cameras = [...document.cameras, createCamera({ x: 9000 })];

    expect(getAreaResults({ ...document, cameras }, 1.6)[0]).toBe(before);
  });
});

describe('getCoverageMap', () => {
  it('gives each level its own share', () => {
    const map = getMap({ cameras: [fisheye], walls: [divider], areas: [createArea()] });

    expect(computeMapPercentages(map)).toEqual({ I: 40, R: 35, O: 0, D: 0, blind: 25 });
  });

  it('outlines the blind spots', () => {
    const { blindOutlines } = getMap({
      cameras: [fisheye],
      walls: [divider],
      areas: [createArea()],
    });

    expect(blindOutlines.map((ring) => isPointInRing({ x: 350, y: 200 }, ring))).toEqual([true]);
  });

  it.each([
    ['areas', { areas: [createArea()], walls: [roomWall] }, 100],
    ['walls', { walls: [roomWall] }, 100],
    ['plan', { walls: [divider] }, 600],
  ])('refers to the %s', (basis, content, areaM2) => {
    const map = getMap(content);

    expect([map.basis, map.areaM2 / areaM2]).toEqual([basis, expect.closeTo(1, 2)]);
  });

  it('outlines a blind room that is not an area', () => {
    const areas = [createArea({ points: createRectangle({ x: 600 }) })];

    expect(getMap({ walls: [roomWall], areas }).blindOutlines).toHaveLength(2);
  });

  it('uses coarser cells for a huge area', () => {
    const points = createRectangle({ x: -1e7, y: -1e7, widthPx: 2e7, heightPx: 2e7 });

    expect(
      getMap({ cameras: [fisheye], areas: [createArea({ points })] }).blindFraction,
    ).toBeCloseTo(1);
  });

  it('is undefined for an uncalibrated plan', () => {
    expect(getMap({ plan: { pxPerMetre: undefined } })).toBeUndefined();
  });
});

it.each([
  [0.9496, 94],
  [0.95, 95],
  [0.29, 29],
])('shows a share of %s as %s%%', (fraction, expectedPct) => {
  expect(convertToCoveredPct(fraction)).toBe(expectedPct);
});

it('gives a sole area the same share on the map as in its own result', () => {
  const document = createPlanDocument({
    cameras: [createCamera({ x: 130, y: 370, bearingDeg: 25 })],
    areas: [
      createArea({ requiredLevel: 'R', points: createRectangle({ widthPx: 500, heightPx: 400 }) }),
    ],
  });

  const [{ coveredFraction }] = getAreaResults(document, 1.6);

  expect(computeFractionAtLevel(getCoverageMap(document, 1.6), 'R')).toBeCloseTo(
    coveredFraction,
    9,
  );
});
