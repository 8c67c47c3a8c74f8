import {
  createMeasuredRoute,
  createOnePlanProject,
  metricFormatter,
} from '../../../test/support/data/cablingFactories';
import {
  createArea,
  createCamera,
  createHeadEnd,
  createRoute,
  createSettings,
} from '../../../test/support/data/factories';
import { summarizeGroup } from './check';
import { computeCheckGroups } from './computeChecks';

function computeGroups(content, settings = {}) {
  return computeCheckGroups(
    createOnePlanProject(content),
    createSettings(settings),
    metricFormatter,
  );
}

async function findGroup(kind, content, settings) {
  return (await computeGroups(content, settings)).find((group) => group.kind === kind);
}

const camera = createCamera({ id: 'camera', poeW: 12.95 });
const recorder = createHeadEnd({ id: 'recorder', label: 'NVR1' });
const createCameraRoute = (lengthM) =>
  createMeasuredRoute(lengthM, { cameraId: 'camera', headEndId: 'recorder' });

describe('computeCheckGroups', () => {
  it('finds nothing in a complete installation', async () => {
    const content = { cameras: [camera], headEnds: [recorder], routes: [createCameraRoute(20)] };

    expect(await computeGroups(content)).toEqual([]);
  });

  it.each([
    [
      'runTooLong',
      { cameras: [camera], routes: [createCameraRoute(104.2)] },
      'C01 cable is 104.2 m, over the 100 m limit',
    ],
    [
      'runNearLimit',
      { cameras: [camera], routes: [createCameraRoute(95)] },
      'C01 cable is 95.0 m, close to the 100 m limit',
    ],
    ['cameraWithoutCable', { cameras: [camera] }, 'C01 has no cable'],
    [
      'cableWithoutHeadEnd',
      { headEnds: [recorder], routes: [createRoute()] },
      'Unassigned cable has no head-end',
    ],
    [
      'portsExceeded',
      {
        headEnds: [{ ...recorder, portCount: 1 }],
        routes: [createCameraRoute(5), createCameraRoute(5)],
      },
      'NVR1 needs 2 ports and has 1',
    ],
    [
      'powerExceeded',
      {
        cameras: [camera],
        headEnds: [{ ...recorder, poeBudgetW: 15 }],
        routes: [createCameraRoute(100)],
      },
      'NVR1 is 0.4 W over the 15 W budget',
    ],
    [
      'riserWithoutUpstream',
      { headEnds: [{ ...recorder, kind: 'riser', label: 'R1' }], routes: [createCameraRoute(5)] },
      'Riser R1 leads nowhere',
    ],
    [
      'switchWithoutUplink',
      { headEnds: [{ ...recorder, kind: 'switch', label: 'SW1' }], routes: [createCameraRoute(5)] },
      'SW1 has no uplink cable',
    ],
    ['areaBelowLevel', { areas: [createArea()] }, 'Only 0% of Sales floor reaches Recognition'],
    [
      'cameraWithoutCoverage',
      { cameras: [createCamera({ mountHeightM: 0, tiltDeg: 30 })] },
      'C01 covers nothing: check its height, tilt and direction',
    ],
  ])('reports %s', async (kind, content, expectedTitle) => {
    expect((await findGroup(kind, content)).title).toBe(expectedTitle);
  });

  it('asks for no uplink from a switch that the recorder is plugged into', async () => {
    const headEnds = [createHeadEnd({ id: 'switch', kind: 'switch' }), recorder];
    const routes = [createRoute({ sourceHeadEndId: 'recorder', headEndId: 'switch' })];

    expect(await findGroup('switchWithoutUplink', { headEnds, routes })).toBeUndefined();
  });

  it('reports the PoE load over the budget', async () => {
    const cameras = [25, 25, 15].map((poeW) => createCamera({ poeW }));

    const group = await findGroup('poeBudgetExceeded', { cameras }, { poeBudgetW: 60 });

    expect(group.title).toBe('PoE load is 5 W over the 60 W budget');
  });

  it('leads from an uncalibrated plan to its calibration', async () => {
    const group = await findGroup('planNotCalibrated', { plan: { pxPerMetre: undefined } });

    expect(group.checks[0].target).toEqual({ type: 'calibration', planId: 'plan-1' });
  });

  it('leads from a camera without cable to that camera', async () => {
    const group = await findGroup('cameraWithoutCable', { cameras: [camera] });

    expect(group.checks[0].target).toEqual({
      type: 'entity',
      planId: 'plan-1',
      entityId: 'camera',
    });
  });

  it('lists warnings before cautions', async () => {
    const groups = await computeGroups({ cameras: [camera], areas: [createArea()] });

    expect(groups.map(({ severity }) => severity)).toEqual(['warning', 'caution']);
  });

  it('summarizes 200 checks of a kind in one sentence', async () => {
    const cameras = Array.from({ length: 200 }, (_, index) =>
      createCamera({ label: `C${200 - index}` }),
    );

    const group = await findGroup('cameraWithoutCable', { cameras });

    expect(summarizeGroup(group)).toBe(
      '200 cameras have no cable: C1, C2, C3, C4, C5, C6, C7, C8 and 192 more.',
    );
  });
});
