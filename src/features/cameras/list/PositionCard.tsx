import { z } from 'zod';
import { normalizeBearing } from '../../../core/geometry/angle';
import type { Point } from '../../../core/geometry/point';
import type { Camera } from '../../../core/model/camera';
import { Card } from '../../../core/ui/Card';
import { FieldRow } from '../../../core/ui/FieldRow';
import { NumberField } from '../../../core/ui/NumberField';
import { SliderField } from '../../../core/ui/SliderField';

const bearingSchema = z.number().min(0).max(360);
const MAX_COORDINATE = 10_000;
const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);

interface PositionCardProps {
  camera: Camera;
  /** Absent on an uncalibrated plan, where the position is typed in pixels. */
  pxPerMetre?: number;
  onRotate: (bearingDeg: number) => void;
  onMove: (position: Point) => void;
}

/** What the canvas does by dragging, as fields that a screen reader can reach. */
export function PositionCard({
  camera: { x, y, bearingDeg },
  pxPerMetre,
  onRotate,
  onMove,
}: PositionCardProps) {
  const pxPerUnit = pxPerMetre ?? 1;
  const unitProps = {
    schema: coordinateSchema,
    ...(pxPerMetre ? { isLength: true } : { unit: 'px' }),
  };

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
          value={x / pxPerUnit}
          onChange={(value) => onMove({ x: value * pxPerUnit, y })}
        />
        <NumberField
          {...unitProps}
          label="From the top"
          value={y / pxPerUnit}
          onChange={(value) => onMove({ x, y: value * pxPerUnit })}
        />
      </FieldRow>
    </Card>
  );
}
