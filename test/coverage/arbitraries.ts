import fc from 'fast-check';
import { createCamera, createRectangle } from '../support/data/factories';

export const PX_PER_METRE = 20;
export const SITE_SIDE_PX = 30 * PX_PER_METRE;

function createDecimalArbitrary(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

const freePoint = fc.noBias(
  fc.record({
    x: createDecimalArbitrary(0, SITE_SIDE_PX),
    y: createDecimalArbitrary(0, SITE_SIDE_PX),
  }),
);

/** A coarse lattice makes duplicate, collinear, touching and zero-length walls common. */
const latticePoint = fc
  .tuple(fc.nat(6), fc.nat(6))
  .map(([column, row]) => ({ x: column * 100, y: row * 100 }));

const columnPoints = freePoint.map((corner) => {
  const ring = createRectangle({ ...corner, widthPx: 12, heightPx: 12 });
  return [...ring, ring[0]];
});

const wallPoints = fc.oneof(
  fc.array(freePoint, { minLength: 2, maxLength: 3 }),
  fc.array(latticePoint, { minLength: 2, maxLength: 3 }),
  { arbitrary: columnPoints, weight: 4 },
);

export const sceneOptionsArbitrary = fc.record({
  walls: fc.array(fc.record({ points: wallPoints }), { maxLength: 20, size: 'max' }),
  pxPerMetre: fc.constant(PX_PER_METRE),
  targetHeightM: fc.constantFrom(0, 1.6),
});

const lensArbitrary = fc.oneof(
  {
    arbitrary: fc.record({ fMm: createDecimalArbitrary(1.2, 8), isCorridorMode: fc.boolean() }),
    weight: 4,
  },
  fc.record({ statedHfovDeg: fc.constantFrom(104, 180, 270, 360), statedVfovDeg: fc.constant(70) }),
  fc.constant({ cameraType: 'fisheye', resW: 3000, resH: 3000 }),
);

/** The offset keeps cameras off every wall, where the reference model has no side to choose. */
export const cameraArbitrary = fc
  .record({
    position: freePoint,
    lens: lensArbitrary,
    bearingDeg: fc.oneof(createDecimalArbitrary(0, 359), fc.constantFrom(0, 45, 90, 180, 315)),
    mountHeightM: fc.oneof(createDecimalArbitrary(0, 8), fc.constantFrom(1.6, 3)),
    tiltDeg: fc.oneof(createDecimalArbitrary(0, 90), fc.constantFrom(0, 20, 90)),
  })
  .map(({ position, lens, ...pose }) =>
    createCamera({ ...lens, ...pose, x: position.x + 0.0731, y: position.y + 0.0417 }),
  );
