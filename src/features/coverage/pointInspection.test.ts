import fc from 'fast-check';
import { cameraArbitrary, sceneOptionsArbitrary } from '../../../test/coverage/arbitraries';
import { createReferenceCheck } from '../../../test/coverage/referenceModel';
import { createCamera, createLine } from '../../../test/support/data/factories';
import { inspectPoint } from './pointInspection';
import { createCoverageScene } from './scene';

const walls = [{ points: createLine({ lengthPx: 3, start: { x: 1, y: -5 } }) }];
const scene = createCoverageScene({ walls, pxPerMetre: 1, targetHeightM: 1.6 });

it('lists the cameras that see a point, highest density first', () => {
  const cameras = [createCamera({ label: 'Far', y: 10 }), createCamera({ label: 'Near' })];

  const { sightings } = inspectPoint({ x: 0, y: -8 }, cameras, scene);

  expect(
    sightings.map(({ camera, level, densityPxPerM }) => [
      camera.label,
      level,
      Math.round(densityPxPerM),
    ]),
  ).toEqual([
    ['Near', 'R', 169],
    ['Far', 'O', 76],
  ]);
});

it.each([
  ['wall', { x: 3, y: -8 }],
  ['tooFar', { x: 0, y: -60 }],
  ['underCamera', { x: 0, y: -1 }],
  ['underCamera', { x: 0, y: 0 }],
  ['outsideView', { x: 0, y: 5 }],
  ['outsideView', { x: -9, y: -3 }],
])('gives the reason %s for %j', (reason, point) => {
  expect(inspectPoint(point, [createCamera()], scene).misses).toMatchObject([{ reason }]);
});

it('agrees with the point-by-point model', () => {
  const points = Array.from({ length: 100 }, (_, index) => ({
    x: 5.93 * index + 0.5,
    y: (index * 371.3) % 600,
  }));
  fc.assert(
    fc.property(cameraArbitrary, sceneOptionsArbitrary, (camera, options) => {
      const randomScene = createCoverageScene(options);

      const seen = points.filter(
        (point) => inspectPoint(point, [camera], randomScene).sightings.length > 0,
      );

      expect(seen).toEqual(points.filter(createReferenceCheck(camera, options, 25)));
    }),
  );
});
