import fc from 'fast-check';
import { createCameraSpecification } from '../../../../test/support/data/factories';
import { computePersonView } from './personView';
import { computeSideView } from './sideViewGeometry';

const OPTIONS = { targetHeightM: 1.6, widthPx: 360, heightPx: 160 };
const camera = createCameraSpecification();

describe('computeSideView', () => {
  it('ends the blind zone where the bands begin, 1.58 m out', () => {
    const { blindZone, cameraPoint, horizontalPxPerM } = computeSideView(camera, OPTIONS);

    expect((blindZone!.endX - cameraPoint.x) / horizontalPxPerM).toBeCloseTo(1.58, 2);
  });

  it('labels the ends of the first three bands in the near view', () => {
    const { ticks } = computeSideView(camera, { ...OPTIONS, extent: 'near' });

    expect(ticks.map(({ distanceM }) => distanceM.toFixed(2))).toEqual(['5.30', '10.88', '21.90']);
  });

  it('has no blind zone under a camera that points straight down', () => {
    expect(computeSideView({ ...camera, tiltDeg: 90 }, OPTIONS).blindZone).toBeUndefined();
  });

  it('keeps every shape of any camera inside the picture', () => {
    const anyCamera = fc.record({
      fMm: fc.double({ min: 0.8, max: 300, noNaN: true }),
      mountHeightM: fc.integer({ min: 0, max: 50 }),
      tiltDeg: fc.integer({ min: 0, max: 90 }),
      cameraType: fc.constantFrom('standard', 'fisheye'),
      statedHfovDeg: fc.option(fc.integer({ min: 1, max: 360 }), { nil: undefined }),
    });

    fc.assert(
      fc.property(anyCamera, (fields) => {
        const view = computeSideView({ ...camera, ...fields }, OPTIONS);
        const bandPoints = view.bands.flatMap(({ startX, endX }) =>
          [startX, endX].map((x) => ({ x, y: view.groundY })),
        );

        for (const { x, y } of [...view.beam, view.axisEnd, ...bandPoints]) {
          expect(Math.min(x, y, OPTIONS.widthPx - x, OPTIONS.heightPx - y)).toBeGreaterThan(-1e-6);
        }
      }),
    );
  });
});

describe('computePersonView', () => {
  it.each([
    [1, undefined],
    [5, 'I'],
    [10, 'R'],
    [54, 'D'],
    [56, undefined],
  ])('gives a person at %f m the level %s', (forwardM, expectedLevel) => {
    expect(computePersonView(camera, 1.6, forwardM).level).toBe(expectedLevel);
  });
});
