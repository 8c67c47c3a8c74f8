import type { Plan } from '../../core/model/plan';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { formatCount } from '../../core/units/formatCount';

/** Keeps size and scale, so that positions and totals do not change. */
function convertToGrid(plan: Plan): Plan {
  const { widthPx, heightPx, pxPerMetre } = plan;
  return {
    ...plan,
    source: 'grid',
    pdfPage: undefined,
    paperWidthM: undefined,
    gridWidthM: pxPerMetre && widthPx / pxPerMetre,
    gridHeightM: pxPerMetre && heightPx / pxPerMetre,
  };
}

export function convertImagelessPlansToGrids(document: ProjectDocument): ProjectDocument {
  const plans = document.plans.map((planDocument) => {
    const { plan } = planDocument;
    const isImageMissing = plan.source !== 'grid' && plan.imageUri === undefined;
    return isImageMissing ? { ...planDocument, plan: convertToGrid(plan) } : planDocument;
  });
  return { ...document, plans };
}

/** One sentence for the user per plan image, and per camera's photos, that `isAvailable` rejects. */
export function describeMissingImages(
  document: ProjectDocument,
  isAvailable: (path: string) => boolean,
): string[] {
  return document.plans.flatMap(({ plan, cameras }) => {
    const hasImage =
      plan.imageUri === undefined ? plan.source === 'grid' : isAvailable(plan.imageUri);
    const planSentences = hasImage
      ? []
      : [`The image of “${plan.name}” is missing or unreadable, so the plan becomes a grid.`];
    const photoSentences = cameras.flatMap(({ label, photoUris = [] }) => {
      const missingCount = photoUris.filter((path) => !isAvailable(path)).length;
      if (missingCount === 0) return [];
      return [`${label} loses ${formatCount(missingCount, 'missing or unreadable photo')}.`];
    });
    return [...planSentences, ...photoSentences];
  });
}
