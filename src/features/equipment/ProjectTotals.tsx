import { countCameras, type ProjectDocument } from '../../core/model/projectDocument';
import { FieldRow } from '../../core/ui/FieldRow';
import { CctvIcon } from '../../core/ui/icons';
import { StatTile } from '../../core/ui/StatTile';
import { formatCount } from '../../core/units/formatCount';
import { useFormatter } from '../../core/units/useFormatter';
import { countBoxes, selectCableOrders } from '../cabling/cableOrder';
import { formatBoxCount } from '../cabling/cableText';
import { CableTotalTile } from '../cabling/CableTotalTile';
import { selectCabling } from '../cabling/cableTotals';
import { useSettings } from '../settings/useSettings';
import { PoeLoadTile } from './PoeLoadTile';
import { selectPoeLoad } from './power';
import { selectStorage } from './storage';
import { StorageTile } from './StorageTile';

interface TileProps {
  document: ProjectDocument;
  onPress: () => void;
}

function CamerasTile({ document: { plans }, onPress }: TileProps) {
  const cameraCount = countCameras({ plans });
  return (
    <StatTile
      icon={CctvIcon}
      label="Cameras"
      value={useFormatter().formatNumber(cameraCount, 0)}
      caption={`on ${formatCount(plans.length, 'plan')}`}
      onPress={onPress}
    />
  );
}

function CableTile({ document, onPress }: TileProps) {
  const settings = useSettings();
  const boxCount = countBoxes(selectCableOrders(document, settings));
  return (
    <CableTotalTile
      label="Cable"
      total={selectCabling(document, settings).total}
      caption={boxCount > 0 ? formatBoxCount(boxCount) : undefined}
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
  const settings = useSettings();
  return (
    <>
      <FieldRow>
        <CamerasTile document={document} onPress={onOpenCameras} />
        <CableTile document={document} onPress={onOpenCables} />
      </FieldRow>
      <FieldRow>
        <PoeLoadTile poeLoad={selectPoeLoad(document, settings)} onPress={onOpenEquipment} />
        <StorageTile storage={selectStorage(document)} onPress={onOpenEquipment} />
      </FieldRow>
    </>
  );
}
