import type { Camera } from '../../../core/model/camera';
import type { PageSize } from '../../../core/services/services';
import { joinParts } from '../../../core/units/joinParts';
import {
  BAND_THICKNESS_PX,
  computeSideView,
  type SideView,
  type Span,
} from '../../cameras/sideView/sideViewGeometry';
import { describeTargetPlane } from '../../cameras/sideView/targetPlane';
import { CAMERA_GLYPH } from '../../drawing/glyphs';
import { CAMERA_RADIUS, CAPTION_FONT_SIZE } from '../../drawing/markerSizes';
import { LIGHT_PALETTE as palette } from '../../drawing/palette';
import { formatCircle, formatMove, formatPolyline, formatRings } from '../../drawing/pathData';
import { mergePaths, type Shape } from '../../drawing/shapes';
import { renderShapes } from '../../drawing/svgMarkup';
import { measureText } from '../../drawing/textLayout';
import type { Block } from '../html/blocks';
import type { ReportContext } from '../reportContext';
import { formatMountHeight } from '../sections/reportText';
import { MIN_POINTS_PER_UNIT } from './figureFrame';

const TEXT_MARGIN = 8;
const BEAM_OPACITY = 0.3;
/** Above this ratio of the vertical scale to the horizontal one, the tilt looks steeper than it is. */
const MAX_UNLABELLED_STRETCH = 1.2;

/** The vertical field of view, tinted by the level that it reaches at each distance. */
function drawBeam({ beam, bands, groundY }: SideView): Shape[] {
  const beamPathData = formatRings([beam]);
  const tints = bands.flatMap(({ level, startX, endX }, index) => {
    const nearerEndX = bands[index + 1]?.endX ?? startX;
    return mergePaths(`beam-${level}`, [`M${nearerEndX} 0H${endX}V${groundY}H${nearerEndX}z`], {
      fill: palette.level[level],
      fillOpacity: BEAM_OPACITY,
      clipPathData: beamPathData,
    });
  });
  return [
    ...mergePaths('beam', [beamPathData], { fill: palette.accent, fillOpacity: 0.06 }),
    ...tints,
    ...mergePaths('beam-edges', [formatPolyline([beam.at(-1)!, beam[0]!, beam[1]!])], {
      stroke: palette.accent,
      strokeOpacity: 0.7,
      strokeWidth: 1,
    }),
  ];
}

/** The camera's height, tilt and vertical view, with the distance bands on the ground. */
export function createSideViewFigure(
  context: ReportContext,
  camera: Camera,
  size: PageSize,
): Block {
  const { formatter } = context;
  const { targetHeightM } = context.document.project;
  const widthPx = size.widthPt / MIN_POINTS_PER_UNIT;
  const heightPx = size.heightPt / MIN_POINTS_PER_UNIT;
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

  const isStretched = view.verticalPxPerM / view.horizontalPxPerM > MAX_UNLABELLED_STRETCH;
  const planeText = joinParts(
    describeTargetPlane(targetHeightM, formatter),
    'ground distances',
    isStretched && 'heights exaggerated',
  );

  const shapes: Shape[] = [
    ...drawBeam(view),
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
      formatMountHeight(camera, formatter),
      cameraPoint.x,
      cameraPoint.y - CAMERA_RADIUS - 5,
    ),
    createLabel(planeText, widthPx, targetY - 5),
    ...view.ticks.map(({ x, distanceM }, index) =>
      createLabel(
        index === view.ticks.length - 1
          ? formatter.formatLength(distanceM)
          : formatter.formatLengthValue(distanceM),
        x,
        tickY,
      ),
    ),
  ];
  const html =
    `<div class="figure"><svg style="width:${size.widthPt}pt;height:${size.heightPt}pt" viewBox="0 0 ${widthPx} ${heightPx}">` +
    `${renderShapes(shapes, context.createFigureId())}</svg></div>`;
  return { html, heightPt: size.heightPt };
}
