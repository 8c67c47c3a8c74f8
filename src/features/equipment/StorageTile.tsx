import { HardDriveIcon } from '../../core/ui/icons';
import { StatTile } from '../../core/ui/StatTile';
import { joinParts } from '../../core/units/joinParts';
import { useFormatter } from '../../core/units/useFormatter';
import { formatRetention, formatStorageTotal, type StorageEstimate } from './storage';

interface StorageTileProps {
  storage: StorageEstimate;
  onPress?: () => void;
}

export function StorageTile({ storage, onPress }: StorageTileProps) {
  const [, value = 'n/a', unit] =
    /^(.+) (\w+)$/.exec(formatStorageTotal(storage, useFormatter())) ?? [];
  const excludedCount = storage.excludedCameras.length;
  const captions = [
    formatRetention(storage),
    excludedCount > 0 && `${excludedCount}\u00a0excluded`,
  ];
  return (
    <StatTile
      icon={HardDriveIcon}
      label="Storage"
      value={value}
      unit={unit}
      caption={joinParts(...captions)}
      onPress={onPress}
    />
  );
}
