import type { ProjectDocument } from '../../core/model/projectDocument';
import { FieldRow } from '../../core/ui/FieldRow';
import { CableIcon, CctvIcon, HardDriveIcon, ZapIcon } from '../../core/ui/icons';
import { StatTile } from '../../core/ui/StatTile';
import { formatCount } from '../../core/units/formatCount';
import { useFormatter } from '../../core/units/useFormatter';
import { countBoxes, selectCableOrders } from '../cabling/cableOrder';
import { formatBoxCount, formatShortCableTotal, formatUnmeasuredCount } from '../cabling/cableText';
import { selectCabling } from '../cabling/cableTotals';
import { useSettings } from '../settings/useSettings';
import { selectPoeLoad } from './power';
import { formatRetention, formatStorageTotal, selectStorage } from './storage';

interface TileProps {
  document: ProjectDocument;
  onPress: () => void;
}

function CamerasTile({ document: { plans }, onPress }: TileProps) {
  const cameraCount = plans.reduce((sum, { cameras }) => sum + cameras.length, 0);
  return (
    <StatTile
      icon={CctvIcon}
      label="Cameras"
      value={useFormatter().formatNumber(cameraCount, 0)}
      unit={`on ${formatCount(plans.length, 'plan')}`}
      onPress={onPress}
    />
  );
}

function CableTile({ document, onPress }: TileProps) {
  const settings = useSettings();
  const formatter = useFormatter();
  const { total } = selectCabling(document, settings);
  const boxCount = countBoxes(selectCableOrders(document, settings));
  const hasLength = total.routeCount > total.unmeasuredCount;
  const unit =
    boxCount > 0 ? `${formatter.lengthUnit} · ${formatBoxCount(boxCount)}` : formatter.lengthUnit;

  return (
    <StatTile
      icon={CableIcon}
      label={hasLength && total.unmeasuredCount > 0 ? 'Cable, at least' : 'Cable'}
      value={
        hasLength
          ? formatter.formatLengthValue(total.lengthM)
          : formatShortCableTotal(total, formatter)
      }
      unit={hasLength ? unit : undefined}
      caption={total.unmeasuredCount > 0 ? formatUnmeasuredCount(total) : undefined}
      onPress={onPress}
    />
  );
}

function PowerTile({ document, onPress }: TileProps) {
  const formatter = useFormatter();
  const { loadW, budgetW, excessW } = selectPoeLoad(document, useSettings());
  const hasBudget = budgetW !== undefined;
  return (
    <StatTile
      icon={ZapIcon}
      label="PoE load"
      value={formatter.formatCompactNumber(loadW, 2)}
      unit={hasBudget ? `W of ${formatter.formatPower(budgetW)}` : 'W'}
      caption={hasBudget ? undefined : 'No budget set'}
      progress={hasBudget ? { fraction: loadW / budgetW, isOver: excessW > 0 } : undefined}
      onPress={onPress}
    />
  );
}

function StorageTile({ document, onPress }: TileProps) {
  const storage = selectStorage(document);
  const excludedCount = storage.excludedCameras.length;
  const [value = '', unit] = formatStorageTotal(storage, useFormatter()).split(/ (?=[GT]B$)/);
  const caption = [
    formatRetention(storage),
    excludedCount > 0 && `${formatCount(excludedCount, 'camera')} excluded`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <StatTile
      icon={HardDriveIcon}
      label="Storage"
      value={value}
      unit={unit}
      caption={caption}
      onPress={onPress}
    />
  );
}

interface ProjectTotalsProps {
  document: ProjectDocument;
  onOpenCameras: () => void;
  onOpenCables: () => void;
  onOpenEquipment: () => void;
}

/** The overview's four totals, each leading to the screen that breaks it down. */
export function ProjectTotals({
  document,
  onOpenCameras,
  onOpenCables,
  onOpenEquipment,
}: ProjectTotalsProps) {
  return (
    <>
      <FieldRow>
        <CamerasTile document={document} onPress={onOpenCameras} />
        <CableTile document={document} onPress={onOpenCables} />
      </FieldRow>
      <FieldRow>
        <PowerTile document={document} onPress={onOpenEquipment} />
        <StorageTile document={document} onPress={onOpenEquipment} />
      </FieldRow>
    </>
  );
}
