import { ZapIcon } from '../../core/ui/icons';
import { StatTile } from '../../core/ui/StatTile';
import { useFormatter } from '../../core/units/useFormatter';
import type { PoeLoad } from './power';

export function PoeLoadTile({ poeLoad, onPress }: { poeLoad: PoeLoad; onPress?: () => void }) {
  const formatter = useFormatter();
  const { loadW, budgetW, excessW } = poeLoad;
  const budgetProps =
    budgetW === undefined
      ? { unit: 'W', caption: 'Before cable loss' }
      : {
          unit: `of ${formatter.formatPower(budgetW)}`,
          progress: { fraction: loadW / budgetW, isOver: excessW > 0 },
        };
  return (
    <StatTile
      icon={ZapIcon}
      label="PoE load"
      value={formatter.formatCompactNumber(loadW, 2)}
      onPress={onPress}
      {...budgetProps}
    />
  );
}
