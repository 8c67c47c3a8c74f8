import type { Camera } from '../../../core/model/camera';
import { formatCameraTitle } from '../../../core/model/cameraTitle';
import type { ProjectDocument } from '../../../core/model/projectDocument';
import { Banner } from '../../../core/ui/Banner';
import { CardSectionList, type CardSection } from '../../../core/ui/CardSectionList';
import { FieldRow } from '../../../core/ui/FieldRow';
import { ListRow } from '../../../core/ui/ListRow';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { Stack } from '../../../core/ui/Stack';
import { formatCount } from '../../../core/units/formatCount';
import type { Formatter } from '../../../core/units/formatter';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { useFormatter } from '../../../core/units/useFormatter';
import type { OpenEntity } from '../../cabling/lists/RunRow';
import { useSettings } from '../../settings/useSettings';
import { describePoeExcess, formatBandwidth } from '../equipmentText';
import { selectHeadEndLoads } from '../headEndLoads';
import { selectPoeLoad } from '../power';
import { computeCameraStorageGb, selectStorage } from '../storage';
import { PoeLoadTile } from '../PoeLoadTile';
import { StorageTile } from '../StorageTile';
import { HeadEndRow } from './HeadEndRow';

interface EquipmentListProps {
  document: Pick<ProjectDocument, 'plans'>;
  onOpenEntity: OpenEntity;
  onChangeBudget: () => void;
}

function describeCamera(camera: Camera, formatter: Formatter): string {
  const { poeW, bitrateMbps, hoursPerDay, retentionDays } = camera;
  return [
    formatter.formatPower(poeW),
    bitrateMbps === undefined ? 'no bitrate' : formatBandwidth(bitrateMbps, formatter),
    hoursPerDay === undefined ? 'no hours' : `${formatter.formatCompactNumber(hoursPerDay, 1)} h`,
    retentionDays === undefined ? 'no retention' : formatCount(retentionDays, 'day'),
  ].join(' · ');
}

export function EquipmentList({ document, onOpenEntity, onChangeBudget }: EquipmentListProps) {
  const settings = useSettings();
  const formatter = useFormatter();
  const loads = [...selectHeadEndLoads(document, settings).values()];
  const poeLoad = selectPoeLoad(document, settings);
  const storage = selectStorage(document);
  const excessText = describePoeExcess(poeLoad, formatter);
  const planNamesById = new Map(document.plans.map(({ plan }) => [plan.id, plan.name]));
  const includedCameras = document.plans
    .flatMap(({ cameras }) => cameras)
    .filter((camera) => computeCameraStorageGb(camera) !== undefined);

  function createCameraSection(
    title: string,
    description: string,
    cameras: readonly Camera[],
  ): CardSection {
    if (cameras.length === 0) return { key: title };
    const rows = sortNaturally(cameras, ({ label }) => label).map((camera) => {
      const sizeGb = computeCameraStorageGb(camera);
      return (
        <ListRow
          key={camera.id}
          title={formatCameraTitle(camera)}
          subtitle={describeCamera(camera, formatter)}
          value={sizeGb === undefined ? 'Excluded' : formatter.formatStorage(sizeGb)}
          onPress={() => onOpenEntity(camera)}
        />
      );
    });
    return { key: title, header: <SectionHeader title={title} description={description} />, rows };
  }

  const totals = (
    <Stack>
      <FieldRow>
        <PoeLoadTile poeLoad={poeLoad} />
        <StorageTile storage={storage} />
      </FieldRow>
      {excessText && <Banner message={excessText} actionLabel="Budget" onPress={onChangeBudget} />}
    </Stack>
  );
  const headEndSection: CardSection = {
    key: 'headEnds',
    header: (
      <SectionHeader
        title="Head-ends"
        description={
          loads.length === 0
            ? 'Place a recorder or a switch on a plan to see its ports, power and bandwidth.'
            : undefined
        }
      />
    ),
    rows: loads.map((load) => (
      <HeadEndRow
        key={load.headEnd.id}
        load={load}
        planName={planNamesById.get(load.headEnd.planId)}
        onPress={() => onOpenEntity(load.headEnd)}
      />
    )),
  };

  return (
    <CardSectionList
      sections={[
        { key: 'totals', header: totals },
        headEndSection,
        createCameraSection(
          'Excluded from storage',
          'Each needs a bitrate, hours per day and retention',
          storage.excludedCameras,
        ),
        createCameraSection('Cameras', 'Power, recording and storage', includedCameras),
      ]}
    />
  );
}
