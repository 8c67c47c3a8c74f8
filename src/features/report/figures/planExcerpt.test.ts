import { createCamera, createPlanDocument } from '../../../../test/support/data/factories';
import { fitFrame } from './figureFrame';
import { createPlanExcerpter } from './planExcerpt';

const FRAME = fitFrame(
  { minX: 400, minY: -100, maxX: 600, maxY: 100 },
  { widthPt: 500, heightPt: 500 },
);

it.each([
  ['keeps a camera whose cone reaches into the frame', { bearingDeg: 90 }, 1],
  ['drops a camera that faces away from the frame', { bearingDeg: 270 }, 0],
  ['keeps a PTZ camera that faces away', { bearingDeg: 270, cameraType: 'ptz' }, 1],
])('%s', (_, fields, expectedCount) => {
  const document = createPlanDocument({ cameras: [createCamera(fields)] });

  expect(createPlanExcerpter(document, 1.6)(FRAME).cameras).toHaveLength(expectedCount);
});
