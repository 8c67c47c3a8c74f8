import { computePolylineLength } from '../../core/geometry/polyline';
import type { CableRoute } from '../../core/model/cableRoute';
import type { CableType, UnitSystem } from '../../core/model/settings';
import { roundLengthUp } from './exactLength';

export const CAUTION_LENGTH_M = 90;
export const MAX_TWISTED_PAIR_LENGTH_M = 100;

export interface RouteLength {
  readonly horizontalM: number;
  readonly dropM: number;
  readonly loopsM: number;
  readonly riserM: number;
  readonly slackM: number;
  /** The sum of the other fields, rounded up to 0.1 m or 0.1 ft. */
  readonly totalM: number;
}

export type LengthStatus = 'ok' | 'caution' | 'warning';

type MeasurableRoute = Pick<
  CableRoute,
  'points' | 'measuredLengthM' | 'verticalDropM' | 'serviceLoops' | 'loopLengthM' | 'slackPct'
>;

interface RouteContext {
  readonly pxPerMetre: number | undefined;
  /** The extra length of the risers that the route passes through. */
  readonly riserM?: number;
  readonly units?: UnitSystem;
}

export function computeDrawnLengthM(
  route: Pick<CableRoute, 'points'>,
  pxPerMetre: number | undefined,
): number | undefined {
  return pxPerMetre ? computePolylineLength(route.points) / pxPerMetre : undefined;
}

/** Returns undefined when the route has neither a `measuredLengthM` nor a calibrated plan. */
export function computeRouteLength(
  route: MeasurableRoute,
  { pxPerMetre, riserM = 0, units = 'metric' }: RouteContext,
): RouteLength | undefined {
  const horizontalM = route.measuredLengthM ?? computeDrawnLengthM(route, pxPerMetre);
  if (horizontalM === undefined) return undefined;

  const dropM = route.verticalDropM;
  const loopsM = route.serviceLoops * route.loopLengthM;
  const netM = horizontalM + dropM + loopsM + riserM;
  const slackM = (netM * route.slackPct) / 100;
  const totalM = roundLengthUp(netM + slackM, units);
  return { horizontalM, dropM, loopsM, riserM, slackM, totalM };
}

export function getLengthStatus(
  length: RouteLength | undefined,
  medium: CableType['medium'],
): LengthStatus {
  if (!length || medium !== 'twistedPair') return 'ok';
  if (length.totalM > MAX_TWISTED_PAIR_LENGTH_M) return 'warning';
  return length.totalM > CAUTION_LENGTH_M ? 'caution' : 'ok';
}
