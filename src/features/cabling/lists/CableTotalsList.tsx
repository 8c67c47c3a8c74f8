import { formatCameraTitle } from '../../../core/model/cameraTitle';
import type { PlanDocument } from '../../../core/model/planDocument';
import type { ProjectDocument } from '../../../core/model/projectDocument';
import { Banner } from '../../../core/ui/Banner';
import { CardSectionList, type CardSection } from '../../../core/ui/CardSectionList';
import { FieldRow } from '../../../core/ui/FieldRow';
import { PackageIcon } from '../../../core/ui/icons';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { Stack } from '../../../core/ui/Stack';
import { StatTile } from '../../../core/ui/StatTile';
import { formatCount } from '../../../core/units/formatCount';
import type { Formatter } from '../../../core/units/formatter';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { useFormatter } from '../../../core/units/useFormatter';
import { useSettings } from '../../settings/useSettings';
import { countBoxes, selectCableOrders } from '../cableOrder';
import { formatCableTotal, formatRunLength, formatShortCableTotal } from '../cableText';
import { CableTotalTile } from '../CableTotalTile';
import { selectCabling, type CableRun, type CableTotal, type Cabling } from '../cableTotals';
import { RunRow, type OpenEntity } from './RunRow';

interface CableTotalsListProps {
  document: Pick<ProjectDocument, 'plans'>;
  onOpenEntity: OpenEntity;
  onCalibrate: (planId: string) => void;
}

function formatBoxTotal(boxCount: number, { routeCount, unmeasuredCount }: CableTotal): string {
  if (unmeasuredCount === routeCount) return 'n/a';
  return unmeasuredCount > 0 ? `At least ${boxCount}` : String(boxCount);
}

function describeRuns(runs: readonly CableRun[]): string | undefined {
  const [run] = runs;
  if (!run) return undefined;
  if (runs.length > 1) return formatCount(runs.length, 'cable');
  return run.destinationLabel ? `${run.cableType} to ${run.destinationLabel}` : run.cableType;
}

/** One row per camera, then one per uplink and unassigned route. */
function createPlanSection(
  { plan, cameras }: PlanDocument,
  cabling: Cabling,
  formatter: Formatter,
  { onOpenEntity, onCalibrate }: CableTotalsListProps,
): CardSection {
  const total = cabling.totalsByPlanId.get(plan.id);
  const runsWithoutCamera = (cabling.runsByPlanId.get(plan.id) ?? []).filter(
    ({ route }) => route.cameraId === null,
  );

  const cameraRows = sortNaturally(cameras, ({ label }) => label).map((camera) => {
    const runs = cabling.runsByCameraId.get(camera.id) ?? [];
    const soleRoute = runs.length === 1 ? runs[0]?.route : undefined;
    return (
      <RunRow
        key={camera.id}
        title={formatCameraTitle(camera)}
        subtitle={describeRuns(runs)}
        value={formatShortCableTotal(cabling.totalsByCameraId.get(camera.id), formatter)}
        runs={runs}
        onPress={() => onOpenEntity(soleRoute ?? camera)}
      />
    );
  });
  const otherRows = runsWithoutCamera.map((run) => (
    <RunRow
      key={run.route.id}
      title={run.name}
      subtitle={describeRuns([run])}
      value={formatRunLength(run, formatter)}
      runs={[run]}
      onPress={() => onOpenEntity(run.route)}
    />
  ));

  return {
    key: plan.id,
    header: (
      <Stack>
        <SectionHeader title={plan.name} description={formatCableTotal(total, formatter)} />
        {!!total?.unmeasuredCount && (
          <Banner
            message="This plan has no scale yet"
            actionLabel="Calibrate"
            onPress={() => onCalibrate(plan.id)}
          />
        )}
      </Stack>
    ),
    rows: [...cameraRows, ...otherRows],
  };
}

export function CableTotalsList(props: CableTotalsListProps) {
  const { document } = props;
  const settings = useSettings();
  const formatter = useFormatter();
  const cabling = selectCabling(document, settings);
  const orders = selectCableOrders(document, settings);
  const { total } = cabling;
  const specialRunCount = orders.reduce((count, order) => count + order.specialRuns.length, 0);

  const tiles = (
    <FieldRow>
      <CableTotalTile
        label="Project total"
        total={total}
        caption={formatCount(total.routeCount, 'cable')}
      />
      <StatTile
        icon={PackageIcon}
        label="Boxes to order"
        value={formatBoxTotal(countBoxes(orders), total)}
        caption={
          specialRunCount > 0
            ? `and ${formatCount(specialRunCount, 'special length')}`
            : `${formatter.formatCompactLength(settings.boxLengthM)} each`
        }
      />
    </FieldRow>
  );
  const planSections = document.plans.map((planDocument) =>
    createPlanSection(planDocument, cabling, formatter, props),
  );
  return <CardSectionList sections={[{ key: 'totals', header: tiles }, ...planSections]} />;
}
