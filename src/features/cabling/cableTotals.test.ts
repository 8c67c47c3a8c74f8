import {
  createMeasuredRoute,
  createMeasuredRoutes,
  createOnePlanProject,
  metricFormatter,
} from '../../../test/support/data/cablingFactories';
import {
  createCamera,
  createHeadEnd,
  createPlanDocument,
  createProjectDocument,
  createRoute,
  createSettings,
} from '../../../test/support/data/factories';
import { formatCableTotal } from './cableText';
import { selectCabling } from './cableTotals';

const settings = createSettings();

describe('selectCabling', () => {
  it('sums the rounded routes exactly', () => {
    const document = createOnePlanProject({ routes: createMeasuredRoutes(3, 1.01) });

    expect(selectCabling(document, settings).total.lengthM).toBe(3.3);
  });

  it('sums the routes of one camera', () => {
    const camera = createCamera();
    const routes = [10, 2.5].map((lengthM) =>
      createMeasuredRoute(lengthM, { cameraId: camera.id }),
    );

    const cabling = selectCabling(createOnePlanProject({ cameras: [camera], routes }), settings);

    expect(cabling.totalsByCameraId.get(camera.id).lengthM).toBe(12.5);
  });

  it('counts an unassigned route for its plan and for no camera', () => {
    const document = createOnePlanProject({ cameras: [createCamera()], routes: [createRoute()] });

    const cabling = selectCabling(document, settings);

    expect(cabling.totalsByPlanId.get('plan-1').lengthM).toBe(5);
    expect(cabling.totalsByCameraId.size).toBe(0);
  });

  it('adds the length of a riser before the slack', () => {
    const recorder = createHeadEnd({ label: 'NVR1' });
    const riser = createHeadEnd({
      kind: 'riser',
      extraLengthM: 12,
      upstreamHeadEndId: recorder.id,
    });
    const route = createMeasuredRoute(20, { verticalDropM: 3, slackPct: 10, headEndId: riser.id });
    const document = createProjectDocument({
      plans: [
        createPlanDocument({ headEnds: [recorder] }),
        createPlanDocument({ plan: { id: 'plan-2' }, headEnds: [riser], routes: [route] }),
      ],
    });

    const [run] = selectCabling(document, settings).runs;

    expect(run).toMatchObject({ length: { totalM: 38.5 }, destinationLabel: 'NVR1' });
  });

  it('names an uplink after its switch', () => {
    const source = createHeadEnd({ kind: 'switch', label: 'SW1' });
    const routes = [createRoute({ sourceHeadEndId: source.id })];

    const { runs } = selectCabling(createOnePlanProject({ headEnds: [source], routes }), settings);

    expect(runs[0].name).toBe('SW1 uplink');
  });

  it('gives no length warning to a fibre type from another device', () => {
    const routes = [createMeasuredRoute(400, { cableType: 'OM3 4-core' })];

    expect(selectCabling(createOnePlanProject({ routes }), settings).runs[0].lengthStatus).toBe(
      'ok',
    );
  });

  it('reuses the length of a route that an edit did not change', () => {
    const [unchanged, edited] = createMeasuredRoutes(2, 10);
    const getLength = (routes) =>
      selectCabling(createOnePlanProject({ routes }), settings).runsById.get(unchanged.id).length;

    expect(getLength([unchanged, { ...edited, slackPct: 5 }])).toBe(getLength([unchanged, edited]));
  });
});

describe('formatCableTotal', () => {
  it.each([
    [[createMeasuredRoute(11)], '11.0 m'],
    [
      [createMeasuredRoute(11), createRoute(), createRoute()],
      'At least 11.0 m, 2 cables not measured',
    ],
    [[createRoute()], 'n/a'],
    [[], 'No cable'],
  ])('words case %# on an uncalibrated plan', (routes, expectedText) => {
    const document = createOnePlanProject({ plan: { pxPerMetre: undefined }, routes });

    const { total } = selectCabling(document, settings);

    expect(formatCableTotal(total, metricFormatter)).toBe(expectedText);
  });
});
