import { formatCount } from '../../core/units/formatCount';
import type { Formatter } from '../../core/units/formatter';
import { HEAD_END_KIND_NAMES } from '../cabling/headEnds';
import type { HeadEndLoad } from './headEndLoads';
import type { PoeLoad } from './power';

const MIN_DISPLAYED_POWER_W = 0.1;

export function formatPorts({ headEnd, usedPortCount }: HeadEndLoad): string {
  if (headEnd.kind === 'riser') return formatCount(usedPortCount, 'cable');
  if (headEnd.portCount === undefined) return formatCount(usedPortCount, 'port');
  return `${usedPortCount} of ${formatCount(headEnd.portCount, 'port')}`;
}

/** "65 W", or "65 of 60 W" with a budget. */
function formatPowerUse(powerW: number, budgetW: number | undefined, formatter: Formatter): string {
  if (budgetW === undefined) return formatter.formatPower(powerW);
  return `${formatter.formatCompactNumber(powerW, 2)} of ${formatter.formatPower(budgetW)}`;
}

export function formatHeadEndPower({ headEnd, powerW }: HeadEndLoad, formatter: Formatter): string {
  if (headEnd.kind === 'riser') return 'n/a';
  return formatPowerUse(Number(powerW.toFixed(1)), headEnd.poeBudgetW, formatter);
}

/** "5 W over the 60 W budget". Any excess reads as at least 0.1 W. */
export function describeExcess(excessW: number, budgetW: number, formatter: Formatter): string {
  const displayedW = Math.max(Number(excessW.toFixed(1)), MIN_DISPLAYED_POWER_W);
  return `${formatter.formatPower(displayedW)} over the ${formatter.formatPower(budgetW)} budget`;
}

/** Undefined while the project is within its budget. */
export function describePoeExcess(
  { budgetW, excessW }: PoeLoad,
  formatter: Formatter,
): string | undefined {
  if (budgetW === undefined || excessW === 0) return undefined;
  return `PoE load is ${describeExcess(excessW, budgetW, formatter)}`;
}

export function formatBandwidth(bandwidthMbps: number, formatter: Formatter): string {
  return `${formatter.formatCompactNumber(bandwidthMbps, 1)} Mbit/s`;
}

export function describeHeadEndLoad(load: HeadEndLoad, formatter: Formatter): string {
  const { headEnd, bandwidthMbps } = load;
  const figures =
    headEnd.kind === 'riser'
      ? [`adds ${formatter.formatLength(headEnd.extraLengthM ?? 0)}`]
      : [formatHeadEndPower(load, formatter), formatBandwidth(bandwidthMbps, formatter)];
  return [formatPorts(load), ...figures].join(' · ');
}

/** "Switch · uplink to NVR1". */
export function describeHeadEndRole({ headEnd: { kind }, upstream }: HeadEndLoad): string {
  const kindName = HEAD_END_KIND_NAMES[kind];
  if (upstream)
    return `${kindName} · ${kind === 'riser' ? 'leads' : 'uplink'} to ${upstream.label}`;
  return kind === 'recorder' ? kindName : `${kindName} · not connected`;
}
