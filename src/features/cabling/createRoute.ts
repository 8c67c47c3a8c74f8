import type { CableAllowances, CableRoute } from '../../core/model/cableRoute';
import { createId } from '../../core/model/createId';
import type { Project } from '../../core/model/project';
import type { Settings } from '../../core/model/settings';
import { METRES_PER_FOOT } from '../../core/units/length';
import { DEFAULT_CABLE_TYPE_NAME } from './cableTypes';

/** Round figures in each unit system. */
const DEFAULT_LENGTHS = {
  metric: { verticalDropM: 3, loopLengthM: 1 },
  imperial: { verticalDropM: 10 * METRES_PER_FOOT, loopLengthM: 3 * METRES_PER_FOOT },
};
const DEFAULT_SERVICE_LOOP_COUNT = 1;

export function getRouteDefaults(
  { cableDefaults }: Pick<Project, 'cableDefaults'>,
  { defaultSlackPct, units }: Pick<Settings, 'defaultSlackPct' | 'units'>,
): CableAllowances {
  return {
    verticalDropM: cableDefaults?.verticalDropM ?? DEFAULT_LENGTHS[units].verticalDropM,
    serviceLoops: cableDefaults?.serviceLoops ?? DEFAULT_SERVICE_LOOP_COUNT,
    loopLengthM: cableDefaults?.loopLengthM ?? DEFAULT_LENGTHS[units].loopLengthM,
    slackPct: cableDefaults?.slackPct ?? defaultSlackPct,
    cableType: cableDefaults?.cableType ?? DEFAULT_CABLE_TYPE_NAME,
  };
}

type RoutePath = Pick<CableRoute, 'planId' | 'points'> &
  Partial<Pick<CableRoute, 'cameraId' | 'headEndId' | 'sourceHeadEndId'>>;

export function createRoute(path: RoutePath, allowances: CableAllowances): CableRoute {
  return {
    ...allowances,
    ...path,
    id: createId(),
    cameraId: path.cameraId ?? null,
    headEndId: path.headEndId ?? null,
  };
}
