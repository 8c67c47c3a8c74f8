import { computeBounds } from '../../../core/geometry/bounds';
import { mapQuad, type Quad } from '../../../core/geometry/homography';
import { computeDistance } from '../../../core/geometry/point';
import {
  computeMaxDecodedSidePx,
  openImageSource,
  type ImageServices,
} from '../../../core/images/imageSource';
import { LIMITS } from '../../../core/model/limits';
import { UserFacingError } from '../../../core/model/userFacingError';
import type { PageSize, PdfDocument, RasterImage } from '../../../core/services/services';
import { METRES_PER_INCH } from '../../../core/units/length';
import {
  computeSourceCorners,
  hasPerspective,
  isWholeImage,
  WHOLE_IMAGE,
  type Framing,
} from '../preparation/framing';
import { frameImage } from './imageDraft';
import type { ImportScope } from './ImportScope';
import type { PlanDraft, PreparedImage } from './planDraft';

const METRES_PER_POINT = METRES_PER_INCH / 72;

export interface PlanPdf {
  readonly document: PdfDocument;
  readonly name?: string;
  readonly scope: ImportScope;
}

function createPageErrorHandler(pageIndex: number) {
  return (error: unknown): never => {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      `pdfRasterizer failed for pageIndex ${pageIndex}: ${String(error)}`,
      `Page ${pageIndex + 1} of this PDF could not be drawn. Export it again as a PDF or an image.`,
    );
  };
}

export async function renderPdfPage(
  { document, scope }: PlanPdf,
  pageIndex: number,
  longestSidePx: number,
): Promise<RasterImage> {
  return scope.addFile(
    await document.renderPage(pageIndex, longestSidePx).catch(createPageErrorHandler(pageIndex)),
  );
}

/** The page size at which the framed part fills a plan image, as far as memory allows. */
function computeRenderSidePx({ widthPt, heightPt }: PageSize, cornersPt: Quad): number {
  const { minX, minY, maxX, maxY } = computeBounds(cornersPt);
  const zoom = Math.max(widthPt, heightPt) / Math.max(maxX - minX, maxY - minY);
  return Math.min(
    Math.ceil(LIMITS.planImageSidePx * zoom),
    computeMaxDecodedSidePx(widthPt, heightPt),
  );
}

export async function preparePdfPage(
  services: ImageServices,
  pdf: PlanPdf,
  pageIndex: number,
  framing: Framing,
): Promise<PreparedImage> {
  const pageSize = await pdf.document
    .getPageSize(pageIndex)
    .catch(createPageErrorHandler(pageIndex));
  const cornersPt = mapQuad(computeSourceCorners(framing), ({ x, y }) => ({
    x: x * pageSize.widthPt,
    y: y * pageSize.heightPt,
  }));
  // A straightened page has no uniform scale on paper.
  const paperWidthM = hasPerspective(framing)
    ? undefined
    : computeDistance(cornersPt[0], cornersPt[1]) * METRES_PER_POINT;
  const fields = { source: 'pdf', pdfPage: pageIndex + 1, name: pdf.name, paperWidthM } as const;

  if (isWholeImage(framing)) {
    return { ...fields, ...(await renderPdfPage(pdf, pageIndex, LIMITS.planImageSidePx)) };
  }
  const page = await renderPdfPage(pdf, pageIndex, computeRenderSidePx(pageSize, cornersPt));
  const source = await openImageSource(services.fileStore, page.path);
  return { ...fields, ...(await frameImage(services, pdf.scope, source, framing)) };
}

export async function createPdfPageDraft(
  services: ImageServices,
  pdf: PlanPdf,
  pageIndex: number,
): Promise<PlanDraft> {
  const wholePage = await preparePdfPage(services, pdf, pageIndex, WHOLE_IMAGE);
  return {
    preview: wholePage,
    name: pdf.name,
    pageIndex,
    isPhoto: false,
    applyFraming: async (framing) =>
      isWholeImage(framing) ? wholePage : preparePdfPage(services, pdf, pageIndex, framing),
  };
}
