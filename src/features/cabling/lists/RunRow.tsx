import { Icon } from '../../../core/ui/Icon';
import { TriangleAlertIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatLengthLimit } from '../cableText';
import type { CableRun } from '../cableTotals';

/** Opens the plan of an entity with that entity selected. */
export type OpenEntity = (entity: { id: string; planId: string }) => void;

interface RunRowProps {
  title: string;
  subtitle: string | undefined;
  value: string;
  /** The runs that the row stands for. It carries the worst of their length notices. */
  runs: readonly CableRun[];
  onPress: () => void;
}

export function RunRow({ subtitle, runs, ...rowProps }: RunRowProps) {
  const formatter = useFormatter();
  const status = (['warning', 'caution'] as const).find((candidate) =>
    runs.some(({ lengthStatus }) => lengthStatus === candidate),
  );
  const notice = status && `over ${formatLengthLimit(status, formatter)}`;
  return (
    <ListRow
      {...rowProps}
      subtitle={joinParts(subtitle, notice)}
      leading={
        status && (
          <Icon icon={TriangleAlertIcon} color={status === 'warning' ? 'warning' : 'textMuted'} />
        )
      }
    />
  );
}
