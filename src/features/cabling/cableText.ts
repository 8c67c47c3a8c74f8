import { formatCount } from '../../core/units/formatCount';
import type { Formatter } from '../../core/units/formatter';
import { convertToDisplayLength } from '../../core/units/length';
import type { CableOrder } from './cableOrder';
import type { CableRun, CableTotal } from './cableTotals';
import { CAUTION_LENGTH_M, MAX_TWISTED_PAIR_LENGTH_M } from './routeLength';

const NOT_MEASURED_TEXT = 'n/a';

export function formatRunLength(
  { length }: Pick<CableRun, 'length'>,
  formatter: Formatter,
): string {
  return length ? formatter.formatLength(length.totalM) : NOT_MEASURED_TEXT;
}

/** "11.0 m", "At least 11.0 m", "n/a" or "No cable". */
export function formatShortCableTotal(total: CableTotal | undefined, formatter: Formatter): string {
  if (!total || total.routeCount === 0) return 'No cable';
  if (total.unmeasuredCount === total.routeCount) return NOT_MEASURED_TEXT;
  const lengthText = formatter.formatLength(total.lengthM);
  return total.unmeasuredCount === 0 ? lengthText : `At least ${lengthText}`;
}

export function formatUnmeasuredCount({ unmeasuredCount }: CableTotal): string {
  return `${formatCount(unmeasuredCount, 'cable')} not measured`;
}

/** As `formatShortCableTotal`, but a mixed total also counts the unmeasured routes. */
export function formatCableTotal(total: CableTotal | undefined, formatter: Formatter): string {
  const text = formatShortCableTotal(total, formatter);
  const isMixed = total && total.unmeasuredCount > 0 && total.unmeasuredCount < total.routeCount;
  return isMixed ? `${text}, ${formatUnmeasuredCount(total)}` : text;
}

/** "C01 to NVR1", or only the name when the route has no head-end. */
export function formatRunTitle({ name, destinationLabel }: CableRun): string {
  return destinationLabel === undefined ? name : `${name} to ${destinationLabel}`;
}

export function formatBoxCount(boxCount: number): string {
  return formatCount(boxCount, 'box', 'boxes');
}

/** Undefined when packing whole runs needs no more boxes than their total length does. */
export function formatMinBoxCount({ boxes, minBoxCount }: CableOrder): string | undefined {
  if (minBoxCount === boxes.length) return undefined;
  return `minimum ${formatBoxCount(minBoxCount)} by length`;
}

/** The length that `status` has exceeded, such as "100 m" or "328 ft". */
export function formatLengthLimit(status: 'caution' | 'warning', formatter: Formatter): string {
  const limitM = status === 'warning' ? MAX_TWISTED_PAIR_LENGTH_M : CAUTION_LENGTH_M;
  return `${Math.floor(convertToDisplayLength(limitM, formatter.units))} ${formatter.lengthUnit}`;
}

export function describeLengthStatus(run: CableRun, formatter: Formatter): string | undefined {
  if (run.lengthStatus === 'ok') return undefined;
  const limitText = formatLengthLimit(run.lengthStatus, formatter);
  return run.lengthStatus === 'warning'
    ? `Over the ${limitText} limit for ${run.cableType}. Add a switch or use fibre.`
    : `Over ${limitText}, which leaves little room for patch leads.`;
}
