import type { ReactElement } from 'react';
import type { ProjectDocument } from '../../../core/model/projectDocument';
import { CardSectionList, type CardSection } from '../../../core/ui/CardSectionList';
import { RulerIcon, ScissorsIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import { useSettings } from '../../settings/useSettings';
import { selectCableOrders, type CableOrder } from '../cableOrder';
import {
  formatBoxCount,
  formatMinBoxCount,
  formatRunLength,
  formatRunTitle,
  formatShortCableTotal,
} from '../cableText';
import type { CableRun } from '../cableTotals';
import { BoxHeader } from './BoxHeader';
import { RunRow, type OpenEntity } from './RunRow';

interface PullListProps {
  document: Pick<ProjectDocument, 'plans'>;
  onOpenEntity: OpenEntity;
}

/** Which runs to cut from which box, per cable type. */
export function PullList({ document, onOpenEntity }: PullListProps) {
  const settings = useSettings();
  const formatter = useFormatter();
  const planNamesById = new Map(document.plans.map(({ plan }) => [plan.id, plan.name]));
  const boxLengthText = formatter.formatCompactLength(settings.boxLengthM);

  function createCard(key: string, heading: ReactElement, runs: readonly CableRun[]): CardSection {
    const runRows = runs.map((run) => (
      <RunRow
        key={run.route.id}
        title={formatRunTitle(run)}
        subtitle={planNamesById.size > 1 ? planNamesById.get(run.route.planId) : undefined}
        value={formatRunLength(run, formatter)}
        runs={[run]}
        onPress={() => onOpenEntity(run.route)}
      />
    ));
    return { key, rows: runs.length > 0 ? [heading, ...runRows] : [] };
  }

  function listOrderSections(order: CableOrder): CardSection[] {
    const { cableType, boxes } = order;
    const description = joinParts(
      formatShortCableTotal(order.total, formatter),
      boxes.length > 0 && `${formatBoxCount(boxes.length)} of ${boxLengthText}`,
      formatMinBoxCount(order),
    );
    return [
      { key: cableType, header: <SectionHeader title={cableType} description={description} /> },
      ...boxes.map((box, index) =>
        createCard(
          `${cableType}/${index}`,
          <BoxHeader box={box} boxNumber={index + 1} />,
          box.runs,
        ),
      ),
      createCard(
        `${cableType}/special`,
        <ListRow
          icon={ScissorsIcon}
          title="Special lengths"
          subtitle={`Longer than a ${boxLengthText} box: order each in one piece`}
        />,
        order.specialRuns,
      ),
      createCard(
        `${cableType}/unmeasured`,
        <ListRow
          icon={RulerIcon}
          title="Not measured"
          subtitle="Calibrate the plan or enter a measured length"
        />,
        order.unmeasuredRuns,
      ),
    ];
  }

  return (
    <CardSectionList sections={selectCableOrders(document, settings).flatMap(listOrderSections)} />
  );
}
