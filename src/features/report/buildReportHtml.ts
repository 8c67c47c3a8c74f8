import { runInSlices, type TaskOptions } from '../../core/services/timeSlicing';
import { joinParts } from '../../core/units/joinParts';
import { escapeMarkup } from '../drawing/escapeMarkup';
import { ESTIMATE_NOTICE } from '../optics/estimateNotice';
import { createText } from './html/blocks';
import { ImageRegistry } from './html/imageRegistry';
import { PageFlow } from './html/pageFlow';
import { computeContentSize, PAGE_SIZES } from './html/pageGeometry';
import { createStylesheet } from './html/stylesheet';
import { addTable } from './html/table';
import type { ReportContext } from './reportContext';
import type { ReportInput } from './reportInput';
import { createCableTable, createPullList } from './sections/cableTables';
import { addCameraSheet } from './sections/cameraSheets';
import { createProjectCameraTable } from './sections/cameraTable';
import { addNotes, addObstacleNotice, addWarnings } from './sections/closing';
import { addCover, addMasthead } from './sections/cover';
import { addCoveragePage } from './sections/coveragePages';
import { addLevelGuide } from './sections/levelGuide';
import { addMaterials } from './sections/materials';
import { addPlanPages } from './sections/planPages';
import { sortCameras } from './sections/reportText';
import { listWarnings } from './sections/warnings';

/** Android's print view runs scripts, and both platforms' would load remote resources. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

/** One unit of work. A step that returns a generator can be suspended at each of its yields. */
type BuildStep = () => Generator<void> | void;

/** The chosen sections, in print order. */
function listBuildSteps(context: ReportContext): BuildStep[] {
  const { flow, document } = context;
  const { sections } = document.reportOptions;
  const hasCameras = document.plans.some(({ cameras }) => cameras.length > 0);
  const showsLevels =
    sections.plan || sections.coverage || sections.cameras || sections.cameraSheets;
  let warnings: readonly string[] = listWarnings(context);

  const steps: (BuildStep | false)[] = [
    () => {
      warnings = sections.cover ? addCover(context, warnings) : addMasthead(context, warnings);
    },
    ...document.plans.flatMap((planDocument) => [
      sections.plan && (() => addPlanPages(context, planDocument)),
      sections.coverage && (() => addCoveragePage(context, planDocument)),
    ]),
    sections.cameras && !sections.plan && (() => addTable(flow, createProjectCameraTable(context))),
    hasCameras && showsLevels && (() => addLevelGuide(context)),
    sections.cables && (() => addTable(flow, createCableTable(context))),
    sections.pullList && (() => addTable(flow, createPullList(context))),
    sections.bom && (() => addMaterials(context)),
    sections.notes && (() => addNotes(context)),
    () => addWarnings(context, warnings),
    () => addObstacleNotice(context),
    ...(sections.cameraSheets ? document.plans : []).flatMap((planDocument) =>
      sortCameras(planDocument).map(
        (camera) => () => addCameraSheet(context, planDocument, camera),
      ),
    ),
  ];
  return steps.filter((step) => step !== false);
}

function renderDocument({ document, settings, flow, imageRegistry }: ReportContext): string {
  const pages = flow.listPages();
  const footerText = escapeMarkup(joinParts(settings.companyName, document.project.name));
  const notice = createText(ESTIMATE_NOTICE, 'detail', flow.widthPt).html;
  const pageMarkups = pages.map(
    (content, index) =>
      `<section class="page"><main>${content}</main><footer><div class="row"><p class="note footerTitle">${footerText}</p>` +
      `<p class="note">Page ${index + 1} of ${pages.length}</p></div>${notice}</footer></section>`,
  );
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<title>${escapeMarkup(document.project.name)}</title>`,
    `<style>${createStylesheet(PAGE_SIZES[settings.paperSize])}</style></head><body>`,
    imageRegistry.renderDefinitions(),
    ...pageMarkups,
    '</body></html>',
  ].join('');
}

function* composeReport(input: ReportInput): Generator<number, string> {
  let figureCount = 0;
  const context: ReportContext = {
    ...input,
    flow: new PageFlow(computeContentSize(PAGE_SIZES[input.settings.paperSize])),
    imageRegistry: new ImageRegistry(input.images),
    createFigureId: () => `figure-${figureCount++}`,
  };
  const steps = listBuildSteps(context);
  for (const [index, runStep] of steps.entries()) {
    const pauses = runStep();
    while (pauses && !pauses.next().done) yield index / steps.length;
    yield (index + 1) / steps.length;
  }
  return renderDocument(context);
}

/** The whole report as one self-contained, paginated HTML document. */
export function buildReportHtml(input: ReportInput, options?: TaskOptions): Promise<string> {
  return runInSlices(composeReport(input), options);
}
