import { GRID_PX_PER_METRE } from '../../src/core/model/plan';
import type { PlanDocument } from '../../src/core/model/planDocument';
import type { ProjectDocument } from '../../src/core/model/projectDocument';
import { createImagePath } from '../../src/core/services/fileStore';
import type { BrowserFileStore } from '../services/BrowserFileStore';
import { createCanvas, encodeCanvas } from '../services/canvasEncoding';
import { createSampleProject, type FloorLayout, type SiteLayout } from './siteLayout';

function drawFloor({ widthM, heightM, walls, furniture = [] }: FloorLayout): HTMLCanvasElement {
  const canvas = createCanvas(widthM * GRID_PX_PER_METRE, heightM * GRID_PX_PER_METRE);
  const context = canvas.getContext('2d')!;
  context.scale(GRID_PX_PER_METRE, GRID_PX_PER_METRE);
  context.fillStyle = 'white';
  context.fillRect(0, 0, widthM, heightM);

  context.strokeStyle = '#A9B1C0';
  context.lineWidth = 0.05;
  for (const rectangle of furniture) context.strokeRect(...rectangle);

  context.strokeStyle = '#2A3140';
  context.lineWidth = 0.16;
  context.lineCap = 'square';
  context.stroke(new Path2D(walls.map((positions) => `M${positions.join('L')}`).join('')));
  return canvas;
}

/** Like `createSampleProject`, but each furnished floor gets a plan image in `fileStore`. */
export async function createSampleProjectWithImages(
  layout: SiteLayout,
  fileStore: BrowserFileStore,
): Promise<ProjectDocument> {
  const attachImage = async (document: PlanDocument, index: number): Promise<PlanDocument> => {
    const floor = layout.floors[index];
    if (!floor?.furniture) return document;
    const imageUri = createImagePath('png');
    await fileStore.writeBlob(imageUri, await encodeCanvas(drawFloor(floor), 'image/png'));
    const { gridWidthM, gridHeightM, ...plan } = document.plan;
    return { ...document, plan: { ...plan, source: 'image', imageUri } };
  };
  const document = createSampleProject(layout);
  return { ...document, plans: await Promise.all(document.plans.map(attachImage)) };
}
