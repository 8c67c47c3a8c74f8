import type { Point } from '../../../core/geometry/point';
import type { ColorName } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import { CaptionShapes, SketchOverlay } from '../canvas/SketchOverlay';
import { useEditorState } from '../store/useEditor';
import { createRectangleRing } from './outlineSketch';

/** SVG elements for a rectangle that is being drawn between two `corners`, with its size. */
export function RectangleOverlay({
  corners,
  color,
}: {
  corners: readonly Point[];
  color: ColorName;
}) {
  const { formatLength, formatLengthValue } = useFormatter();
  const pxPerMetre = useEditorState(({ document }) => document.plan.pxPerMetre);
  const ring = createRectangleRing(corners);
  const [start, end] = corners;
  if (!ring || !start || !end) return <SketchOverlay points={corners} color={color} />;
  return (
    <>
      <SketchOverlay points={[...ring, ring[0]!]} measuredPoints={[]} color={color} />
      {pxPerMetre !== undefined && (
        <CaptionShapes
          point={end}
          text={`${formatLengthValue(Math.abs(end.x - start.x) / pxPerMetre)} × ${formatLength(Math.abs(end.y - start.y) / pxPerMetre)}`}
        />
      )}
    </>
  );
}
