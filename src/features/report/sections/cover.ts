import { formatCount } from '../../../core/units/formatCount';
import { joinParts } from '../../../core/units/joinParts';
import { computeIllustrationExtent } from '../../drawing/planExtent';
import { fitFrame } from '../figures/figureFrame';
import { createPicture } from '../figures/picture';
import { createPlanFigure } from '../figures/planFigure';
import {
  createFittedText,
  createGap,
  createRow,
  createSpace,
  createText,
  measureStyledText,
  stackBlocks,
  sumHeights,
  type Block,
} from '../html/blocks';
import { createStatistics, createWarning } from '../html/elements';
import { findCoverPlan } from '../imageRequests';
import type { ReportContext } from '../reportContext';
import {
  createCableStatistic,
  createCameraStatistic,
  createPowerStatistic,
  listStorageStatistics,
} from './summary';

const MAX_LOGO_SIZE = { widthPt: 132, heightPt: 39 };
const MAX_ASIDE_WIDTH_PT = 150;
const MAX_WARNINGS_HEIGHT_PT = 105;
const MAX_MASTHEAD_WARNINGS_HEIGHT_PT = 66;
const MIN_FIGURE_HEIGHT_PT = 150;
const FIGURE_SPACE_PT = 24;
const TITLE_SPACE_PT = 54;
/** Around the warnings: the space above them and the line that points to the rest. */
const WARNINGS_FRAME_PT = 30;

function describeParties({ document: { project } }: ReportContext): string {
  return joinParts(project.client && `Prepared for ${project.client}`, project.site);
}

function describeReference({ document }: ReportContext): string | undefined {
  const { reference } = document.reportOptions;
  return reference ? `Reference ${reference}` : undefined;
}

function createLetterhead(context: ReportContext): Block {
  const { settings, flow, dateText } = context;
  const logo = settings.logoUri
    ? createPicture(context, settings.logoUri, MAX_LOGO_SIZE)
    : undefined;
  const logoColumns = logo ? [logo, createGap(10.5)] : [];

  const asideLines = [dateText, describeReference(context) ?? []].flat();
  const asideWidthPt = Math.min(
    MAX_ASIDE_WIDTH_PT,
    Math.max(...asideLines.map((line) => measureStyledText(line, 'note'))),
  );
  const companyWidthPt = flow.widthPt - asideWidthPt - 18 - (logo ? logo.widthPt + 10.5 : 0);
  const contactLines = [
    settings.companyAddress,
    joinParts(settings.companyPhone, settings.companyEmail, settings.companyWebsite),
  ].flatMap((line) =>
    line ? [createFittedText(line, ['note', 'detail'], companyWidthPt, 3)] : [],
  );
  const companyName = createFittedText(
    settings.companyName,
    ['heading', 'bodyStrong', 'cellStrong'],
    companyWidthPt,
    2,
  );

  return createRow(
    [
      ...logoColumns,
      { block: stackBlocks([companyName, ...contactLines]), widthPt: companyWidthPt },
      createGap(18),
      {
        block: stackBlocks(asideLines.map((line) => createText(line, 'note', asideWidthPt))),
        widthPt: asideWidthPt,
        className: 'right',
      },
    ],
    'centred',
  );
}

function createTitle(context: ReportContext): Block {
  const { widthPt } = context.flow;
  return stackBlocks([
    createText('CCTV system design', 'eyebrow', widthPt),
    createSpace(6),
    createFittedText(context.document.project.name, ['display', 'title', 'heading'], widthPt, 3),
    createSpace(6),
    createFittedText(describeParties(context), ['lead', 'note'], widthPt, 3),
  ]);
}

/** The leading warnings that fit the cover, followed by a pointer to the rest. */
function layOutWarnings(warnings: readonly string[], widthPt: number, maxHeightPt: number) {
  const blocks: Block[] = [];
  for (const warning of warnings) {
    const block = stackBlocks([createSpace(4.5), createWarning(warning, widthPt)]);
    if (sumHeights([...blocks, block]) > maxHeightPt) break;
    blocks.push(block);
  }
  const remainingWarnings = warnings.slice(blocks.length);
  if (remainingWarnings.length > 0) {
    const countText = formatCount(remainingWarnings.length, 'further point');
    const text = `See “Points to check” for ${countText}.`;
    blocks.push(createSpace(4.5), createText(text, 'warning', widthPt));
  }
  return {
    block: stackBlocks(blocks.length > 0 ? [createSpace(12), ...blocks] : []),
    remainingWarnings,
  };
}

/** Returns the warnings that did not fit. */
export function addCover(context: ReportContext, warnings: readonly string[]): readonly string[] {
  const { flow, document } = context;
  const statistics = [
    createCameraStatistic(context),
    createCableStatistic(context),
    createPowerStatistic(context),
    ...listStorageStatistics(context),
  ];
  const totals = createStatistics(statistics, flow.widthPt);

  flow.addBlock(createLetterhead(context));
  flow.addBlock(createTitle(context), { spaceBeforePt: TITLE_SPACE_PT });

  const spareHeightPt =
    flow.remainingHeightPt - FIGURE_SPACE_PT - totals.heightPt - WARNINGS_FRAME_PT;
  const warningLayout = layOutWarnings(
    warnings,
    flow.widthPt,
    Math.min(MAX_WARNINGS_HEIGHT_PT, spareHeightPt),
  );
  const summary = stackBlocks([totals, warningLayout.block]);

  const coverPlan = findCoverPlan(document);
  const figureHeightPt = flow.remainingHeightPt - summary.heightPt - 2 * FIGURE_SPACE_PT - 9;
  if (coverPlan && figureHeightPt >= MIN_FIGURE_HEIGHT_PT) {
    const extent = computeIllustrationExtent(coverPlan, document.project.targetHeightM);
    const frame = fitFrame(extent, { widthPt: flow.widthPt, heightPt: figureHeightPt });
    const options = { detail: 'overview', hiddenLayers: ['areas'], isIllustration: true } as const;
    flow.addBlock(createPlanFigure(context, coverPlan, frame, options), {
      spaceBeforePt: FIGURE_SPACE_PT,
    });
  }
  flow.addBlock(summary, { spaceBeforePt: FIGURE_SPACE_PT });
  flow.startPage();
  return warningLayout.remainingWarnings;
}

/** Heads the first page of a report without a cover. Returns the warnings that did not fit. */
export function addMasthead(
  context: ReportContext,
  warnings: readonly string[],
): readonly string[] {
  const { flow, document, settings, dateText } = context;
  const details = joinParts(
    describeParties(context),
    settings.companyName,
    describeReference(context),
    dateText,
  );
  const warningLayout = layOutWarnings(warnings, flow.widthPt, MAX_MASTHEAD_WARNINGS_HEIGHT_PT);
  flow.addMasthead(
    stackBlocks([
      createText(document.project.name, 'eyebrow', flow.widthPt),
      createText(details, 'note', flow.widthPt),
      warningLayout.block,
      createSpace(21),
    ]),
  );
  return warningLayout.remainingWarnings;
}
