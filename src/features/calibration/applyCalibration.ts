import type { ProjectSession } from '../../core/database/projectSession';
import { createRectangleQuad } from '../../core/geometry/homography';
import {
  chooseOutputFormat,
  openImageSource,
  type ImageServices,
} from '../../core/images/imageSource';
import { writeImage } from '../../core/images/writeImage';
import type { Plan } from '../../core/model/plan';
import type { PlanDocument } from '../../core/model/planDocument';
import { updatePlanDocument, type ProjectDocument } from '../../core/model/projectDocument';
import { transformPlanContent } from '../../core/model/transformPlanContent';
import { createImagePath } from '../../core/services/fileStore';
import { computeDrawingPxPerMetre } from './drawingScale';
import type { AxisScales } from './knownLength';

/** Everything drawn keeps its pixel position. */
export function setPlanScale(document: PlanDocument, pxPerMetre: number): PlanDocument {
  const { plan } = document;
  const gridSize =
    plan.gridWidthM === undefined
      ? {}
      : { gridWidthM: plan.widthPx / pxPerMetre, gridHeightM: plan.heightPx / pxPerMetre };
  return { ...document, plan: { ...plan, ...gridSize, pxPerMetre } };
}

/** The other plans from PDFs that have no scale yet, such as the pages added with this one. */
export function listUncalibratedPdfPlanIds({ plans }: ProjectDocument, planId: string): string[] {
  return plans
    .filter(({ plan }) => plan.id !== planId && plan.paperWidthM && !plan.pxPerMetre)
    .map(({ plan }) => plan.id);
}

export function setDrawingScale(
  document: ProjectDocument,
  planIds: readonly string[],
  denominator: number,
): ProjectDocument {
  const plans = document.plans.map((planDocument) => {
    const { id, widthPx, paperWidthM } = planDocument.plan;
    return planIds.includes(id) && paperWidthM !== undefined
      ? setPlanScale(planDocument, computeDrawingPxPerMetre({ widthPx, paperWidthM }, denominator))
      : planDocument;
  });
  return { ...document, plans };
}

/**
 * Shrinks the image along the axis with more pixels per metre until both axes share one scale.
 * Everything drawn stays on the same spot of the picture.
 */
export async function applyAxisScales(
  services: ImageServices,
  session: ProjectSession,
  plan: Plan,
  { horizontal, vertical }: AxisScales,
): Promise<void> {
  const pxPerMetre = Math.min(horizontal, vertical);
  const widthPx = Math.round((plan.widthPx * pxPerMetre) / horizontal);
  const heightPx = Math.round((plan.heightPx * pxPerMetre) / vertical);

  const resizeImage = async (sourcePath: string) => {
    // A plan whose file is missing is shown as a grid, and can still be calibrated.
    if ((await services.fileStore.getSizeBytes(sourcePath)) === null) return sourcePath;
    const source = await openImageSource(services.fileStore, sourcePath);
    const { path } = await writeImage(services, source, {
      computeLayout: (size) => ({
        widthPx,
        heightPx,
        corners: createRectangleQuad(size.widthPx, size.heightPx),
      }),
      format: chooseOutputFormat(source),
      createPath: createImagePath,
    });
    return path;
  };
  const isSameSize = widthPx === plan.widthPx && heightPx === plan.heightPx;
  const imageUri = isSameSize || !plan.imageUri ? plan.imageUri : await resizeImage(plan.imageUri);

  await session.commit((document) =>
    updatePlanDocument(document, plan.id, (planDocument) => ({
      ...transformPlanContent(planDocument, ({ x, y }) => ({
        x: (x * widthPx) / plan.widthPx,
        y: (y * heightPx) / plan.heightPx,
      })),
      plan: { ...planDocument.plan, imageUri, widthPx, heightPx, pxPerMetre },
    })),
  );
}
