import fc from 'fast-check';
import { computeCutList, computeGroupedCutList } from './cutList';

const BOX_TENTHS = 3050;
const tenthsArbitrary = fc.array(fc.integer({ min: 1, max: 3400 }), { maxLength: 80, size: 'max' });

function cutTenths(lengthsInTenths) {
  const routeLengths = lengthsInTenths.map((tenths, index) => ({
    routeId: String(index),
    lengthM: tenths / 10,
  }));
  return computeCutList(routeLengths, BOX_TENTHS / 10);
}

function countFirstFitDecreasingBoxes(lengthsInTenths) {
  const remainders = [];
  for (const tenths of [...lengthsInTenths].sort((first, second) => second - first)) {
    if (tenths > BOX_TENTHS) continue;
    const index = remainders.findIndex((remainder) => remainder >= tenths);
    if (index === -1) remainders.push(BOX_TENTHS - tenths);
    else remainders[index] -= tenths;
  }
  return remainders.length;
}

describe('computeCutList', () => {
  it('needs no box for no runs', () => {
    expect(computeCutList([], 305)).toEqual({ boxes: [], oversizeRouteLengths: [] });
  });

  it('puts a run of exactly the box length in a box', () => {
    expect(cutTenths([BOX_TENTHS]).boxes).toHaveLength(1);
  });

  it('saves a box where first-fit decreasing needs three', () => {
    expect(cutTenths([1220, 1220, 915, 915, 915, 915]).boxes).toHaveLength(2);
  });

  it('lists every run exactly once', () => {
    fc.assert(
      fc.property(tenthsArbitrary, (lengths) => {
        const { boxes, oversizeRouteLengths } = cutTenths(lengths);

        const listed = [...boxes.flatMap((box) => box.routeLengths), ...oversizeRouteLengths];
        const indices = listed.map(({ routeId }) => Number(routeId)).sort((a, b) => a - b);
        expect(indices).toEqual([...lengths.keys()]);
      }),
    );
  });

  it('never overfills a box', () => {
    fc.assert(
      fc.property(tenthsArbitrary, (lengths) => {
        for (const { routeLengths } of cutTenths(lengths).boxes) {
          const usedTenths = routeLengths.reduce((sum, { routeId }) => sum + lengths[routeId], 0);
          expect(usedTenths).toBeLessThanOrEqual(BOX_TENTHS);
        }
      }),
    );
  });

  it('never uses more boxes than first-fit decreasing', () => {
    fc.assert(
      fc.property(tenthsArbitrary, (lengths) => {
        expect(cutTenths(lengths).boxes.length).toBeLessThanOrEqual(
          countFirstFitDecreasingBoxes(lengths),
        );
      }),
    );
  });
});

describe('computeGroupedCutList', () => {
  const createGroup = (name, lengthsM) => lengthsM.map((lengthM) => ({ routeId: name, lengthM }));
  const listBoxNames = ({ boxes }) =>
    boxes.map(({ routeLengths }) => routeLengths.map(({ routeId }) => routeId).join(''));

  it('shares only the last box of each group', () => {
    const groups = [createGroup('A', [60, 35, 10]), createGroup('B', [55, 40, 20])];

    expect(listBoxNames(computeGroupedCutList(groups, 100))).toEqual(['AA', 'BB', 'BA']);
  });

  it('mixes the groups when that saves a box', () => {
    const groups = [createGroup('A', [60, 60, 60]), createGroup('B', [40, 40, 40])];

    expect(listBoxNames(computeGroupedCutList(groups, 100))).toEqual(['AB', 'AB', 'AB']);
  });
});
