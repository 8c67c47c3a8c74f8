import { createCamera, createPlanDocument } from '../../../test/support/data/factories';
import { drawThumbnail, limitCones } from './drawThumbnail';
import { LIGHT_PALETTE } from './palette';

it.each([
  [500, ['cones']],
  [501, []],
])('draws %i cameras with the plan shapes %j', (cameraCount, expectedKeys) => {
  const cameras = Array.from({ length: cameraCount }, (_, index) =>
    createCamera({ x: 10 * index, y: 700 }),
  );

  const { drawing } = drawThumbnail(
    limitCones(createPlanDocument({ cameras })),
    { width: 80, height: 80 },
    1.6,
    LIGHT_PALETTE,
  );

  expect(drawing.planShapes.map(({ key }) => key)).toEqual(expectedKeys);
});
