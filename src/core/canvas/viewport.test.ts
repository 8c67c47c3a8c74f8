import fc from 'fast-check';
import { isPointInBounds, expandBounds } from '../geometry/bounds';
import { computeGestureViewport } from './touchTracking';
import {
  computeFitViewport,
  computeUncoveredBounds,
  computeViewportLimits,
  convertToPlan,
  convertToScreen,
  createBoundsOfSize,
  createConstrainedViewport,
  NO_INSETS,
} from './viewport';

const CANVAS_SIZE = { width: 390, height: 600 };
const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const points = fc.record({ x: createNumber(-5000, 5000), y: createNumber(-5000, 5000) });
const viewports = fc.record({
  scale: createNumber(0.001, 10),
  offsetX: createNumber(-5000, 5000),
  offsetY: createNumber(-5000, 5000),
});
const contentSizes = fc.record({
  width: fc.integer({ min: 1, max: 200_000 }),
  height: fc.integer({ min: 1, max: 200_000 }),
});

it('converts a point to the screen and back without change', () => {
  fc.assert(
    fc.property(points, viewports, (point, viewport) => {
      const result = convertToPlan(convertToScreen(point, viewport), viewport);

      expect(result).toEqual({ x: expect.closeTo(point.x, 5), y: expect.closeTo(point.y, 5) });
    }),
  );
});

it('fits any content inside the area that the insets leave uncovered', () => {
  fc.assert(
    fc.property(contentSizes, createNumber(0, 500), (contentSize, bottom) => {
      const insets = { ...NO_INSETS, bottom };
      const uncovered = expandBounds(computeUncoveredBounds(CANVAS_SIZE, insets), 1e-6);

      const viewport = computeFitViewport(createBoundsOfSize(contentSize), CANVAS_SIZE, insets);

      const farCorner = { x: contentSize.width, y: contentSize.height };
      expect(isPointInBounds(convertToScreen({ x: 0, y: 0 }, viewport), uncovered)).toBe(true);
      expect(isPointInBounds(convertToScreen(farCorner, viewport), uncovered)).toBe(true);
    }),
  );
});

it('keeps the plan position under a pinch in place', () => {
  const limits = computeViewportLimits({ width: 4000, height: 3000 }, CANVAS_SIZE);
  const viewport = { scale: 0.1, offsetX: 0, offsetY: 100 };
  const createTouches = (offsetDp: number) => [
    { id: 0, x: 200 - offsetDp, y: 250 },
    { id: 1, x: 200 + offsetDp, y: 250 },
  ];
  fc.assert(
    fc.property(createNumber(0.5, 4), (factor) => {
      const anchor = { touches: createTouches(40), viewport };

      const result = computeGestureViewport(anchor, createTouches(40 * factor), limits);

      expect(result.scale).toBeCloseTo(0.1 * factor);
      expect(convertToScreen({ x: 2000, y: 1500 }, result)).toEqual({
        x: expect.closeTo(200),
        y: expect.closeTo(250),
      });
    }),
  );
});

it('keeps a fitted plan on screen however far it is panned', () => {
  const limits = computeViewportLimits({ width: 1000, height: 1000 }, CANVAS_SIZE);

  const viewport = createConstrainedViewport({ x: 0, y: 0 }, { x: 9999, y: 9999 }, 0.3, limits);

  expect(viewport.offsetX).toBeLessThan(CANVAS_SIZE.width);
  expect(viewport.offsetY).toBeLessThan(CANVAS_SIZE.height);
});
