import { weakMapMemoize } from 'reselect';
import type { ProjectDocument } from '../../core/model/projectDocument';
import type { Settings } from '../../core/model/settings';
import type { TaskOptions } from '../../core/services/timeSlicing';
import type { Formatter } from '../../core/units/formatter';
import { selectCabling, type CablingSettings } from '../cabling/cableTotals';
import { selectNetwork } from '../cabling/network';
import { selectHeadEndLoads } from '../equipment/headEndLoads';
import { selectPoeLoad } from '../equipment/power';
import {
  checkCalibration,
  checkCameraCables,
  checkRunDestination,
  checkRunLength,
} from './cableChecks';
import { groupChecks, type Check, type CheckGroup } from './check';
import { computeCoverageChecks } from './coverageChecks';
import { checkHeadEnd, checkPoeBudget } from './equipmentChecks';

type CheckSettings = CablingSettings & Pick<Settings, 'poeBudgetW'>;

/** Every check that needs no coverage calculation, and so is cheap enough for rendering. */
export const selectInstallationChecks = weakMapMemoize(
  (
    document: Pick<ProjectDocument, 'plans'>,
    settings: CheckSettings,
    formatter: Formatter,
  ): readonly Check[] => {
    const cabling = selectCabling(document, settings);
    const network = selectNetwork(document);
    const loads = [...selectHeadEndLoads(document, settings).values()];
    return [
      ...checkPoeBudget(selectPoeLoad(document, settings), formatter),
      ...document.plans.flatMap(checkCalibration),
      ...document.plans.flatMap((planDocument) => checkCameraCables(planDocument, cabling)),
      ...cabling.runs.flatMap((run) => checkRunLength(run, formatter)),
      // Head-ends are optional, so a project that uses none is not reminded of them.
      ...(loads.length > 0 ? cabling.runs.flatMap(checkRunDestination) : []),
      ...loads.flatMap((load) => checkHeadEnd(load, network, formatter)),
    ];
  },
);

export async function computeCheckGroups(
  document: Pick<ProjectDocument, 'project' | 'plans'>,
  settings: CheckSettings,
  formatter: Formatter,
  options?: TaskOptions,
): Promise<CheckGroup[]> {
  const coverageChecks = await computeCoverageChecks(document, options);
  return groupChecks([
    ...selectInstallationChecks(document, settings, formatter),
    ...coverageChecks,
  ]);
}
