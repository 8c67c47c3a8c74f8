import fc from 'fast-check';
import { cameraArbitrary, sceneOptionsArbitrary } from '../../../test/coverage/arbitraries';
import { createReferenceCheck, isBehindWall } from '../../../test/coverage/referenceModel';
import { computeBounds, expandBounds } from '../../core/geometry/bounds';
import { isPointInRing } from '../../core/geometry/polygon';
import { findDoriLevel } from '../optics/doriLevels';
import { computeMaxDistanceM } from '../optics/pixelDensity';
import { computeCone } from './cone';
import { getCone, getCoverageScene } from './coverageCache';
import { createCoverageScene } from './scene';

const densityArbitrary = fc.constantFrom(25, 62.5, 125, 250);
const SAMPLE_COUNT = 1200;

/** A low-discrepancy sequence, which never lines up with a wall. */
function listSamplePoints({ minX, minY, maxX, maxY }) {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    x: minX + (maxX - minX) * ((0.31 + index * 0.7548776662) % 1),
    y: minY + (maxY - minY) * ((0.17 + index * 0.569840291) % 1),
  }));
}

/** Samples the whole reach, for pieces that `cone` misses, and `cone` itself more densely. */
function sampleCone(cone, camera, options, densityPxPerM) {
  const reachPx = computeMaxDistanceM(camera, densityPxPerM) * options.pxPerMetre;
  const regions = [expandBounds(computeBounds([camera]), reachPx)];
  if (cone.length > 0) regions.push(expandBounds(computeBounds(cone.flat()), 2));
  const isCovered = createReferenceCheck(camera, options, densityPxPerM);
  return regions.flatMap(listSamplePoints).map((point) => ({
    point,
    isInCone: cone.some((ring) => isPointInRing(point, ring)),
    isExpected: isCovered(point),
  }));
}

function computeIntersectionOverUnion(samples) {
  const union = samples.filter(({ isInCone, isExpected }) => isInCone || isExpected);
  const intersection = union.filter(({ isInCone, isExpected }) => isInCone && isExpected);
  return union.length === 0 ? 1 : intersection.length / union.length;
}

function assertForRandomCones(check) {
  fc.assert(fc.property(cameraArbitrary, sceneOptionsArbitrary, densityArbitrary, check), {
    numRuns: 150,
  });
}

it('agrees with the point-by-point model to an intersection over union of 99.5%', () => {
  assertForRandomCones((camera, options, densityPxPerM) => {
    const cone = computeCone(camera, createCoverageScene(options), densityPxPerM);

    const samples = sampleCone(cone, camera, options, densityPxPerM);

    expect(computeIntersectionOverUnion(samples)).toBeGreaterThanOrEqual(0.995);
  });
});

it('agrees equally when a level is cut from the cached Detection view', () => {
  assertForRandomCones((camera, options, densityPxPerM) => {
    const cone = getCone(camera, createCoverageScene(options), findDoriLevel(densityPxPerM));

    const samples = sampleCone(cone, camera, options, densityPxPerM);

    expect(computeIntersectionOverUnion(samples)).toBeGreaterThanOrEqual(0.995);
  });
});

it.each(['added', 'removed'])('agrees equally after a wall is %s under a cached cone', (edit) => {
  assertForRandomCones((camera, options, densityPxPerM) => {
    const { walls, pxPerMetre, targetHeightM } = options;
    const [wallsBefore, wallsAfter] =
      edit === 'added' ? [walls.slice(1), walls] : [walls, walls.slice(1)];
    const document = { plan: { pxPerMetre }, cameras: [camera], walls: wallsBefore };
    const level = findDoriLevel(densityPxPerM);
    getCone(camera, getCoverageScene(document, targetHeightM), level);

    const cone = getCone(
      camera,
      getCoverageScene({ ...document, walls: wallsAfter }, targetHeightM),
      level,
    );

    const samples = sampleCone(cone, camera, { ...options, walls: wallsAfter }, densityPxPerM);
    expect(computeIntersectionOverUnion(samples)).toBeGreaterThanOrEqual(0.995);
  });
});

it('covers nothing behind a wall', () => {
  assertForRandomCones((camera, options, densityPxPerM) => {
    const cone = computeCone(camera, createCoverageScene(options), densityPxPerM);

    const leaks = sampleCone(cone, camera, options, densityPxPerM).filter(
      ({ point, isInCone }) => isInCone && isBehindWall(camera, point, options.walls),
    );

    expect(leaks).toEqual([]);
  });
});

it('returns finite rings for a camera on any wall vertex', () => {
  assertForRandomCones((camera, options, densityPxPerM) => {
    const scene = createCoverageScene(options);

    const rings = options.walls.flatMap(({ points }) =>
      computeCone({ ...camera, ...points[0] }, scene, densityPxPerM),
    );

    expect(rings.flat().filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
  });
});
