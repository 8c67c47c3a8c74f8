import { formatCount } from '../../core/units/formatCount';
import type { Formatter } from '../../core/units/formatter';
import { canConnectUpstream, type Network } from '../cabling/network';
import { describeExcess, describePoeExcess } from '../equipment/equipmentText';
import type { HeadEndLoad } from '../equipment/headEndLoads';
import type { PoeLoad } from '../equipment/power';
import { createEntityTarget, type Check, type CheckKind } from './check';

export function checkPoeBudget(poeLoad: PoeLoad, formatter: Formatter): Check[] {
  const text = describePoeExcess(poeLoad, formatter);
  if (text === undefined) return [];
  return [{ kind: 'poeBudgetExceeded', subject: 'PoE load', text, target: { type: 'equipment' } }];
}

/** A switch that a recorder is plugged into is the top of the network, and needs no uplink. */
function hasRecorderBehind(switchId: string, network: Network): boolean {
  return [...network.headEndsById.values()].some(
    ({ id, kind }) => kind === 'recorder' && !canConnectUpstream(network, switchId, id),
  );
}

export function checkHeadEnd(load: HeadEndLoad, network: Network, formatter: Formatter): Check[] {
  const { headEnd, upstream, usedPortCount, excessPortCount, excessW } = load;
  const { id, kind, label, portCount, poeBudgetW } = headEnd;
  const checks: Check[] = [];
  const addCheck = (checkKind: CheckKind, text: string) =>
    checks.push({ kind: checkKind, subject: label, text, target: createEntityTarget(headEnd) });

  if (excessPortCount > 0) {
    addCheck(
      'portsExceeded',
      `${label} needs ${formatCount(usedPortCount, 'port')} and has ${portCount}`,
    );
  }
  if (poeBudgetW !== undefined && excessW > 0) {
    addCheck('powerExceeded', `${label} is ${describeExcess(excessW, poeBudgetW, formatter)}`);
  }
  if (kind === 'riser' && usedPortCount > 0 && !upstream) {
    addCheck('riserWithoutUpstream', `Riser ${label} leads nowhere`);
  }
  if (
    kind === 'switch' &&
    usedPortCount > 0 &&
    !network.uplinksById.has(id) &&
    !hasRecorderBehind(id, network)
  ) {
    addCheck('switchWithoutUplink', `${label} has no uplink cable`);
  }
  return checks;
}
