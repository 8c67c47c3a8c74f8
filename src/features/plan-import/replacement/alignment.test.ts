import fc from 'fast-check';
import {
  createCamera,
  createPlanDocument,
  createRoute,
} from '../../../../test/support/data/factories';
import { computePolylineLength } from '../../../core/geometry/polyline';
import { hasEnoughDistance, replacePlanImage } from './alignment';

const IMAGE = {
  source: 'image',
  imageUri: 'images/new.png',
  widthPx: 2000,
  heightPx: 2000,
} as const;
const OLD_POINTS = { start: { x: 100, y: 100 }, end: { x: 500, y: 100 } };

it('keeps the length of a cable wherever the two points are placed', () => {
  const points = fc.record({ x: fc.nat(2000), y: fc.nat(2000) });
  const document = createPlanDocument({ routes: [createRoute()] });
  fc.assert(
    fc.property(points, points, (start, end) => {
      fc.pre(hasEnoughDistance({ start, end }, IMAGE));

      const { plan, routes } = replacePlanImage(document, IMAGE, {
        oldPoints: OLD_POINTS,
        newPoints: { start, end },
      });

      expect(computePolylineLength(routes[0].points) / plan.pxPerMetre).toBeCloseTo(5, 10);
    }),
  );
});

it('moves and turns a camera with an image that is turned a quarter', () => {
  const document = createPlanDocument({
    cameras: [createCamera({ x: 300, y: 200, bearingDeg: 45 })],
  });
  const newPoints = { start: { x: 1000, y: 0 }, end: { x: 1000, y: 800 } };

  const { cameras } = replacePlanImage(document, IMAGE, { oldPoints: OLD_POINTS, newPoints });

  expect(cameras[0]).toMatchObject({ x: 800, y: 400, bearingDeg: 135 });
});

it('leaves an uncalibrated plan uncalibrated', () => {
  const document = createPlanDocument({ plan: { pxPerMetre: undefined } });

  const { plan } = replacePlanImage(document, IMAGE, {
    oldPoints: OLD_POINTS,
    newPoints: OLD_POINTS,
  });

  expect(plan.pxPerMetre).toBeUndefined();
});
