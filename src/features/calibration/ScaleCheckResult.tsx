import { Banner } from '../../core/ui/Banner';
import { useFormatter } from '../../core/units/useFormatter';
import { computePxPerMetre, type KnownLength } from './knownLength';

/** Placing two handles by finger is about this accurate. */
const MATCH_TOLERANCE_FRACTION = 0.02;

interface ScaleCheckResultProps {
  readonly length: KnownLength;
  readonly drawingPxPerMetre: number;
}

export function ScaleCheckResult({ length, drawingPxPerMetre }: ScaleCheckResultProps) {
  const { formatLength, formatCompactNumber } = useFormatter();
  const ratio = computePxPerMetre(length) / drawingPxPerMetre;
  const deviation = Math.abs(ratio - 1);
  const measured = `At the drawing’s scale this line is ${formatLength(length.lengthM * ratio)}`;

  return deviation <= MATCH_TOLERANCE_FRACTION ? (
    <Banner tone="success" message={`${measured}, so the scale is right.`} />
  ) : (
    <Banner
      message={`${measured}, ${formatCompactNumber(deviation * 100, 0)}% off. The PDF may have been resized, so use your length.`}
    />
  );
}
