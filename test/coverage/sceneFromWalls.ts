import { createCoverageScene } from '../../src/features/coverage/scene';

/** Each wall is a flat list of coordinates, at one pixel per metre. */
export function createScene(...walls: number[][]) {
  return createCoverageScene({
    walls: walls.map((values) => ({
      points: values.flatMap((x, index) => (index % 2 === 0 ? [{ x, y: values[index + 1] }] : [])),
    })),
    pxPerMetre: 1,
    targetHeightM: 1.6,
  });
}
