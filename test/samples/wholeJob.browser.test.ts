import { join } from 'node:path';
import { withBrowserApp } from '../browser/BrowserApp';
import {
  calibrateFromDrawingScale,
  calibrateFromLength,
  createProjectFromFile,
  drawCable,
  placeCameras,
  placeRecorder,
  shareReport,
} from '../browser/jobSteps';

const SAMPLES = [
  {
    fileName: 'sixty5_ground_floor_a0.pdf',
    scale: { widthPx: 4096, pxPerMetre: 68.9 },
    calibratePlan: (app) => calibrateFromDrawingScale(app, '1:50'),
    cablePositionsM: [
      { x: 12, y: 10 },
      { x: 32, y: 10 },
      { x: 32, y: 25 },
    ],
    horizontalLengthText: '35.0 m',
  },
  {
    fileName: 'rmf_office.png',
    scale: { widthPx: 3047, pxPerMetre: 118.1 },
    calibratePlan: (app) =>
      calibrateFromLength(
        app,
        { start: { x: 259, y: 1427 }, end: { x: 2624, y: 1625 }, lengthText: '20.089' },
        3047,
      ),
    cablePositionsM: [
      { x: 6, y: 4 },
      { x: 18, y: 4 },
      { x: 18, y: 10 },
    ],
    horizontalLengthText: '18.0 m',
  },
];

it.each(SAMPLES)(
  'takes $fileName to a PDF with the plan and its cable length',
  ({ fileName, scale, calibratePlan, cablePositionsM, horizontalLengthText }) =>
    withBrowserApp({}, async (app) => {
      const [cameraPosition, , recorderPosition] = cablePositionsM;
      await createProjectFromFile(
        app,
        'Sample',
        join(process.env.SAMPLES_DIRECTORY!, 'plans', fileName),
      );
      await calibratePlan(app);
      await placeCameras(app, [{ position: cameraPosition, target: recorderPosition }], scale);
      await placeRecorder(app, recorderPosition, scale);
      await drawCable(app, cablePositionsM, scale);
      await app.tap('Back');

      const { pages, text } = await shareReport(app);

      expect(pages[1].largestImageWidthPx).toBeGreaterThan(500);
      expect(text).toContain(`C01 NVR1 Cat6 ${horizontalLengthText}`);
    }),
  300_000,
);
