import type { ReactNode } from 'react';
import type { CableRoute } from '../../core/model/cableRoute';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { Banner } from '../../core/ui/Banner';
import { PanelHeader } from '../../core/ui/PanelHeader';
import { Stack } from '../../core/ui/Stack';
import type { Formatter } from '../../core/units/formatter';
import { useFormatter } from '../../core/units/useFormatter';
import { useSettings } from '../settings/useSettings';
import { describeLengthStatus, formatRunTitle } from './cableText';
import { selectCabling, type CableRun } from './cableTotals';
import { FigureRow, type Figure } from './FigureRow';
import type { RouteLength } from './routeLength';

interface RouteSummaryProps {
  document: Pick<ProjectDocument, 'plans'>;
  route: CableRoute;
  actions?: ReactNode;
}

function listFigures(run: CableRun, length: RouteLength, formatter: Formatter): Figure[] {
  const createAddend = (label: string, lengthM: number) => ({
    label,
    value: `+ ${formatter.formatLengthValue(lengthM)}`,
  });
  return [
    { label: 'Horizontal', value: formatter.formatLength(length.horizontalM) },
    createAddend('Drop', length.dropM),
    createAddend('Loops', length.loopsM),
    ...(length.riserM > 0 ? [createAddend('Riser', length.riserM)] : []),
    createAddend('Slack', length.slackM),
    {
      label: 'Total',
      value: formatter.formatLength(length.totalM),
      isEmphasized: true,
      isOverLimit: run.lengthStatus !== 'ok',
    },
  ];
}

/** A route's name and its live total, with the parts that add up to it. */
export function RouteSummary({ document, route, actions }: RouteSummaryProps) {
  const formatter = useFormatter();
  const run = selectCabling(document, useSettings()).runsById.get(route.id);
  if (!run) return null;

  const lengthSource =
    route.measuredLengthM === undefined ? 'drawn, rounded up' : 'measured, rounded up';
  const lengthNotice = describeLengthStatus(run, formatter);
  return (
    <Stack gap="sm">
      <PanelHeader
        title={formatRunTitle(run)}
        subtitle={`${run.cableType} · ${run.length ? lengthSource : 'length n/a'}`}
        actions={actions}
      />
      {run.length ? (
        <FigureRow figures={listFigures(run, run.length, formatter)} />
      ) : (
        <Banner tone="info" message="Calibrate the plan or enter a measured length." />
      )}
      {lengthNotice !== undefined && <Banner message={lengthNotice} />}
    </Stack>
  );
}
