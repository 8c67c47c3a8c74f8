import { createScene } from '../../../test/coverage/sceneFromWalls';
import { findWallMount } from './wallMount';

const scene = createScene([0, 0, 10, 0, 10, 6, 0, 6, 0, 0], [4, 0, 4, 6]);

it.each([
  ['inside a wall', { x: 7, y: 0.3 }, 'wall', 7, 0.1, 180],
  ['outside the same wall', { x: 7, y: -0.3 }, 'wall', 7, -0.1, 0],
  ['inside a corner', { x: 0.3, y: 0.2 }, 'corner', 0.1, 0.1, 135],
  ['left of a junction', { x: 3.8, y: 0.2 }, 'corner', 3.9, 0.1, 225],
  ['right of a junction', { x: 4.2, y: 0.2 }, 'corner', 4.1, 0.1, 135],
  ['behind a junction', { x: 4.2, y: -0.2 }, 'wall', 4.2, -0.1, 0],
  ['outside a corner', { x: -0.2, y: -0.2 }, 'corner', -0.07, -0.07, 315],
])('mounts a point %s', (_, point, kind, x, y, bearingDeg) => {
  expect(findWallMount(point, scene, 0.4)).toMatchObject({
    kind,
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    bearingDeg,
  });
});

it('finds nothing away from the walls', () => {
  expect(findWallMount({ x: 7, y: 3 }, scene, 0.4)).toBeUndefined();
});

it('does not jump to a corner behind another wall', () => {
  const doubleWall = createScene([0, 5, 0, 0, 5, 0], [-5, -0.2, 5, -0.2]);

  expect(findWallMount({ x: 0, y: -0.3 }, doubleWall, 0.4).y).toBeCloseTo(-0.3);
});
