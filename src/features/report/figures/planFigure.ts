import { createGridPaths } from '../../../core/canvas/gridLines';
import type { Plan } from '../../../core/model/plan';
import type { PlanDocument } from '../../../core/model/planDocument';
import { lightColors } from '../../../core/ui/tokens';
import type { Formatter } from '../../../core/units/formatter';
import { projectBounds, type DrawingOptions } from '../../drawing/drawingContext';
import { drawPlan } from '../../drawing/drawPlan';
import { LIGHT_PALETTE } from '../../drawing/palette';
import { mergePaths, type Shape } from '../../drawing/shapes';
import { renderShapes } from '../../drawing/svgMarkup';
import type { Block } from '../html/blocks';
import type { ReportContext } from '../reportContext';
import { listAnnotations } from './annotations';
import { computeFrameBounds, type FigureFrame } from './figureFrame';

export interface FigureOptions extends Pick<
  DrawingOptions,
  'detail' | 'coverageMap' | 'selectedIds' | 'hiddenLayers' | 'areaCaptions'
> {
  /** Drawn last, in screen units. */
  readonly overlayShapes?: readonly Shape[];
  /** Omits the grid and the scale bar, and tints the frame. */
  readonly isIllustration?: boolean;
}

/** The grid in screen units, before the plan is turned. */
function drawGrid(plan: Plan, frame: FigureFrame, formatter: Formatter): Shape[] {
  if (plan.imageUri !== undefined || plan.pxPerMetre === undefined) return [];
  const { minor, major } = createGridPaths({
    contentSize: { width: plan.widthPx, height: plan.heightPx },
    pxPerMetre: plan.pxPerMetre,
    units: formatter.units,
    viewport: { scale: frame.scale, offsetX: 0, offsetY: 0 },
    visibleBounds: computeFrameBounds(frame),
  });
  return mergePaths('grid', [minor, major], { stroke: lightColors.surfaceMuted, strokeWidth: 0.6 });
}

export function createDrawingOptions(frame: FigureFrame, targetHeightM: number): DrawingOptions {
  return {
    scale: frame.scale,
    isTurned: frame.isTurned,
    visibleBounds: computeFrameBounds(frame),
    targetHeightM,
    palette: LIGHT_PALETTE,
    isPrinted: true,
  };
}

/** The plan's image or grid with the drawing over it, as vectors. */
export function createPlanFigure(
  context: ReportContext,
  planDocument: PlanDocument,
  frame: FigureFrame,
  { overlayShapes = [], isIllustration = false, ...drawingOptions }: FigureOptions = {},
): Block {
  const { formatter, imageRegistry } = context;
  const { plan } = planDocument;
  const screen = projectBounds(computeFrameBounds(frame), frame);
  const annotations = isIllustration ? [] : listAnnotations(plan, frame, screen, formatter);
  const drawing = drawPlan(planDocument, {
    ...createDrawingOptions(frame, context.document.project.targetHeightM),
    ...drawingOptions,
    reservedBoxes: annotations.map(({ box }) => box),
  });

  const id = context.createFigureId();
  const image =
    plan.imageUri && imageRegistry.renderImage(plan.imageUri, plan.widthPx, plan.heightPx);
  const fade = `<rect width="${plan.widthPx}" height="${plan.heightPx}" fill="#fff" fill-opacity="${1 - plan.backgroundOpacity}"/>`;
  const viewBox = [screen.minX, screen.minY, screen.maxX - screen.minX, screen.maxY - screen.minY];
  const html = [
    `<div class="figure${isIllustration && !image ? ' panel' : ''}" style="width:${frame.widthPt}pt">`,
    `<svg style="width:${frame.widthPt}pt;height:${frame.heightPt}pt" viewBox="${viewBox.join(' ')}">`,
    `<g transform="rotate(${frame.isTurned ? -90 : 0})">`,
    isIllustration ? '' : renderShapes(drawGrid(plan, frame, formatter), id),
    `<g transform="scale(${frame.scale})">`,
    image ? image + fade : '',
    renderShapes(drawing.planShapes, id),
    '</g></g>',
    renderShapes(
      [...annotations.flatMap(({ shapes }) => shapes), ...drawing.screenShapes, ...overlayShapes],
      id,
    ),
    '</svg></div>',
  ].join('');
  return { html, heightPt: frame.heightPt };
}
