import { UnsupportedImageError } from '../../../core/images/imageErrors';
import type { ImageServices } from '../../../core/images/imageSource';
import { LIMITS, MEGABYTE } from '../../../core/model/limits';
import { UserFacingError } from '../../../core/model/userFacingError';
import { isPdfFile } from '../../../core/services/pdfSignature';
import type { PickedFile, Services } from '../../../core/services/services';
import { createImageDraft } from './imageDraft';
import type { ImportScope } from './ImportScope';
import { createPdfPageDraft, type PlanPdf } from './pdfDraft';
import type { PlanDraft } from './planDraft';

type PlanFileServices = ImageServices & Pick<Services, 'pdfRasterizer'>;
export type PlanFileOrigin = 'camera' | 'library' | 'files';

/** Only a PDF with several pages needs a choice before it has a draft. */
export type OpenedPlanFile =
  | { readonly pdf: PlanPdf; readonly draft?: undefined }
  | { readonly pdf?: undefined; readonly draft: PlanDraft };

/** Such as IMG_0042.jpg, which would head a page of the report. */
const GENERATED_FILE_NAME = /^(IMG|PXL|DSC|Screenshot|WhatsApp Image)[ _-]?\d/i;

const PDF_PROBLEM_MESSAGES = {
  locked: 'This PDF needs a password. Ask for an unlocked copy, or take a screenshot of the plan.',
  corrupt:
    'This PDF is damaged or didn’t finish downloading. Get a new copy, or choose another file.',
};

async function openPdf(services: PlanFileServices, scope: ImportScope, file: PickedFile) {
  if (file.sizeBytes > LIMITS.pdfBytes) {
    throw new UserFacingError(
      `sizeBytes ${file.sizeBytes} exceeds the PDF limit of ${LIMITS.pdfBytes}`,
      `This PDF is ${Math.ceil(file.sizeBytes / MEGABYTE)} MB, and the limit is ` +
        `${LIMITS.pdfBytes / MEGABYTE} MB. Export only the pages you need and try again.`,
    );
  }
  const result = await services.pdfRasterizer.openPdf(file.path);
  if (result.status === 'opened' && scope.addPdf(result.document).pageCount > 0) {
    return result.document;
  }
  const problem = result.status === 'locked' ? 'locked' : 'corrupt';
  throw new UserFacingError(
    `The PDF at path ${file.path} is ${problem}`,
    PDF_PROBLEM_MESSAGES[problem],
  );
}

/** Judges `file` by its content, and hands it and everything made from it to `scope`. */
export async function openPlanFile(
  services: PlanFileServices,
  scope: ImportScope,
  file: PickedFile,
  origin: PlanFileOrigin,
): Promise<OpenedPlanFile> {
  scope.addFile(file);
  // The camera and the photo library always generate the name.
  const hasOwnName = origin === 'files' && !GENERATED_FILE_NAME.test(file.name);
  const name = hasOwnName ? file.name.replace(/\.[a-z]{3,4}$/i, '').trim() : undefined;

  if (await isPdfFile(services.fileStore, file.path)) {
    const pdf = { document: await openPdf(services, scope, file), name, scope };
    if (pdf.document.pageCount > 1) return { pdf };
    return { draft: await createPdfPageDraft(services, pdf, 0) };
  }
  try {
    const source = origin === 'camera' ? 'photo' : 'image';
    return { draft: await createImageDraft(services, scope, file.path, { source, name }) };
  } catch (error) {
    if (!(error instanceof UnsupportedImageError)) throw error;
    throw new UserFacingError(
      error.message,
      'This file isn’t a PDF or a picture. Choose a PDF, JPEG, PNG, WebP or HEIC file. ' +
        'For a CAD drawing, export it as a PDF first.',
    );
  }
}
