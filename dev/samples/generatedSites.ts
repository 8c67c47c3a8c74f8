import { DOME, VARIFOCAL_BULLET, WIDE_TURRET } from './cameraModels';
import type { CameraLayout, FloorLayout, HeadEndLayout, PositionM, SiteLayout } from './siteLayout';

const ROOM_SIDE_M = 6;
const DOOR_WIDTH_M = 1;
const MARGIN_M = 1;
const SEGMENTS_PER_ROOM = 4;
const CAMERAS_PER_SWITCH = 25;
const CAMERA_MODELS = [DOME, WIDE_TURRET, VARIFOCAL_BULLET];

interface FloorSize {
  readonly cameraCount: number;
  readonly wallSegmentCount: number;
  readonly seed?: number;
}

/** A Lehmer generator, which returns numbers between 0 and 1. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** The room's top and left walls, each split by a door. */
function createRoomWalls([x, y]: PositionM, getRandom: () => number): PositionM[][] {
  const doorX = x + 1 + getRandom() * 3;
  const doorY = y + 1 + getRandom() * 3;
  // prettier-ignore
  return [
    [[doorX, y], [x, y], [x, doorY]],
    [[doorX + DOOR_WIDTH_M, y], [x + ROOM_SIDE_M, y]],
    [[x, doorY + DOOR_WIDTH_M], [x, y + ROOM_SIDE_M]],
  ];
}

function createFloor(
  id: string,
  { cameraCount, wallSegmentCount, seed = 1 }: FloorSize,
): FloorLayout {
  const getRandom = createRandom(seed);
  const roomCount = Math.max(1, Math.ceil(wallSegmentCount / SEGMENTS_PER_ROOM));
  const columnCount = Math.ceil(Math.sqrt(roomCount));
  const getRoomOrigin = (roomIndex: number): PositionM => [
    MARGIN_M + (roomIndex % columnCount) * ROOM_SIDE_M,
    MARGIN_M + Math.floor(roomIndex / columnCount) * ROOM_SIDE_M,
  ];
  const choosePosition = (index: number, count: number): PositionM => {
    const [x, y] = getRoomOrigin(Math.floor(((index + getRandom()) * roomCount) / count));
    return [x + 0.5 + getRandom() * 5, y + 0.5 + getRandom() * 5];
  };

  const switchCount = Math.ceil(cameraCount / CAMERAS_PER_SWITCH);
  const headEnds = Array.from({ length: switchCount }, (_, index): HeadEndLayout => ({
    id: `${id}-switch-${index}`,
    kind: 'switch',
    label: `SW${index + 1}`,
    position: choosePosition(index, switchCount),
    portCount: 48,
    poeBudgetW: 370,
  }));
  const cameras = Array.from({ length: cameraCount }, (_, index): CameraLayout => {
    const position = choosePosition(index, cameraCount);
    const headEnd = headEnds[Math.floor(index / CAMERAS_PER_SWITCH)]!;
    return {
      position,
      bearingDeg: Math.floor(getRandom() * 360),
      specification: CAMERA_MODELS[index % CAMERA_MODELS.length]!,
      headEndId: headEnd.id,
      waypoints: [[position[0], headEnd.position[1]]],
    };
  });

  const widthM = columnCount * ROOM_SIDE_M;
  const heightM = Math.ceil(roomCount / columnCount) * ROOM_SIDE_M;
  return {
    name: 'Ground floor',
    widthM: widthM + 2 * MARGIN_M,
    heightM: heightM + 2 * MARGIN_M,
    walls: Array.from({ length: wallSegmentCount === 0 ? 0 : roomCount }, (_, index) =>
      createRoomWalls(getRoomOrigin(index), getRandom),
    ).flat(),
    cameras,
    headEnds,
    areas: [
      { name: 'Floor', requiredLevel: 'O', rectangle: [MARGIN_M, MARGIN_M, widthM, heightM] },
    ],
    labels: [],
  };
}

/** One floor of square rooms with doors. Every camera has a cable to a switch. */
export function generateSite(size: FloorSize): SiteLayout {
  const id = `generated-${size.cameraCount}-${size.wallSegmentCount}`;
  return {
    id,
    name: `Campus with ${size.cameraCount} cameras`,
    client: 'Example Estates',
    site: 'Science Park',
    ageDays: 2,
    floors: [createFloor(id, size)],
  };
}

export const LARGE_SIZE: FloorSize = { cameraCount: 200, wallSegmentCount: 2000 };
export const HUGE_SIZE: FloorSize = { cameraCount: 2000, wallSegmentCount: 20_000 };

const SITE_KINDS = ['Bakery', 'Dental practice', 'Garage', 'Pharmacy', 'School', 'Hotel', 'Gym'];

/** Small sites of 3 to 10 cameras. */
export function generateSites(siteCount: number): SiteLayout[] {
  return Array.from({ length: siteCount }, (_, index) => {
    const id = `site-${index + 1}`;
    const size = { cameraCount: 3 + (index % 8), wallSegmentCount: 24, seed: 7919 * (index + 1) };
    return {
      id,
      name: `${SITE_KINDS[index % SITE_KINDS.length]} ${index + 1}`,
      client: `Example client ${1 + (index % 40)}`,
      site: `${index + 1} Station Road`,
      ageDays: index,
      floors: [createFloor(id, size)],
    };
  });
}
