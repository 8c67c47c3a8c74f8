import {
  createMeasuredRoute,
  createMeasuredRoutes,
  createOnePlanProject,
} from '../../../test/support/data/cablingFactories';
import { createSettings } from '../../../test/support/data/factories';
import { METRES_PER_FOOT } from '../../core/units/length';
import { selectCableOrders } from './cableOrder';

function computeOrders(routes, settings = createSettings()) {
  return selectCableOrders(createOnePlanProject({ routes }), settings);
}

describe('selectCableOrders', () => {
  it.each([
    { runCount: 50, lengthM: 6.1, boxCount: 1, minBoxCount: 1 },
    { runCount: 7, lengthM: 80, boxCount: 3, minBoxCount: 2 },
    { runCount: 120, lengthM: 80, boxCount: 40, minBoxCount: 32 },
  ])('orders $boxCount boxes for $runCount × $lengthM m', ({ runCount, lengthM, ...expected }) => {
    const [{ boxes, minBoxCount }] = computeOrders(createMeasuredRoutes(runCount, lengthM));

    expect({ boxCount: boxes.length, minBoxCount }).toEqual(expected);
  });

  it('fills a 1,000 ft box with ten 100 ft runs', () => {
    const settings = createSettings({ units: 'imperial', boxLengthM: 1000 * METRES_PER_FOOT });

    const [order] = computeOrders(createMeasuredRoutes(10, 100 * METRES_PER_FOOT), settings);

    expect(order.boxes).toMatchObject([{ remainingM: 0 }]);
  });

  it('lists a run longer than a box as a special length', () => {
    const [order] = computeOrders([createMeasuredRoute(305.1)]);

    expect(order).toMatchObject({ boxes: [], specialRuns: [{ length: { totalM: 305.1 } }] });
  });

  it('treats names that differ in case and spacing as one type', () => {
    const routes = ['Cat6', ' cat6 ', 'CAT 6'].map((cableType) =>
      createMeasuredRoute(10, { cableType }),
    );

    expect(computeOrders(routes)).toMatchObject([{ cableType: 'Cat6', total: { lengthM: 30 } }]);
  });

  it('never puts two types in one box', () => {
    const routes = ['Fibre', 'Cat6'].map((cableType) => createMeasuredRoute(10, { cableType }));

    expect(computeOrders(routes).map(({ boxes }) => boxes.length)).toEqual([1, 1]);
  });
});
