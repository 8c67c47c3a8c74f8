import fc from 'fast-check';
import { createOnePlanProject } from '../../../../test/support/data/cablingFactories';
import {
  createCamera,
  createHeadEnd,
  createLine,
  createPlanDocument,
  createProjectDocument,
  createRoute,
  createWall,
} from '../../../../test/support/data/factories';
import { computePolylineLength, listSegments } from '../../../core/geometry/polyline';
import { connectAll, describeConnectResult } from './connectAll';

const ALLOWANCES = {
  verticalDropM: 3,
  serviceLoops: 1,
  loopLengthM: 1,
  slackPct: 10,
  cableType: 'Cat6',
};

function connectPlan(content) {
  return connectAll(createOnePlanProject(content), 'plan-1', ALLOWANCES);
}

function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

describe('the choice of head-end', () => {
  const near = createHeadEnd({ id: 'near', x: 100, portCount: 1 });
  const far = createHeadEnd({ id: 'far', x: 900 });
  const cameras = [createCamera({ id: 'outer', x: 0 }), createCamera({ id: 'inner', x: 80 })];

  it('gives the last port to the nearest camera and sends the other one further', () => {
    const { routes } = connectPlan({ cameras, headEnds: [far, near] });

    expect(routes).toMatchObject([
      { cameraId: 'outer', headEndId: 'far' },
      { cameraId: 'inner', headEndId: 'near' },
    ]);
  });

  it('leaves a camera that has a cable alone', () => {
    const { routes } = connectPlan({
      cameras,
      headEnds: [far],
      routes: [createRoute({ cameraId: 'outer' })],
    });

    expect(routes).toMatchObject([{ cameraId: 'inner' }]);
  });

  it('limits a riser by the ports of its head-end on another plan', () => {
    const riser = createHeadEnd({ kind: 'riser', x: 100, upstreamHeadEndId: 'near' });
    const document = createProjectDocument({
      plans: [
        createPlanDocument({ cameras, headEnds: [riser] }),
        createPlanDocument({ plan: { id: 'plan-2' }, headEnds: [near] }),
      ],
    });

    const { failures } = connectAll(document, 'plan-1', ALLOWANCES);

    expect(failures).toEqual([{ cameraId: 'outer', reason: 'noFreePort' }]);
  });

  it('says how many cameras found no port', () => {
    expect(describeConnectResult(connectPlan({ cameras, headEnds: [near] }))).toBe(
      'Connected 1 camera. No free port for 1 camera: add ports or a switch.',
    );
  });

  it('asks for a head-end when the plan has none', () => {
    expect(describeConnectResult(connectPlan({ cameras }))).toMatch(/^Add a recorder/);
  });
});

describe('uplinks', () => {
  const poeSwitch = createHeadEnd({ id: 'switch', kind: 'switch', x: 0 });
  const recorder = createHeadEnd({ id: 'recorder', x: 400 });

  it('connects a switch to the nearest recorder', () => {
    const { routes } = connectPlan({ headEnds: [poeSwitch, createHeadEnd({ x: 900 }), recorder] });

    expect(routes).toMatchObject([
      { cameraId: null, sourceHeadEndId: 'switch', headEndId: 'recorder' },
    ]);
  });

  it('prefers the upstream that the user chose', () => {
    const headEnds = [
      { ...poeSwitch, upstreamHeadEndId: 'far' },
      recorder,
      createHeadEnd({ id: 'far', x: 900 }),
    ];

    expect(connectPlan({ headEnds }).routes).toMatchObject([{ headEndId: 'far' }]);
  });

  it('reaches a recorder on another plan through a riser', () => {
    const riser = createHeadEnd({ id: 'riser', kind: 'riser', upstreamHeadEndId: 'recorder' });
    const document = createProjectDocument({
      plans: [
        createPlanDocument({ headEnds: [poeSwitch, riser] }),
        createPlanDocument({ plan: { id: 'plan-2' }, headEnds: [recorder] }),
      ],
    });

    expect(connectAll(document, 'plan-1', ALLOWANCES).routes).toMatchObject([
      { sourceHeadEndId: 'switch', headEndId: 'riser' },
    ]);
  });

  it('gives the last port of a recorder to an uplink before a camera', () => {
    const { routes } = connectPlan({
      cameras: [createCamera({ x: 390 })],
      headEnds: [poeSwitch, { ...recorder, portCount: 1 }],
    });

    expect(routes.map(({ headEndId }) => headEndId)).toEqual(['recorder', 'switch']);
  });

  it.each([
    [80, 'Cat6'],
    [90, 'Fibre'],
  ])('makes an uplink that is drawn %d m long %s', (drawnLengthM, cableType) => {
    const headEnds = [poeSwitch, { ...recorder, x: drawnLengthM * 40 }];

    expect(connectPlan({ headEnds }).routes).toMatchObject([{ cableType }]);
  });

  it('adds no second uplink', () => {
    const routes = [createRoute({ sourceHeadEndId: 'switch', headEndId: 'recorder' })];

    expect(connectPlan({ headEnds: [poeSwitch, recorder], routes }).routes).toEqual([]);
  });

  it('closes no cycle with a recorder that is plugged into the switch', () => {
    const headEnds = [poeSwitch, { ...recorder, upstreamHeadEndId: 'switch' }];

    expect(connectPlan({ headEnds }).routes).toEqual([]);
  });

  it('says when the recorder has no port for an uplink', () => {
    const result = connectPlan({
      headEnds: [poeSwitch, { ...recorder, portCount: 1 }],
      routes: [createRoute({ headEndId: 'recorder' })],
    });

    expect(describeConnectResult(result)).toMatch(/^No free port for 1 switch/);
  });

  it('counts cameras and switches apart', () => {
    const result = connectPlan({ cameras: [createCamera()], headEnds: [poeSwitch, recorder] });

    expect(describeConnectResult(result)).toBe('Connected 1 camera and 1 switch.');
  });
});

describe('between two wings, at 40 px/m', () => {
  const courtyard = createPoints([400, 0], [400, 600], [800, 600], [800, 0]);
  const outerWall = createPoints([400, 0], [0, 0], [0, 800], [1200, 800], [1200, 0], [800, 0]);

  function measureCable(wallPoints, transformPoint = (point) => point) {
    const { routes } = connectPlan({
      cameras: [createCamera(transformPoint({ x: 200, y: 100 }))],
      headEnds: [createHeadEnd(transformPoint({ x: 1000, y: 100 }))],
      walls: wallPoints.map((points) => createWall({ points: points.map(transformPoint) })),
    });
    return computePolylineLength(routes[0].points);
  }

  it.each([
    ['up', ({ x, y }) => ({ x, y })],
    ['down', ({ x, y }) => ({ x, y: 800 - y })],
    ['left', ({ x, y }) => ({ x: y, y: x })],
    ['right', ({ x, y }) => ({ x: 800 - y, y: 1200 - x })],
  ])('goes around a courtyard that opens %s', (_, transformPoint) => {
    expect(measureCable([courtyard, outerWall], transformPoint)).toBeCloseTo(800 + 2 * 510);
  });

  it('crosses a room with a door in its outer wall', () => {
    const doorSides = [createPoints([400, 0], [580, 0]), createPoints([620, 0], [800, 0])];

    expect(measureCable([courtyard, outerWall, ...doorSides])).toBeCloseTo(800);
  });

  it('crosses an aisle between free-standing racks', () => {
    const racks = [400, 800].map((x) => createPoints([x, 0], [x, 600]));

    expect(measureCable([...racks, outerWall])).toBeCloseTo(800);
  });
});

describe('the path', () => {
  const headEnds = [createHeadEnd({ x: 800, y: 600 })];

  it.each([
    {
      wall: [
        [0, -10],
        [810, -10],
        [810, 600],
      ],
      corner: { x: 800, y: 0 },
    },
    {
      wall: [
        [-10, 0],
        [-10, 610],
        [800, 610],
      ],
      corner: { x: 0, y: 600 },
    },
  ])('follows the walls around the corner at $corner', ({ wall, corner }) => {
    const walls = [createWall({ points: createPoints(...wall) })];

    const { routes } = connectPlan({ cameras: [createCamera()], headEnds, walls });

    expect(routes[0].points).toEqual([{ x: 0, y: 0 }, corner, { x: 800, y: 600 }]);
  });

  it('joins an existing cable', () => {
    const trunk = createRoute({
      points: createPoints([0, 200], [600, 200], [600, 600], [800, 600]),
    });

    const { routes } = connectPlan({
      cameras: [createCamera({ x: 100, y: 100 })],
      headEnds,
      routes: [trunk],
    });

    expect(routes[0].points).toEqual(
      createPoints([100, 100], [100, 200], [600, 200], [600, 600], [800, 600]),
    );
  });

  it('runs parallel to the walls of a rotated building', () => {
    const [start, end] = createLine({ lengthPx: 800, angleDeg: 30 });
    const walls = [createWall({ points: [start, end] })];

    const { routes } = connectPlan({
      cameras: [createCamera(start)],
      headEnds: [createHeadEnd(end)],
      walls,
    });

    expect(computePolylineLength(routes[0].points)).toBeCloseTo(800);
  });

  it('has two points for a camera on top of its head-end', () => {
    const { routes } = connectPlan({ cameras: [createCamera({ x: 800, y: 600 })], headEnds });

    expect(routes[0].points).toHaveLength(2);
  });
});

describe('on any plan with axis-parallel walls', () => {
  const point = fc.record({ x: fc.nat(1200), y: fc.nat(800) });
  const line = fc.record({ start: point, lengthPx: fc.nat(600), angleDeg: fc.constantFrom(0, 90) });
  const planContent = fc.record({
    cameras: fc.array(point.map(createCamera), { minLength: 1 }),
    headEnds: fc.array(point.map(createHeadEnd), { minLength: 1, maxLength: 3 }),
    walls: fc.array(line.map((options) => createWall({ points: createLine(options) }))),
  });

  it('draws only right angles', () => {
    fc.assert(
      fc.property(planContent, (content) => {
        const segments = connectPlan(content).routes.flatMap(({ points }) => listSegments(points));

        for (const { start, end } of segments) {
          expect(Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y))).toBeCloseTo(0);
        }
      }),
    );
  });

  it('uses the shortest right-angled length when two walls leave no courtyard', () => {
    fc.assert(
      fc.property(planContent, (content) => {
        const { routes } = connectPlan({ ...content, walls: content.walls.slice(0, 2) });

        for (const { id, x, y } of content.cameras) {
          const distances = content.headEnds.map(
            (end) => Math.abs(end.x - x) + Math.abs(end.y - y),
          );
          const { points } = routes.find(({ cameraId }) => cameraId === id);
          expect(computePolylineLength(points)).toBeCloseTo(Math.min(...distances));
        }
      }),
    );
  });
});
