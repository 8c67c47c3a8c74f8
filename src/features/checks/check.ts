import { groupBy } from '../../core/collections/groupBy';

export type CheckTarget =
  | { readonly type: 'entity'; readonly planId: string; readonly entityId: string }
  | { readonly type: 'calibration'; readonly planId: string }
  | { readonly type: 'equipment' };

/** In display order. `pluralText` follows the count in the title of a group of several. */
const CHECK_KINDS = {
  poeBudgetExceeded: { severity: 'warning', pluralText: 'PoE budgets are exceeded' },
  planNotCalibrated: { severity: 'warning', pluralText: 'plans are not calibrated' },
  powerExceeded: { severity: 'warning', pluralText: 'head-ends are over their PoE budget' },
  portsExceeded: { severity: 'warning', pluralText: 'head-ends have too few ports' },
  runTooLong: { severity: 'warning', pluralText: 'cables are too long' },
  riserWithoutUpstream: { severity: 'warning', pluralText: 'risers lead nowhere' },
  areaBelowLevel: { severity: 'warning', pluralText: 'areas are below their level' },
  cameraWithoutCoverage: { severity: 'warning', pluralText: 'cameras cover nothing' },
  cameraWithoutCable: { severity: 'caution', pluralText: 'cameras have no cable' },
  cableWithoutHeadEnd: { severity: 'caution', pluralText: 'cables have no head-end' },
  switchWithoutUplink: { severity: 'caution', pluralText: 'switches have no uplink cable' },
  runNearLimit: { severity: 'caution', pluralText: 'cables are close to the length limit' },
} as const;

export type CheckKind = keyof typeof CHECK_KINDS;

export interface Check {
  readonly kind: CheckKind;
  /** The name of the thing to fix, such as "C01". */
  readonly subject: string;
  /** A sentence without a full stop. */
  readonly text: string;
  readonly target: CheckTarget;
}

export interface CheckGroup {
  readonly kind: CheckKind;
  readonly severity: 'warning' | 'caution';
  readonly title: string;
  readonly checks: readonly [Check, ...Check[]];
}

const MAX_SUMMARY_SUBJECT_COUNT = 8;

export function createEntityTarget({ id, planId }: { id: string; planId: string }): CheckTarget {
  return { type: 'entity', planId, entityId: id };
}

export function groupChecks(checks: readonly Check[]): CheckGroup[] {
  const checksByKind = groupBy(checks, ({ kind }) => kind);
  return (Object.keys(CHECK_KINDS) as CheckKind[]).flatMap((kind) => {
    const kindChecks = checksByKind.get(kind);
    if (!kindChecks) return [];
    const { severity, pluralText } = CHECK_KINDS[kind];
    const title =
      kindChecks.length === 1 ? kindChecks[0].text : `${kindChecks.length} ${pluralText}`;
    return [{ kind, severity, title, checks: kindChecks }];
  });
}

/** One sentence for a whole group: "12 cameras have no cable: C01, C02 and 10 more." */
export function summarizeGroup({ title, checks }: CheckGroup): string {
  if (checks.length === 1) return `${title}.`;
  const subjects = checks.slice(0, MAX_SUMMARY_SUBJECT_COUNT).map(({ subject }) => subject);
  const omittedCount = checks.length - subjects.length;
  return `${title}: ${subjects.join(', ')}${omittedCount > 0 ? ` and ${omittedCount} more` : ''}.`;
}
