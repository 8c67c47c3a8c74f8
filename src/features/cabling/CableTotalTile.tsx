import { CableIcon } from '../../core/ui/icons';
import { StatTile } from '../../core/ui/StatTile';
import { joinParts } from '../../core/units/joinParts';
import { useFormatter } from '../../core/units/useFormatter';
import { formatShortCableTotal, formatUnmeasuredCount } from './cableText';
import type { CableTotal } from './cableTotals';

interface CableTotalTileProps {
  label: string;
  total: CableTotal;
  /** Followed by the count of unmeasured cables when there are any. */
  caption?: string;
  onPress?: () => void;
}

export function CableTotalTile({ label, total, caption, onPress }: CableTotalTileProps) {
  const formatter = useFormatter();
  const hasLength = total.routeCount > total.unmeasuredCount;
  const isComplete = total.unmeasuredCount === 0;
  return (
    <StatTile
      icon={CableIcon}
      label={hasLength && !isComplete ? `${label}, at least` : label}
      value={
        hasLength
          ? formatter.formatLengthValue(total.lengthM)
          : formatShortCableTotal(total, formatter)
      }
      unit={hasLength ? formatter.lengthUnit : undefined}
      caption={joinParts(caption, !isComplete && formatUnmeasuredCount(total))}
      onPress={onPress}
    />
  );
}
