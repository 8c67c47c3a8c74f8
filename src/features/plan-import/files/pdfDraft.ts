import { computeBounds } from '../../../core/geometry/bounds';
import { computeDistance } from '../../../core/geometry/point';
import type { ImageSize } from '../../../core/images/imageLayout';
import { computeMaxDecodedSidePx, type ImageServices } from '../../../core/images/imageSource';
import { LIMITS } from '../../../core/model/limits';
import { UserFacingError } from '../../../core/model/userFacingError';
import type { PdfDocument, RasterImage } from '../../../core/services/services';
import { METRES_PER_INCH } from '../../../core/units/length';
import { computeSourceCorners, scaleCorners, type Framing } from '../preparation/framing';
import { frameImage } from './imageDraft';
import type { ImportScope } from './ImportScope';
import type { PlanDraft } from './planDraft';

const METRES_PER_POINT = METRES_PER_INCH / 72;

export interface PlanPdf {
  readonly document: PdfDocument;
  readonly name?: string;
  readonly scope: ImportScope;
}

export async function renderPdfPage(
  { document, scope }: PlanPdf,
  pageIndex: number,
  longestSidePx: number,
): Promise<RasterImage> {
  try {
    return scope.addFile(await document.renderPage(pageIndex, longestSidePx));
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      `renderPage failed for pageIndex ${pageIndex}: ${String(error)}`,
      `Page ${pageIndex + 1} of this PDF couldn’t be drawn. Export it again as a PDF or an image.`,
    );
  }
}

/** The page size at which the framed part fills a plan image, as far as memory allows. */
function computeRenderSidePx(page: ImageSize, framing: Framing): number {
  const { minX, minY, maxX, maxY } = computeBounds(
    scaleCorners(computeSourceCorners(framing), page),
  );
  const zoom = Math.max(page.widthPx, page.heightPx) / Math.max(maxX - minX, maxY - minY);
  return Math.min(
    Math.ceil(LIMITS.planImageSidePx * zoom),
    computeMaxDecodedSidePx(page.widthPx, page.heightPx),
  );
}

export async function createPdfPageDraft(
  services: ImageServices,
  pdf: PlanPdf,
  pageIndex: number,
): Promise<PlanDraft> {
  const page = await renderPdfPage(pdf, pageIndex, LIMITS.planImageSidePx);
  const { widthPt, heightPt } = await pdf.document.getPageSize(pageIndex);
  const origin = { source: 'pdf', pdfPage: pageIndex + 1, name: pdf.name } as const;

  const computePaperWidthM = (framing: Framing) => {
    const [start, end] = computeSourceCorners(framing);
    const convertToPoints = ({ x, y }: typeof start) => ({ x: x * widthPt, y: y * heightPt });
    return computeDistance(convertToPoints(start), convertToPoints(end)) * METRES_PER_POINT;
  };

  return {
    wholeImage: { ...origin, ...page, paperWidthM: widthPt * METRES_PER_POINT },
    async applyFraming(framing) {
      const detail = await renderPdfPage(pdf, pageIndex, computeRenderSidePx(page, framing));
      const image = await frameImage(services, pdf.scope, detail.path, framing);
      // A straightened page has no uniform scale on paper.
      const paperWidthM = image.isStraightened ? undefined : computePaperWidthM(framing);
      return { ...origin, ...image, paperWidthM };
    },
  };
}
