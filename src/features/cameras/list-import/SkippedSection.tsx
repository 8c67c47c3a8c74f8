import { useMemo, useState } from 'react';
import { groupBy } from '../../../core/collections/groupBy';
import { ListCard } from '../../../core/ui/Card';
import { ListRow } from '../../../core/ui/ListRow';
import { ListSheet } from '../../../core/ui/ListSheet';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import type { ColumnMapping } from './columns';
import type { SkippedRow } from './importPlan';
import { shortenText } from './shortenText';
import { SKIP_REASONS, type SkipReason } from './skipReasons';

const QUOTED_FIELD_NAMES = [
  'resolution',
  'megapixels',
  'sensor',
  'sensorWidth',
  'focalLength',
  'angle',
] as const;

interface SkippedSectionProps {
  skippedRows: readonly SkippedRow[];
  mapping: ColumnMapping;
}

function quoteCells({ cells }: SkippedRow, mapping: ColumnMapping): string {
  const texts = QUOTED_FIELD_NAMES.map((name) => cells[mapping[name] ?? -1]?.trim());
  return shortenText(joinParts(...texts));
}

/** One row per reason, which opens the list of the rows skipped for it. */
export function SkippedSection({ skippedRows, mapping }: SkippedSectionProps) {
  const formatter = useFormatter();
  const [openReason, setOpenReason] = useState<SkipReason>();
  const rowsByReason = useMemo(() => groupBy(skippedRows, ({ reason }) => reason), [skippedRows]);
  if (skippedRows.length === 0) return null;

  return (
    <>
      <SectionHeader title="Skipped rows" />
      <ListCard>
        {[...rowsByReason]
          .sort(([, firstRows], [, secondRows]) => secondRows.length - firstRows.length)
          .map(([reason, rows]) => (
            <ListRow
              key={reason}
              title={SKIP_REASONS[reason]}
              value={formatter.formatNumber(rows.length, 0)}
              onPress={() => setOpenReason(reason)}
            />
          ))}
      </ListCard>
      {openReason && (
        <ListSheet
          title="Skipped rows"
          subtitle={SKIP_REASONS[openReason]}
          items={rowsByReason.get(openReason) ?? []}
          renderRow={(row) => (
            <ListRow
              title={shortenText(row.name) || 'No name'}
              subtitle={quoteCells(row, mapping)}
              value={`Row ${row.rowNumber}`}
            />
          )}
          onClose={() => setOpenReason(undefined)}
        />
      )}
    </>
  );
}
