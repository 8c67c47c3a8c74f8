import fc from 'fast-check';
import { sceneOptionsArbitrary } from '../../../../test/coverage/arbitraries';
import { createScene } from '../../../../test/coverage/sceneFromWalls';
import { computeSignedArea } from '../../../core/geometry/polygon';
import { findAreaError } from '../areaValidation';
import { createCoverageScene } from '../scene';
import { findRoomOutline, getEnclosedSpaces } from './roomOutline';

const OUTER_WALL = [0, 0, 10, 0, 10, 6, 0, 6, 0, 0];

function measureRoomM2(...walls: number[][]) {
  const outline = findRoomOutline({ x: 1, y: 1 }, createScene(...walls));
  return outline && computeSignedArea(outline);
}

it.each([
  ['a closed wall', 60, [OUTER_WALL]],
  ['a dividing wall', 24, [OUTER_WALL, [4, 0, 4, 6]]],
  ['a door in a dividing wall', 24, [OUTER_WALL, [4, 0, 4, 2], [4, 2.9, 4, 6]]],
  ['a double door', 24, [OUTER_WALL, [4, 0, 4, 2], [4, 4.4, 4, 6]]],
  ['a door in a corner', 24, [OUTER_WALL, [4, 0, 4, 5.1]]],
  ['a door in the outer wall', 60, [[3, 0, 10, 0, 10, 6, 0, 6, 0, 0, 2, 0]]],
  [
    'overshooting walls',
    60,
    [
      [-1, 0, 11, 0],
      [10, -1, 10, 7],
      [11, 6, -1, 6],
      [0, 7, 0, -1],
    ],
  ],
  ['duplicate and overlapping walls', 24, [OUTER_WALL, OUTER_WALL, [0, 0, 4, 0, 4, 6, 0, 6]]],
  ['a short partition', 60, [OUTER_WALL, [4, 0, 4, 3]]],
  ['a free-standing column', 60, [OUTER_WALL, [5, 3, 5.4, 3, 5.4, 3.4, 5, 3.4, 5, 3]]],
])('finds the room with %s', (_, expectedM2, walls) => {
  expect(measureRoomM2(...walls)).toBeCloseTo(expectedM2);
});

it('closes a corner that was drawn a little short', () => {
  expect(measureRoomM2([0.1, 0, 10, 0, 10, 6, 0, 6, 0, 0.1])).toBeCloseTo(60, 1);
});

it('returns only the corners of a room', () => {
  const scene = createScene(OUTER_WALL, [4, 0, 4, 2], [4, 2.9, 4, 6]);

  expect(findRoomOutline({ x: 1, y: 1 }, scene)).toHaveLength(4);
});

it('finds the inner of two nested rooms', () => {
  expect(measureRoomM2([-5, -5, 20, -5, 20, 20, -5, 20, -5, -5], OUTER_WALL)).toBe(60);
});

it.each([
  ['no walls', []],
  ['an open side', [[0, 0, 10, 0, 10, 6, 0, 6]]],
])('finds no room with %s', (_, walls) => {
  expect(measureRoomM2(...walls)).toBeUndefined();
});

it('returns only outlines that are valid areas', () => {
  fc.assert(
    fc.property(sceneOptionsArbitrary, (options) => {
      const { rooms } = getEnclosedSpaces(createCoverageScene(options));

      expect(rooms.map(findAreaError).filter(Boolean)).toEqual([]);
    }),
  );
});
