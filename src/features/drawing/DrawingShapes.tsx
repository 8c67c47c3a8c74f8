import { memo, useId } from 'react';
import { ClipPath, Defs, G, Path, Text } from 'react-native-svg';
import type { Viewport } from '../../core/canvas/viewport';
import { fontFamilies } from '../../core/ui/tokens';
import type { Drawing, PathShape, Shape } from './shapes';

function ShapePath({ shape }: { shape: PathShape }) {
  return (
    <Path
      d={shape.pathData}
      fill={shape.fill ?? 'none'}
      fillOpacity={shape.fillOpacity}
      fillRule={shape.fillRule}
      stroke={shape.stroke}
      strokeOpacity={shape.strokeOpacity}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.dashLengths}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function ClippedPath({ shape }: { shape: PathShape }) {
  const clipId = `clip${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={shape.clipPathData} clipRule="evenodd" fillRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        <ShapePath shape={shape} />
      </G>
    </>
  );
}

function hasSameFields({ shape: first }: { shape: Shape }, { shape: second }: { shape: Shape }) {
  const secondValues = Object.values(second).flat();
  const firstValues = Object.values(first).flat();
  return (
    firstValues.length === secondValues.length &&
    firstValues.every((value, index) => value === secondValues[index])
  );
}

/** `drawPlan` creates new shapes on every call; comparing by value skips the unchanged ones. */
const ShapeElement = memo(function ShapeElement({ shape }: { shape: Shape }) {
  if (shape.kind === 'path') {
    return shape.clipPathData ? <ClippedPath shape={shape} /> : <ShapePath shape={shape} />;
  }
  return (
    <Text
      x={shape.x}
      y={shape.y}
      fill={shape.fill}
      fontSize={shape.fontSize}
      fontFamily={fontFamilies.semibold}
      textAnchor="middle"
    >
      {shape.text}
    </Text>
  );
}, hasSameFields);

interface DrawingShapesProps {
  readonly drawing: Pick<Drawing, 'planShapes' | 'screenShapes'>;
  /** Its scale must be the one that `drawing` was made for. */
  readonly viewport: Viewport;
}

/** Renders a drawing inside an `<Svg>` whose coordinates are screen dp. */
export const DrawingShapes = memo(function DrawingShapes({
  drawing,
  viewport,
}: DrawingShapesProps) {
  return (
    <G transform={`translate(${viewport.offsetX} ${viewport.offsetY})`}>
      <G transform={`scale(${viewport.scale})`}>
        {drawing.planShapes.map((shape) => (
          <ShapeElement key={shape.key} shape={shape} />
        ))}
      </G>
      {drawing.screenShapes.map((shape) => (
        <ShapeElement key={shape.key} shape={shape} />
      ))}
    </G>
  );
});
