import { computeBoundsCentre } from '../../../core/canvas/viewport';
import { filterShapesInBounds } from '../../../core/geometry/shapeIndex';
import type { PlanDocument } from '../../../core/model/planDocument';
import { lightColors as colors } from '../../../core/ui/tokens';
import { projectBounds } from '../../drawing/drawingContext';
import { formatCircle, formatRoundedBox } from '../../drawing/pathData';
import { computeDrawnExtent } from '../../drawing/planExtent';
import { mergePaths, type Shape } from '../../drawing/shapes';
import {
  computeFrameBounds,
  fitSnugFrame,
  FRAME_PADDING,
  type FigureFrame,
} from '../figures/figureFrame';
import { createPlanFigure } from '../figures/planFigure';
import { stackBlocks, type Block } from '../html/blocks';
import { FIGURE_TABLE_SPACE_PT } from '../html/elements';
import { addTable, computeFigureSizeAbove, type Table, type TableRow } from '../html/table';
import type { ReportContext } from '../reportContext';
import { sortCameras } from './reportText';

const SHEET_BADGE_RADIUS = 17;

/** The outline and the number of each enlarged sheet, on the key plan. */
function drawSheetOutlines(enlargements: readonly FigureFrame[], keyFrame: FigureFrame): Shape[] {
  const boxes = enlargements.map((frame) =>
    projectBounds(computeFrameBounds(frame, FRAME_PADDING), keyFrame),
  );
  const centres = boxes.map(computeBoundsCentre);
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
  const markers = sortCameras(planDocument).map((camera) => ({ camera, points: [camera] }));
  const rows = enlargements.map((frame, index): TableRow => {
    const bounds = computeFrameBounds(frame, FRAME_PADDING - 1);
    const labels = filterShapesInBounds(markers, bounds).map(({ camera }) => camera.label);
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

/** The whole plan with the outline of each enlarged sheet, and the cameras on each. */
export function addKeyPlan(
  context: ReportContext,
  planDocument: PlanDocument,
  heading: Block,
  enlargements: readonly FigureFrame[],
): void {
  const { flow } = context;
  const index = createSheetIndex(planDocument, enlargements);
  const fullSize = { widthPt: flow.widthPt, heightPt: flow.remainingHeightPt - heading.heightPt };
  const frame = fitSnugFrame(
    computeDrawnExtent(planDocument, context.document.project.targetHeightM),
    computeFigureSizeAbove(index, fullSize),
    enlargements[0]?.isTurned,
  );
  const figure = createPlanFigure(context, planDocument, frame, {
    detail: 'overview',
    hiddenLayers: ['areas'],
    overlayShapes: drawSheetOutlines(enlargements, frame),
  });
  flow.addBlock(stackBlocks([heading, figure]));
  addTable(flow, index, FIGURE_TABLE_SPACE_PT);
}
