import type { ReactNode } from 'react';
import { Canvas } from './Canvas';
import { CanvasLayer } from './CanvasLayer';
import { HandleAdjusters } from './HandleAdjusters';
import { HandleMarker } from './HandleMarker';
import { Magnifier } from './Magnifier';
import { PlanBackground, type BackgroundPlan } from './PlanBackground';
import { useHandleDrag } from './useHandleDrag';
import type { PointPair } from './usePointPair';

const HANDLE_NAMES = ['First handle', 'Second handle'];

interface PointPairCanvasProps {
  readonly plan: BackgroundPlan;
  readonly pair: PointPair;
  readonly accessibilityLabel: string;
  readonly badges?: readonly [string, string];
  /** SVG elements in screen dp, drawn under the handles. */
  readonly children?: ReactNode;
}

/** A plan with two handles, and a magnifier while one is dragged. */
export function PointPairCanvas({
  plan,
  pair,
  accessibilityLabel,
  badges,
  children,
}: PointPairCanvasProps) {
  const contentSize = { width: plan.widthPx, height: plan.heightPx };
  const handles = [pair.start, pair.end];
  const { draggedHandle, handlePointerEvent } = useHandleDrag({
    handles,
    contentSize,
    onMove: pair.movePoint,
    onTap: pair.placePoint,
  });

  return (
    <>
      <Canvas
        contentSize={contentSize}
        accessibilityLabel={accessibilityLabel}
        onPointerEvent={handlePointerEvent}
      >
        <PlanBackground plan={plan} />
        <CanvasLayer>
          {children}
          <HandleMarker point={pair.start} badge={badges?.[0]} />
          <HandleMarker point={pair.end} badge={badges?.[1]} />
        </CanvasLayer>
        {draggedHandle && (
          <Magnifier point={draggedHandle}>
            <PlanBackground plan={plan} />
          </Magnifier>
        )}
      </Canvas>
      <HandleAdjusters
        handles={handles}
        names={badges?.map((badge) => `Handle ${badge}`) ?? HANDLE_NAMES}
        contentSize={contentSize}
        onMove={pair.movePoint}
      />
    </>
  );
}
