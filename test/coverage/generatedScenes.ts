/* Seeded scenes for tests and benchmarks. No two walls cross, which the benchmark's peer needs. */
import { createRandom } from '../../dev/samples/generatedSites';

export const PX_PER_METRE = 40;

const createPoint = (xM, yM) => ({ x: xM * PX_PER_METRE, y: yM * PX_PER_METRE });

export function createRectangleM(xM, yM, widthM, heightM) {
  return [
    createPoint(xM, yM),
    createPoint(xM + widthM, yM),
    createPoint(xM + widthM, yM + heightM),
    createPoint(xM, yM + heightM),
  ];
}

/** A wall from (`xM`, `yM`) along one axis, with a door of 0.9 m at a random position. */
function createWallWithDoor(xM, yM, lengthM, axis, random) {
  const doorM = 0.2 + random() * (lengthM - 1.3);
  const locate = (offsetM) =>
    axis === 'x' ? createPoint(xM + offsetM, yM) : createPoint(xM, yM + offsetM);
  return [
    { points: [locate(0), locate(doorM)] },
    { points: [locate(doorM + 0.9), locate(lengthM)] },
  ];
}

/** A grid of rooms with a door in every wall: four segments per room, and two closing sides. */
export function generateRooms({ columnCount, rowCount, roomWidthM, roomDepthM, seed = 1 }) {
  const random = createRandom(seed);
  const widthM = columnCount * roomWidthM;
  const heightM = rowCount * roomDepthM;
  const walls = [{ points: createRectangleM(0, 0, widthM, heightM).slice(1) }];
  const rooms = [];
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const xM = column * roomWidthM;
      const yM = row * roomDepthM;
      walls.push(
        ...createWallWithDoor(xM, yM, roomWidthM, 'x', random),
        ...createWallWithDoor(xM, yM, roomDepthM, 'y', random),
      );
      rooms.push(createRectangleM(xM, yM, roomWidthM, roomDepthM));
    }
  }
  return { walls, rooms, widthM, heightM };
}

/** 100 m by 60 m with 500 square columns, each somewhere within its own bay. */
export function generateHall(seed = 1) {
  const random = createRandom(seed);
  const rings = [createRectangleM(0, 0, 100, 60)];
  for (let index = 0; index < 500; index += 1) {
    const xM = (index % 25) * 4 + 0.2 + random() * 3.2;
    const yM = Math.floor(index / 25) * 3 + 0.2 + random() * 2.2;
    rings.push(createRectangleM(xM, yM, 0.4, 0.4));
  }
  return { walls: rings.map((ring) => ({ points: [...ring, ring[0]] })), widthM: 100, heightM: 60 };
}

export function generatePoses({ widthM, heightM }, count, seed = 2) {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => ({
    ...createPoint(random() * widthM, random() * heightM),
    bearingDeg: random() * 360,
  }));
}
