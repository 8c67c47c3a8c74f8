import type { PlanDocument } from '../../../core/model/planDocument';
import { lightColors as colors } from '../../../core/ui/tokens';
import { formatCount } from '../../../core/units/formatCount';
import { joinParts } from '../../../core/units/joinParts';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { createPlanExcerpter } from '../figures/planExcerpt';
import { createPlanFigure } from '../figures/planFigure';
import { layOutPlanSheets } from '../figures/planSheets';
import { createSpace, createText, stackBlocks, type Block } from '../html/blocks';
import {
  createHeading,
  createLegend,
  FIGURE_TABLE_SPACE_PT,
  type LegendEntry,
} from '../html/elements';
import { addTable, computeFigureSizeAbove } from '../html/table';
import type { ReportContext } from '../reportContext';
import { createPlanCameraTable } from './cameraTable';
import { addKeyPlan } from './keyPlan';
import {
  describeTargetHeight,
  formatLevelDensity,
  ignoresObstacles,
  NO_WALLS_NOTICE,
} from './reportText';

function listLegendEntries(planDocument: PlanDocument): LegendEntry[] {
  const { plan, cameras, routes, walls, areas, headEnds } = planDocument;
  const hasCones = plan.pxPerMetre !== undefined && cameras.length > 0;
  const createLineStyle = (color: string, heightPt: number) =>
    `background:${color};height:${heightPt}pt`;
  const entries = [
    hasCones && {
      text: DORI_LEVELS[plan.coneLevel].name,
      swatchStyle: 'background:#C7D4F9;border:.75pt solid #7A99F0',
    },
    hasCones &&
      plan.coneLevel !== 'D' && { text: 'Fades to Detection', swatchStyle: 'background:#EAEFFD' },
    hasCones &&
      cameras.some(({ cameraType }) => cameraType === 'ptz') && {
        text: 'PTZ reach',
        swatchStyle: `border:.75pt dashed ${colors.accent}`,
      },
    routes.length > 0 && { text: 'Cable', swatchStyle: createLineStyle(colors.cable, 1.5) },
    walls.length > 0 && { text: 'Wall', swatchStyle: createLineStyle(colors.text, 2.25) },
    areas.length > 0 && { text: 'Area', swatchStyle: `border:.75pt dashed ${colors.success}` },
    headEnds.length > 0 && {
      text: [...new Set(headEnds.map(({ kind }) => HEAD_END_KIND_NAMES[kind]))].join(' / '),
      swatchStyle: `background:${colors.cable};width:7.5pt`,
    },
  ];
  return entries.filter((entry) => entry !== false);
}

function createFigureCaption(planDocument: PlanDocument, widthPt: number): Block {
  const blocks = [createSpace(7.5), createLegend(listLegendEntries(planDocument), widthPt)];
  if (planDocument.plan.pxPerMetre === undefined) {
    const text = 'This plan is not calibrated, so it has no cones and no drawn cable lengths.';
    blocks.push(createText(text, 'warning', widthPt));
  }
  if (ignoresObstacles(planDocument)) blocks.push(createText(NO_WALLS_NOTICE, 'note', widthPt));
  return stackBlocks(blocks);
}

function describePlan({ plan, cameras }: PlanDocument, context: ReportContext): string {
  const levelText = `${DORI_LEVELS[plan.coneLevel].name} (${formatLevelDensity(plan.coneLevel, context.formatter)})`;
  return joinParts(
    formatCount(cameras.length, 'camera'),
    plan.pxPerMetre !== undefined &&
      cameras.length > 0 &&
      `${levelText} ${describeTargetHeight(context)}`,
  );
}

/** A plan with its legend, its enlarged sheets if it needs them, and its camera table. */
export function* addPlanPages(context: ReportContext, planDocument: PlanDocument): Generator<void> {
  const { flow, document } = context;
  const { widthPt } = flow;
  const { name } = planDocument.plan;
  const hasTable = document.reportOptions.sections.cameras && planDocument.cameras.length > 0;
  const table = hasTable ? createPlanCameraTable(planDocument, context) : undefined;
  const heading = createHeading('title', name, describePlan(planDocument, context), widthPt);
  const caption = createFigureCaption(planDocument, widthPt);

  const createSizeWithin = (heightPt: number) => ({
    widthPt,
    heightPt: heightPt - heading.heightPt - caption.heightPt,
  });

  flow.startPage();
  const fullSize = createSizeWithin(flow.remainingHeightPt);
  const sheets = layOutPlanSheets(planDocument, document.project.targetHeightM, {
    fullSize,
    sharedSize: computeFigureSizeAbove(table, fullSize),
    enlargementSize: createSizeWithin(flow.pageHeightPt),
  });
  yield;

  if ('whole' in sheets) {
    const figure = createPlanFigure(context, planDocument, sheets.whole);
    flow.addBlock(stackBlocks([heading, figure, caption]));
  } else {
    const { enlargements } = sheets;
    addKeyPlan(context, planDocument, heading, enlargements);
    const excerptPlan = createPlanExcerpter(planDocument, document.project.targetHeightM);
    for (const [index, frame] of enlargements.entries()) {
      yield;
      const aside = `Sheet ${index + 1} of ${enlargements.length}`;
      const figure = createPlanFigure(context, excerptPlan(frame), frame);
      const sheet = stackBlocks([createHeading('heading', name, aside, widthPt), figure, caption]);
      flow.addBlock(sheet, { spaceBeforePt: FIGURE_TABLE_SPACE_PT });
    }
  }
  if (table) addTable(flow, table, FIGURE_TABLE_SPACE_PT);
}
