import { chooseScaleBarLength } from '../../../core/canvas/scaleBarLength';
import type { Bounds } from '../../../core/geometry/bounds';
import type { Plan } from '../../../core/model/plan';
import type { Formatter } from '../../../core/units/formatter';
import { CAPTION_FONT_SIZE, measureLabel } from '../../drawing/markerSizes';
import { LIGHT_PALETTE } from '../../drawing/palette';
import { formatRoundedBox } from '../../drawing/pathData';
import { mergePaths, type Shape } from '../../drawing/shapes';
import type { FigureFrame } from './figureFrame';

/** In screen units. */
const MAX_SCALE_BAR_WIDTH = 110;
const BOX_MARGIN = 4;
const BOX_HEIGHT = 21;
const BOX_PADDING = 6;
const TURNED_TEXT = 'Turned 90° anticlockwise';

/** A remark in a bottom corner of a figure. Captions keep clear of its box. */
export interface Annotation {
  readonly box: Bounds;
  readonly shapes: readonly Shape[];
}

function createAnnotation(text: string, minX: number, width: number, screen: Bounds): Annotation {
  const maxY = screen.maxY - BOX_MARGIN;
  const box = { minX, minY: maxY - BOX_HEIGHT, maxX: minX + width, maxY };
  const shapes: Shape[] = [
    ...mergePaths(`${text}-box`, [formatRoundedBox(box, 7)], { fill: LIGHT_PALETTE.paper }),
    {
      kind: 'text',
      key: text,
      text,
      x: minX + width / 2,
      y: maxY - 9,
      fontSize: CAPTION_FONT_SIZE,
      fill: LIGHT_PALETTE.ink,
    },
  ];
  return { box, shapes };
}

function createScaleBar(unitsPerMetre: number, screen: Bounds, formatter: Formatter): Annotation {
  const { lengthM, value, unit } = chooseScaleBarLength(
    MAX_SCALE_BAR_WIDTH / unitsPerMetre,
    formatter.units,
  );
  const barWidth = lengthM * unitsPerMetre;
  const text = `${formatter.formatCompactNumber(value, 3)} ${unit}`;
  const { box, shapes } = createAnnotation(
    text,
    screen.minX + BOX_MARGIN,
    barWidth + 2 * BOX_PADDING,
    screen,
  );
  const bar = mergePaths(
    'scale-bar',
    [`M${box.minX + BOX_PADDING} ${box.maxY - 11}v6h${barWidth}v-6`],
    {
      stroke: LIGHT_PALETTE.ink,
      strokeWidth: 1.25,
    },
  );
  return { box, shapes: [...shapes, ...bar] };
}

/** The scale bar of a calibrated plan, and a remark when the plan is turned. */
export function listAnnotations(
  plan: Plan,
  frame: FigureFrame,
  screen: Bounds,
  formatter: Formatter,
): Annotation[] {
  const annotations: Annotation[] = [];
  if (plan.pxPerMetre !== undefined)
    annotations.push(createScaleBar(plan.pxPerMetre * frame.scale, screen, formatter));
  if (frame.isTurned) {
    const { width } = measureLabel(TURNED_TEXT);
    annotations.push(
      createAnnotation(TURNED_TEXT, screen.maxX - BOX_MARGIN - width, width, screen),
    );
  }
  return annotations;
}
