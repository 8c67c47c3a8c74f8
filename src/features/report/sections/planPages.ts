import { isPointInBounds } from '../../../core/geometry/bounds';
import type { PlanDocument } from '../../../core/model/planDocument';
import { lightColors as colors } from '../../../core/ui/tokens';
import { formatCount } from '../../../core/units/formatCount';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { projectBounds } from '../../drawing/drawingContext';
import { formatCircle, formatRoundedBox } from '../../drawing/pathData';
import { mergePaths, type Shape } from '../../drawing/shapes';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { computeFrameBounds, FRAME_PADDING, type FigureFrame } from '../figures/figureFrame';
import { createPlanFigure } from '../figures/planFigure';
import { layOutPlanSheets } from '../figures/planSheets';
import { createSpace, createText, stackBlocks, type Block } from '../html/blocks';
import { createHeading, createLegend, type LegendEntry } from '../html/elements';
import { addTable, measureTableHeight, type Table, type TableRow } from '../html/table';
import type { ReportContext } from '../reportContext';
import { createPlanCameraTable } from './cameraTable';
import {
  describeTargetHeight,
  formatDensity,
  ignoresObstacles,
  joinParts,
  NO_WALLS_NOTICE,
  sortCameras,
} from './reportText';

const TABLE_SPACE_PT = 16.5;
/** The camera table shares the plan's page only if that leaves the figure this much. */
const MIN_SHARED_FIGURE_HEIGHT_PT = 360;
const SHEET_BADGE_RADIUS = 17;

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
      text: [...new Set(headEnds.map(({ kind }) => HEAD_END_KIND_NAMES[kind]))].join(' or '),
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
  const levelText = `${DORI_LEVELS[plan.coneLevel].name} (${formatDensity(plan.coneLevel, context.formatter)})`;
  return joinParts(
    formatCount(cameras.length, 'camera'),
    plan.pxPerMetre !== undefined &&
      cameras.length > 0 &&
      `${levelText} ${describeTargetHeight(context)}`,
  );
}

/** The outline and the number of each enlarged sheet, on the key plan. */
function drawSheetOutlines(enlargements: readonly FigureFrame[], main: FigureFrame): Shape[] {
  const boxes = enlargements.map((frame) =>
    projectBounds(computeFrameBounds(frame, FRAME_PADDING), main),
  );
  const centres = boxes.map(({ minX, minY, maxX, maxY }) => ({
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
  }));
  return [
    ...mergePaths(
      'sheet-outlines',
      boxes.map((box) => formatRoundedBox(box, 2)),
      {
        stroke: colors.text,
        strokeWidth: 1.25,
        dashLengths: [7, 6],
      },
    ),
    ...mergePaths(
      'sheet-badges',
      centres.map((centre) => formatCircle(centre, SHEET_BADGE_RADIUS)),
      {
        fill: colors.text,
        stroke: colors.surface,
        strokeWidth: 2,
      },
    ),
    ...centres.map(({ x, y }, index): Shape => ({
      kind: 'text',
      key: `sheet-${index}`,
      text: String(index + 1),
      x,
      y: y + 6,
      fontSize: 17,
      fill: colors.surface,
    })),
  ];
}

function createSheetIndex(planDocument: PlanDocument, enlargements: readonly FigureFrame[]): Table {
  const cameras = sortCameras(planDocument);
  const rows = enlargements.map((frame, index): TableRow => {
    const bounds = computeFrameBounds(frame, FRAME_PADDING - 1);
    const labels = cameras
      .filter((camera) => isPointInBounds(camera, bounds))
      .map(({ label }) => label);
    return {
      kind: 'data',
      cells: [{ text: `Sheet ${index + 1}`, styleName: 'cellStrong' }, labels.join(', ')],
    };
  });
  return {
    title: 'Enlarged sheets',
    headingLevel: 'heading',
    columns: [
      { title: 'Sheet', kind: 'text' },
      { title: 'Cameras', kind: 'text' },
    ],
    rows,
  };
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

  flow.startPage();
  const fullHeightPt = flow.remainingHeightPt - heading.heightPt - caption.heightPt;
  const tableHeightPt = table ? TABLE_SPACE_PT + measureTableHeight(table, widthPt) : 0;
  const sharedHeightPt = fullHeightPt - tableHeightPt;
  const { main, enlargements } = layOutPlanSheets(planDocument, document.project.targetHeightM, {
    fullSize: { widthPt, heightPt: fullHeightPt },
    sharedSize: {
      widthPt,
      heightPt: sharedHeightPt >= MIN_SHARED_FIGURE_HEIGHT_PT ? sharedHeightPt : fullHeightPt,
    },
  });
  yield;

  if (enlargements.length === 0) {
    flow.addBlock(stackBlocks([heading, createPlanFigure(context, planDocument, main), caption]));
  } else {
    const keyPlan = createPlanFigure(context, planDocument, main, {
      detail: 'overview',
      hiddenLayers: ['areas'],
      overlayShapes: drawSheetOutlines(enlargements, main),
    });
    flow.addBlock(stackBlocks([heading, keyPlan]));
    addTable(flow, createSheetIndex(planDocument, enlargements), TABLE_SPACE_PT);
  }

  for (const [index, frame] of enlargements.entries()) {
    yield;
    const aside = `Sheet ${index + 1} of ${enlargements.length}`;
    const figure = createPlanFigure(context, planDocument, frame);
    flow.addBlock(stackBlocks([createHeading('heading', name, aside, widthPt), figure, caption]), {
      spaceBeforePt: TABLE_SPACE_PT,
    });
  }
  if (table) addTable(flow, table, TABLE_SPACE_PT);
}
