import {
  createCamera,
  createLine,
  createPlanDocument,
  createWall,
} from '../../../test/support/data/factories';
import { isPointInRing } from '../../core/geometry/polygon';
import { getBlindZone, getCone, getCoverageScene, hasCoverage } from './coverageCache';

const document = createPlanDocument();
const scene = getCoverageScene(document, 1.6);

it('keeps the scene while the walls, scale and height are unchanged', () => {
  const first = getCoverageScene(document, 1.6);

  expect(getCoverageScene({ ...document, cameras: [createCamera()] }, 1.6)).toBe(first);
});

it('replaces the scene after a recalibration', () => {
  const recalibrated = { ...document, plan: { ...document.plan, pxPerMetre: 20 } };

  expect(getCoverageScene(recalibrated, 1.6).pxPerMetre).toBe(20);
});

it('has no scene for an uncalibrated plan', () => {
  expect(
    getCoverageScene(createPlanDocument({ plan: { pxPerMetre: undefined } }), 1.6),
  ).toBeUndefined();
});

it('returns the same cone for the same camera', () => {
  const camera = createCamera();

  expect(getCone(camera, scene, 'R')).toBe(getCone(camera, scene, 'R'));
});

it('ends the blind zone where the cone starts', () => {
  const [ring] = getBlindZone(createCamera(), scene);

  expect([1.55, 1.6].map((forwardM) => isPointInRing({ x: 0, y: -40 * forwardM }, ring))).toEqual([
    true,
    false,
  ]);
});

it('finds no coverage for a camera that faces into a wall', () => {
  const walls = [createWall({ points: createLine({ lengthPx: 400, start: { x: -200, y: -4 } }) })];

  expect(hasCoverage(createCamera(), getCoverageScene(createPlanDocument({ walls }), 1.6))).toBe(
    false,
  );
});

it('keeps a cone when a wall is added outside its view', () => {
  const camera = createCamera();
  const before = createPlanDocument({ cameras: [camera] });
  const cone = getCone(camera, getCoverageScene(before, 1.6), 'R');
  const wallBehind = createWall({
    points: createLine({ lengthPx: 400, start: { x: -200, y: 80 } }),
  });

  const sceneAfter = getCoverageScene({ ...before, walls: [wallBehind] }, 1.6);

  expect(getCone(camera, sceneAfter, 'R')).toBe(cone);
});
