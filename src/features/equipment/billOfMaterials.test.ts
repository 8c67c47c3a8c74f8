import {
  createMeasuredRoute,
  createMeasuredRoutes,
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
import { selectBillOfMaterials } from './billOfMaterials';

const RECORDING = { bitrateMbps: 4, hoursPerDay: 24, retentionDays: 30 };

function computeBill(content, { pricing, includeStorage } = {}) {
  const document = createProjectDocument({ plans: [createPlanDocument(content)], pricing });
  return selectBillOfMaterials(document, createSettings(), metricFormatter, includeStorage);
}

function findLines(content, keyPrefix, options) {
  return computeBill(content, options).lines.filter(({ key }) => key.startsWith(keyPrefix));
}

function createCameras(cameraCount, overrides = {}) {
  return Array.from({ length: cameraCount }, () => createCamera(overrides));
}

describe('selectBillOfMaterials', () => {
  it('has no lines for an empty plan', () => {
    expect(computeBill({}).lines).toEqual([]);
  });

  it('counts cameras by model, whatever the letter case', () => {
    const cameras = ['Dome 4', 'dome 4', 'Bullet 8'].map((model) => createCamera({ model }));

    expect(findLines({ cameras }, 'camera')).toMatchObject([
      { description: 'Bullet 8', quantity: 1 },
      { description: 'Dome 4', quantity: 2 },
    ]);
  });

  it('separates one model with different fixed lenses', () => {
    const cameras = [2.8, 4].map((fMm) => createCamera({ model: 'Dome', fMm }));

    expect(findLines({ cameras }, 'camera')).toHaveLength(2);
  });

  it('does not separate varifocal cameras by their zoom setting', () => {
    const lens = { lensType: 'varifocal', fMinMm: 2.8, fMaxMm: 12 };
    const cameras = [4, 8].map((fMm) => createCamera({ ...lens, fMm }));

    expect(findLines({ cameras }, 'camera')).toMatchObject([{ quantity: 2 }]);
  });

  it('gives every camera a recorder channel, cabled or not', () => {
    const lines = findLines({ cameras: createCameras(9), headEnds: [createHeadEnd()] }, 'recorder');

    expect(lines).toMatchObject([{ description: 'Recorder, 16 channels', quantity: 1 }]);
  });

  it('sizes a switch without a port count by the ports in use', () => {
    const poeSwitch = createHeadEnd({ kind: 'switch' });
    const routes = Array.from({ length: 5 }, () => createRoute({ headEndId: poeSwitch.id }));

    const lines = findLines({ headEnds: [poeSwitch], routes }, 'switch');

    expect(lines).toMatchObject([{ description: 'PoE switch, 8 ports', quantity: 1 }]);
  });

  it.each([
    { cameraCount: 6, description: 'Hard disk, 8 TB', quantity: 1 },
    { cameraCount: 20, description: 'Hard disk, 14 TB', quantity: 2 },
  ])('orders $quantity × $description for $cameraCount cameras', ({ cameraCount, ...expected }) => {
    expect(findLines({ cameras: createCameras(cameraCount, RECORDING) }, 'disk')).toMatchObject([
      expected,
    ]);
  });

  it('omits the disk when storage is not included', () => {
    const cameras = createCameras(1, RECORDING);

    expect(findLines({ cameras }, 'disk', { includeStorage: false })).toEqual([]);
  });

  it('shows the minimum beside a larger box count', () => {
    expect(findLines({ routes: createMeasuredRoutes(7, 80) }, 'box')).toMatchObject([
      { quantity: 3, detail: '560.0 m in 7 runs · minimum 2 boxes by length' },
    ]);
  });

  it('lists a special length instead of a box', () => {
    const { lines } = computeBill({ routes: [createMeasuredRoute(400, { cableType: 'Fibre' })] });

    expect(lines.map(({ description }) => description)).toEqual([
      'Fibre, special length 400.0 m',
      'Fibre connector',
    ]);
  });

  it('totals derived and custom lines with tax', () => {
    const pricing = {
      taxPct: 19,
      unitPricesCents: { 'connector:twistedPair': 35 },
      customLines: [{ id: 'labour', description: 'Labour', quantity: 7.5, unitPriceCents: 6550 }],
    };

    const bill = computeBill({ routes: createMeasuredRoutes(3, 10) }, { pricing });

    expect(bill).toMatchObject({
      subtotalCents: 49_335,
      taxCents: 9374,
      totalCents: 58_709,
      unpricedCount: 1,
    });
  });
});
