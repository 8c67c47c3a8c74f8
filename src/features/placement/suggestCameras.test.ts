import fc from 'fast-check';
import {
  createRectangleM,
  generateRooms,
  PX_PER_METRE,
} from '../../../test/coverage/generatedScenes';
import { countGreedyCameras } from '../../../test/coverage/greedyPlacement';
import { createReferenceCheck } from '../../../test/coverage/referenceModel';
import { createCamera, createCameraSpecification } from '../../../test/support/data/factories';
import { computeBounds } from '../../core/geometry/bounds';
import { computeDistance } from '../../core/geometry/point';
import { findClosestPointOnSegment, listSegments } from '../../core/geometry/polyline';
import { createCoverageScene } from '../coverage/scene';
import { suggestCameras } from './suggestCameras';

const WIDE_CAMERA = createCameraSpecification({ fMm: 2.4, resW: 2688, resH: 1512 });
const floor = generateRooms({ columnCount: 3, rowCount: 2, roomWidthM: 7, roomDepthM: 5 });

function createRequest({ walls, rooms }, overrides = {}) {
  return {
    scene: createCoverageScene({ walls, pxPerMetre: PX_PER_METRE, targetHeightM: 1.6 }),
    areas: rooms.map((points) => ({ points, requiredLevel: 'R' })),
    cameras: [],
    template: createCameraSpecification(),
    minCoverageFraction: 0.95,
    ...overrides,
  };
}

function createRoom(widthM, depthM) {
  const ring = createRectangleM(0, 0, widthM, depthM);
  return { walls: [{ points: [...ring, ring[0]] }], rooms: [ring] };
}

/** The covered share of a rectangular room by the point-by-point model. */
function measureRoom(room, cameras, walls) {
  const { minX, minY, maxX, maxY } = computeBounds(room);
  const options = { walls, pxPerMetre: PX_PER_METRE, targetHeightM: 1.6 };
  const checks = cameras.map((camera) => createReferenceCheck(camera, options, 125));
  const points = Array.from({ length: 2000 }, (_, index) => ({
    x: minX + ((maxX - minX) * (index + 0.5)) / 2000,
    y: minY + (maxY - minY) * ((0.3 + index * 0.4142135624) % 1),
  }));
  return (
    points.filter((point) => checks.some((isCovered) => isCovered(point))).length / points.length
  );
}

describe('a reachable target', () => {
  it('is met in every room by the point-by-point model, within its sampling error', async () => {
    const { proposedCameras } = await suggestCameras(createRequest(floor));

    const fractions = floor.rooms.map((room) => measureRoom(room, proposedCameras, floor.walls));

    expect(Math.min(...fractions)).toBeGreaterThan(0.945);
  });

  it('takes one wide camera in a corner for a small room', async () => {
    const result = await suggestCameras(createRequest(createRoom(6, 5), { template: WIDE_CAMERA }));

    expect(result.proposedCameras).toHaveLength(1);
  });

  it('mounts every camera 0.1 m off a wall', async () => {
    const request = createRequest(floor);

    const { proposedCameras } = await suggestCameras(request);

    const offsetsPx = proposedCameras.map((camera) =>
      Math.min(
        ...floor.walls
          .flatMap(({ points }) => listSegments(points))
          .map((wall) => computeDistance(camera, findClosestPointOnSegment(camera, wall))),
      ),
    );
    expect(offsetsPx).toEqual(proposedCameras.map(() => expect.closeTo(0.1 * PX_PER_METRE)));
  });

  it('gives the same proposal every time', async () => {
    expect(await suggestCameras(createRequest(floor))).toEqual(
      await suggestCameras(createRequest(floor)),
    );
  });

  it('adds nothing when the existing cameras meet it', async () => {
    const { proposedCameras: cameras } = await suggestCameras(createRequest(floor));

    const { proposedCameras } = await suggestCameras(createRequest(floor, { cameras }));

    expect(proposedCameras).toEqual([]);
  });

  it('needs fewer cameras when one is already there', async () => {
    const cameras = [createCamera({ x: 4, y: 4, bearingDeg: 125 })];
    const withoutCamera = await suggestCameras(createRequest(createRoom(7, 5)));

    const withCamera = await suggestCameras(createRequest(createRoom(7, 5), { cameras }));

    expect(withCamera.proposedCameras.length).toBeLessThan(withoutCamera.proposedCameras.length);
  });

  it('is met from the outline of an area without walls', async () => {
    const { coveredFraction } = await suggestCameras(
      createRequest({ ...createRoom(15, 10), walls: [] }),
    );

    expect(coveredFraction).toBeGreaterThanOrEqual(0.95);
  });

  it('is met from the outline of a yard that has one short wall', async () => {
    const walls = [{ points: createRectangleM(0, 0, 2, 2).slice(0, 2) }];

    const { coveredFraction } = await suggestCameras(
      createRequest({ ...createRoom(20, 15), walls }),
    );

    expect(coveredFraction).toBeGreaterThanOrEqual(0.95);
  });

  it('is met in both halves of an outline that crosses itself', async () => {
    const [topLeft, topRight, bottomRight, bottomLeft] = createRectangleM(0, 0, 10, 10);
    const rooms = [[topLeft, bottomRight, topRight, bottomLeft]];

    const { areaOutcomes } = await suggestCameras(createRequest({ walls: [], rooms }));

    expect(areaOutcomes[0].areaM2 * areaOutcomes[0].coveredFraction).toBeGreaterThan(0.95 * 50);
  });

  it('is met for a small area of a higher level inside a large one', async () => {
    const room = createRoom(12, 8);
    const areas = [
      { points: room.rooms[0], requiredLevel: 'O' },
      { points: createRectangleM(5, 2, 1, 1), requiredLevel: 'I' },
    ];

    const { areaOutcomes } = await suggestCameras(createRequest(room, { areas }));

    expect(areaOutcomes[1].coveredFraction).toBeGreaterThanOrEqual(0.95);
  });

  it('never takes more cameras than plain greedy selection', async () => {
    const roomSideM = fc.integer({ min: 4, max: 12 });
    const floorArbitrary = fc.record({
      roomWidthM: roomSideM,
      roomDepthM: roomSideM,
      seed: fc.integer({ min: 1, max: 1e6 }),
    });
    await fc.assert(
      fc.asyncProperty(floorArbitrary, async (options) => {
        const request = createRequest(generateRooms({ ...options, columnCount: 2, rowCount: 2 }));

        const { proposedCameras } = await suggestCameras(request);

        expect(proposedCameras.length).toBeLessThanOrEqual(await countGreedyCameras(request));
      }),
      { numRuns: 8 },
    );
  });
});

describe('an unreachable target', () => {
  const line = createRectangleM(0, 0, 5, 0);

  it.each([
    ['outOfReach', createRoom(60, 60), {}],
    [
      'levelOutOfRange',
      createRoom(6, 5),
      { template: createCameraSpecification({ mountHeightM: 20 }) },
    ],
    ['blindZones', createRoom(6, 5), { template: createCameraSpecification({ fMm: 300 }) }],
    ['emptyArea', { walls: [], rooms: [line] }, {}],
  ])('is explained as %s', async (expectedReason, site, overrides) => {
    const { failureReason } = await suggestCameras(createRequest(site, overrides));

    expect(failureReason).toBe(expectedReason);
  });

  it('covers a fraction of 0 of an area without points', async () => {
    const { coveredFraction } = await suggestCameras(createRequest({ walls: [], rooms: [[]] }));

    expect(coveredFraction).toBe(0);
  });

  it('still covers what the walls can reach', async () => {
    const { coveredFraction } = await suggestCameras(createRequest(createRoom(40, 40)));

    expect(coveredFraction).toBeGreaterThan(0.7);
  });

  it('ends on an area of 100 km', async () => {
    const { failureReason } = await suggestCameras(
      createRequest({ ...createRoom(1e5, 1e5), walls: [] }),
    );

    expect(failureReason).toBe('outOfReach');
  });
});

describe('as a task', () => {
  it('reports progress that never falls and ends at 1', async () => {
    const fractions = [];

    await suggestCameras(createRequest(floor), { onProgress: (value) => fractions.push(value) });

    expect([fractions, fractions.at(-1)]).toEqual([
      [...fractions].sort((first, second) => first - second),
      1,
    ]);
  });

  it('rejects with an AbortError when it is cancelled while running', async () => {
    const controller = new AbortController();
    const largeFloor = generateRooms({
      columnCount: 20,
      rowCount: 20,
      roomWidthM: 7,
      roomDepthM: 5,
    });

    const result = suggestCameras(createRequest(largeFloor), {
      signal: controller.signal,
      onProgress: (fraction) => fraction > 0 && controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('rejects with an AbortError when a short search is cancelled right after its start', async () => {
    const controller = new AbortController();

    const result = suggestCameras(createRequest(createRoom(3, 3)), { signal: controller.signal });
    controller.abort();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('refuses a target above 1', async () => {
    await expect(suggestCameras(createRequest(floor, { minCoverageFraction: 95 }))).rejects.toThrow(
      /minCoverageFraction/,
    );
  });
});
