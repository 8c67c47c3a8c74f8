import {
  createMeasuredRoute,
  createOnePlanProject,
} from '../../../test/support/data/cablingFactories';
import { createCamera, createHeadEnd, createSettings } from '../../../test/support/data/factories';
import { selectHeadEndLoads } from './headEndLoads';

const camera = createCamera({ poeW: 12.95, bitrateMbps: 4 });
const recorder = createHeadEnd({ id: 'recorder' });

function computeLoads(headEnds, routes) {
  const document = createOnePlanProject({ cameras: [camera], headEnds, routes });
  return selectHeadEndLoads(document, createSettings());
}

function createCameraRoute(lengthM, headEndId, overrides = {}) {
  return createMeasuredRoute(lengthM, { cameraId: camera.id, headEndId, ...overrides });
}

describe('selectHeadEndLoads', () => {
  it('powers a camera once, over its longest route', () => {
    const routes = [createCameraRoute(10, 'recorder'), createCameraRoute(100, 'recorder')];

    const load = computeLoads([recorder], routes).get('recorder');

    expect(load).toMatchObject({ usedPortCount: 2, cameraCount: 1, powerW: 15.4 });
  });

  it('adds no cable loss over fibre', () => {
    const routes = [createCameraRoute(100, 'recorder', { cableType: 'Fibre' })];

    expect(computeLoads([recorder], routes).get('recorder').powerW).toBe(12.95);
  });

  it('counts a camera behind a riser on the upstream head-end', () => {
    const riser = createHeadEnd({ kind: 'riser', extraLengthM: 12, upstreamHeadEndId: 'recorder' });

    const load = computeLoads([recorder, riser], [createCameraRoute(88, riser.id)]).get('recorder');

    expect(load).toMatchObject({ usedPortCount: 1, powerW: 15.4, bandwidthMbps: 4 });
  });

  it('passes bandwidth but no power through an uplink', () => {
    const poeSwitch = createHeadEnd({ kind: 'switch' });
    const uplink = createMeasuredRoute(20, {
      sourceHeadEndId: poeSwitch.id,
      headEndId: 'recorder',
    });

    const loads = computeLoads(
      [recorder, poeSwitch],
      [createCameraRoute(100, poeSwitch.id), uplink],
    );

    expect(loads.get('recorder')).toMatchObject({ usedPortCount: 1, powerW: 0, bandwidthMbps: 4 });
  });

  it('does not exceed a budget that equals the load', () => {
    const loads = computeLoads(
      [{ ...recorder, poeBudgetW: 15.4 }],
      [createCameraRoute(100, 'recorder')],
    );

    expect(loads.get('recorder').excessW).toBe(0);
  });
});
