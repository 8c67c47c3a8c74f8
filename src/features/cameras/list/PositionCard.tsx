import { useMemo } from 'react';
import { z } from 'zod';
import { normalizeBearing } from '../../../core/geometry/angle';
import type { Point } from '../../../core/geometry/point';
import type { Camera } from '../../../core/model/camera';
import type { Plan } from '../../../core/model/plan';
import { Card } from '../../../core/ui/Card';
import { FieldRow } from '../../../core/ui/FieldRow';
import { NumberField } from '../../../core/ui/NumberField';
import { SliderField } from '../../../core/ui/SliderField';

const bearingSchema = z.number().min(0).max(360);

interface PositionCardProps {
  camera: Camera;
  /** On an uncalibrated plan the position is typed in pixels. */
  plan: Pick<Plan, 'widthPx' | 'heightPx' | 'pxPerMetre'>;
  onRotate: (bearingDeg: number) => void;
  onMove: (position: Point) => void;
}

/** What the canvas does by dragging, as fields that a screen reader can reach. */
export function PositionCard({
  camera: { x, y, bearingDeg },
  plan: { widthPx, heightPx, pxPerMetre },
  onRotate,
  onMove,
}: PositionCardProps) {
  const pxPerUnit = pxPerMetre ?? 1;
  const unitProps = pxPerMetre ? { isLength: true } : { unit: 'px' };
  const xSchema = useMemo(
    () =>
      z
        .number()
        .min(0)
        .max(widthPx / pxPerUnit),
    [widthPx, pxPerUnit],
  );
  const ySchema = useMemo(
    () =>
      z
        .number()
        .min(0)
        .max(heightPx / pxPerUnit),
    [heightPx, pxPerUnit],
  );

  return (
    <Card title="Position">
      <SliderField
        label="Direction"
        hint="0° is up on the plan, 90° is right."
        unit="°"
        value={bearingDeg}
        schema={bearingSchema}
        min={0}
        max={355}
        step={5}
        onChange={(value) => onRotate(normalizeBearing(value))}
      />
      <FieldRow>
        <NumberField
          {...unitProps}
          label="From the left"
          schema={xSchema}
          value={x / pxPerUnit}
          onChange={(value) => onMove({ x: value * pxPerUnit, y })}
        />
        <NumberField
          {...unitProps}
          label="From the top"
          schema={ySchema}
          value={y / pxPerUnit}
          onChange={(value) => onMove({ x, y: value * pxPerUnit })}
        />
      </FieldRow>
    </Card>
  );
}
