import type { Camera } from '../../../core/model/camera';
import type { PageSize } from '../../../core/services/services';
import {
  BAND_THICKNESS_PX,
  computeSideView,
  type Span,
} from '../../cameras/sideView/sideViewGeometry';
import { CAMERA_GLYPH } from '../../drawing/glyphs';
import { CAMERA_RADIUS, CAPTION_FONT_SIZE } from '../../drawing/markerSizes';
import { LIGHT_PALETTE as palette } from '../../drawing/palette';
import { formatCircle, formatMove, formatPolyline, formatRings } from '../../drawing/pathData';
import { mergePaths, type Shape } from '../../drawing/shapes';
import { renderShapes } from '../../drawing/svgMarkup';
import { measureText } from '../../drawing/textLayout';
import type { Block } from '../html/blocks';
import type { ReportContext } from '../reportContext';
import { POINTS_PER_UNIT } from './figureFrame';

const TEXT_MARGIN = 8;

/** The camera's height, tilt and vertical view, with the distance bands on the ground. */
export function createSideViewFigure(
  context: ReportContext,
  camera: Camera,
  size: PageSize,
): Block {
  const { formatter } = context;
  const { targetHeightM } = context.document.project;
  const widthPx = size.widthPt / POINTS_PER_UNIT;
  const heightPx = size.heightPt / POINTS_PER_UNIT;
  const view = computeSideView(camera, { targetHeightM, widthPx, heightPx, extent: 'near' });
  const { cameraPoint, groundY, targetY } = view;

  const formatBand = ({ startX, endX }: Span) =>
    `M${startX} ${groundY}H${endX}v${BAND_THICKNESS_PX}H${startX}z`;
  const createLabel = (text: string, centreX: number, y: number): Shape => {
    const x = Math.min(centreX, widthPx - TEXT_MARGIN - measureText(text, CAPTION_FONT_SIZE) / 2);
    return {
      kind: 'text',
      key: text,
      text,
      x,
      y,
      fontSize: CAPTION_FONT_SIZE,
      fill: palette.mutedInk,
    };
  };
  const dashedLine = { strokeWidth: 1, dashLengths: [3, 4] };
  const tickY = groundY + BAND_THICKNESS_PX + 15;

  const shapes: Shape[] = [
    ...mergePaths('beam', [formatRings([view.beam])], { fill: palette.accent, fillOpacity: 0.14 }),
    ...mergePaths('axis', [formatPolyline([cameraPoint, view.axisEnd])], {
      stroke: palette.accent,
      ...dashedLine,
    }),
    ...mergePaths('target', [`M${cameraPoint.x} ${targetY}H${widthPx}`], {
      stroke: palette.mutedInk,
      ...dashedLine,
    }),
    ...mergePaths('ground', [formatBand({ startX: 0, endX: widthPx })], { fill: palette.border }),
    ...view.bands.flatMap((band) =>
      mergePaths(band.level, [formatBand(band)], { fill: palette.level[band.level] }),
    ),
    ...mergePaths('mount', [`${formatMove(cameraPoint)}V${groundY}`], {
      stroke: palette.ink,
      strokeWidth: 2,
    }),
    ...mergePaths('camera', [formatCircle(cameraPoint, CAMERA_RADIUS)], { fill: palette.ink }),
    ...mergePaths('glyph', [formatMove(cameraPoint) + CAMERA_GLYPH], {
      stroke: palette.paper,
      strokeWidth: 1.4,
    }),
    createLabel(
      formatter.formatLength(camera.mountHeightM),
      cameraPoint.x - 26,
      Math.min(cameraPoint.y + 32, groundY - 18),
    ),
    createLabel(`Coverage height ${formatter.formatLength(targetHeightM)}`, widthPx, targetY - 5),
    createLabel(`Side view, ground distances in ${formatter.lengthUnit}`, widthPx, 18),
    ...view.ticks.map(({ x, distanceM }) =>
      createLabel(formatter.formatLengthValue(distanceM), x, tickY),
    ),
  ];
  const html =
    `<div class="figure"><svg style="width:${size.widthPt}pt;height:${size.heightPt}pt" viewBox="0 0 ${widthPx} ${heightPx}">` +
    `${renderShapes(shapes, context.createFigureId())}</svg></div>`;
  return { html, heightPt: size.heightPt };
}
