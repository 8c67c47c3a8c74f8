import { createLabel, createPlanDocument } from '../../../test/support/data/factories';
import { computeIllustrationExtent } from './planExtent';

function createImagePlan(positions) {
  const plan = { source: 'image', imageUri: 'images/plan.png' } as const;
  return createPlanDocument({ plan, labels: positions.map(createLabel) });
}

describe('computeIllustrationExtent', () => {
  it('is the whole image when the entities span most of it', () => {
    const document = createImagePlan([
      { x: 150, y: 150 },
      { x: 1050, y: 650 },
    ]);

    const extent = computeIllustrationExtent(document, 1.6);

    expect(extent).toEqual({ minX: 0, minY: 0, maxX: 1200, maxY: 800 });
  });

  it('is the entities with a margin when they span a small part of the image', () => {
    const document = createImagePlan([
      { x: 100, y: 100 },
      { x: 300, y: 200 },
    ]);

    const extent = computeIllustrationExtent(document, 1.6);

    expect(extent).toEqual({ minX: 60, minY: 60, maxX: 340, maxY: 240 });
  });
});
