import type { PlanDocument } from '../../core/model/planDocument';
import { formatCount } from '../../core/units/formatCount';
import type { Formatter } from '../../core/units/formatter';
import { formatShortCableTotal } from './cableText';
import type { CableTotal } from './cableTotals';

/** "5 cameras · 148.2 m cable", "5 cameras · Not calibrated" or "5 cameras". */
export function describePlan(
  { plan, cameras }: Pick<PlanDocument, 'plan' | 'cameras'>,
  total: CableTotal | undefined,
  formatter: Formatter,
  { isCompact = false } = {},
): string {
  const camerasText = formatCount(cameras.length, 'camera');
  if (plan.pxPerMetre === undefined)
    return `${camerasText} · ${isCompact ? 'No scale' : 'Not calibrated'}`;
  if (!total || total.routeCount === 0) return camerasText;
  return `${camerasText} · ${formatShortCableTotal(total, formatter)}${isCompact ? '' : ' cable'}`;
}
