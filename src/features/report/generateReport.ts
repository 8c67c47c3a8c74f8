import { createImageDataUri } from '../../core/images/imageDataUri';
import { createTemporaryPath } from '../../core/services/fileStore';
import type { Services } from '../../core/services/services';
import {
  AbortError,
  throwIfAborted,
  yieldToEventLoop,
  type TaskOptions,
} from '../../core/services/timeSlicing';
import { FACE_SAMPLE } from '../cameras/sideView/densitySamples';
import { countSampleRows, renderSample } from '../cameras/sideView/renderSample';
import { computeCheckGroups } from '../checks/computeChecks';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../optics/doriLevels';
import { buildReportHtml } from './buildReportHtml';
import { PAGE_SIZES } from './html/pageGeometry';
import { listImageRequests } from './imageRequests';
import type { EmbeddedImage, ExportInput } from './reportInput';

/** The share of the progress bar that each stage fills. Printing reports no progress. */
const STAGE_RANGES = { checks: [0, 0.15], images: [0.15, 0.35], html: [0.35, 0.8] } as const;

type ReportServices = Pick<Services, 'fileStore' | 'skia' | 'imageConverter' | 'pdfPrinter'>;

function createStageOptions(
  stage: keyof typeof STAGE_RANGES,
  { signal, onProgress }: TaskOptions,
): TaskOptions {
  const [start, end] = STAGE_RANGES[stage];
  return { signal, onProgress: (fraction) => onProgress?.(start + (end - start) * fraction) };
}

/** An unreadable image is absent from the result, and the report prints a warning for it. */
async function loadImages(
  services: ReportServices,
  input: ExportInput,
  { signal, onProgress }: TaskOptions,
): Promise<Map<string, EmbeddedImage>> {
  const images = new Map<string, EmbeddedImage>();
  const requests = listImageRequests(input);
  for (const [index, { path, longestSidePx }] of requests.entries()) {
    throwIfAborted(signal);
    const image = await createImageDataUri(services, path, longestSidePx).catch(() => undefined);
    if (image) images.set(path, image);
    onProgress?.((index + 1) / requests.length);
    await yieldToEventLoop();
  }
  return images;
}

function renderFaceSamples({ skia }: ReportServices): Record<string, string> {
  return Object.fromEntries(
    DORI_LEVELS_NEAR_TO_FAR.map((level) => {
      const rowCount = countSampleRows(FACE_SAMPLE, DORI_LEVELS[level].densityPxPerM);
      return [level, renderSample(skia, FACE_SAMPLE, rowCount)];
    }),
  );
}

/** The printer cannot be interrupted, so an abort only stops waiting for it. */
function waitUnlessAborted(task: Promise<void>, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new AbortError()));
    task.then(resolve, reject);
  });
}

/** Prints the report, and resolves to the temporary, ASCII path of the PDF. */
export async function generateReport(
  services: ReportServices,
  input: ExportInput,
  options: TaskOptions = {},
): Promise<string> {
  const { document, settings, formatter } = input;
  const checkGroups = await computeCheckGroups(
    document,
    settings,
    formatter,
    createStageOptions('checks', options),
  );
  const images = await loadImages(services, input, createStageOptions('images', options));
  const html = await buildReportHtml(
    {
      ...input,
      checkGroups,
      images,
      faceSampleUris: renderFaceSamples(services),
      dateText: formatter.formatDate(new Date().toISOString()),
    },
    createStageOptions('html', options),
  );

  const outputPath = createTemporaryPath('report.pdf');
  const pageSize = PAGE_SIZES[settings.paperSize];
  await waitUnlessAborted(
    services.pdfPrinter.printPdf({ html, pageSize, outputPath }),
    options.signal,
  );
  return outputPath;
}
