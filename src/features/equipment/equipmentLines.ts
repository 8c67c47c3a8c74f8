import { groupBy } from '../../core/collections/groupBy';
import { formatCount } from '../../core/units/formatCount';
import { GIGABYTES_PER_TERABYTE, type Formatter } from '../../core/units/formatter';
import type { HeadEndLoad } from './headEndLoads';
import type { MaterialLine } from './materialLine';
import { formatRetention, type StorageEstimate } from './storage';

const RECORDER_CHANNEL_COUNTS = [4, 8, 16, 32, 64, 128, 256];
const SWITCH_PORT_COUNTS = [4, 8, 16, 24, 48];
const DISK_SIZES_TB = [1, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20];

/** Splits `demand` evenly over the fewest units, in the smallest of `sizes` that then suffices. */
function chooseUnits(demand: number, sizes: readonly number[]): { size: number; count: number } {
  const maxSize = Math.max(...sizes);
  const count = Math.max(1, Math.ceil(demand / maxSize));
  return { size: sizes.find((size) => size * count >= demand) ?? maxSize, count };
}

interface Device {
  readonly size: number;
  readonly count: number;
  readonly label: string;
}

function listDeviceLines(
  devices: readonly Device[],
  { keyPrefix, name, sizeUnit }: { keyPrefix: string; name: string; sizeUnit: string },
): MaterialLine[] {
  return [...groupBy(devices, ({ size }) => size)]
    .sort(([firstSize], [secondSize]) => firstSize - secondSize)
    .map(([size, group]) => ({
      key: `${keyPrefix}:${size}`,
      category: 'equipment',
      description: `${name}, ${formatCount(size, sizeUnit)}`,
      detail: group.map(({ label }) => label).join(', '),
      quantity: group.reduce((sum, { count }) => sum + count, 0),
    }));
}

/** Every camera needs a channel: those that reach no recorder count on the least loaded one. */
export function listRecorderLines(
  loads: readonly HeadEndLoad[],
  cameraCount: number,
): MaterialLine[] {
  const recorders = loads
    .filter(({ headEnd }) => headEnd.kind === 'recorder')
    .map(({ headEnd, usedPortCount, cameraCount: channelCount }) => ({
      label: `${headEnd.label} (${formatCount(usedPortCount, 'port')} in use)`,
      portCount: headEnd.portCount ?? 0,
      channelCount,
    }));
  if (recorders.length === 0 && cameraCount > 0) {
    recorders.push({ label: 'Not placed on a plan', portCount: 0, channelCount: 0 });
  }
  const recordedCount = recorders.reduce((sum, { channelCount }) => sum + channelCount, 0);
  const [leastLoaded] = [...recorders].sort(
    (first, second) => first.channelCount - second.channelCount,
  );
  if (leastLoaded) leastLoaded.channelCount += Math.max(0, cameraCount - recordedCount);

  const devices = recorders.map(({ label, portCount, channelCount }) => ({
    label,
    ...chooseUnits(Math.max(portCount, channelCount), RECORDER_CHANNEL_COUNTS),
  }));
  return listDeviceLines(devices, { keyPrefix: 'recorder', name: 'Recorder', sizeUnit: 'channel' });
}

export function listSwitchLines(loads: readonly HeadEndLoad[]): MaterialLine[] {
  const devices = loads
    .filter(({ headEnd }) => headEnd.kind === 'switch')
    .map(({ headEnd: { label, portCount }, usedPortCount }) =>
      portCount === undefined
        ? { label, ...chooseUnits(usedPortCount, SWITCH_PORT_COUNTS) }
        : { label, size: portCount, count: 1 },
    );
  return listDeviceLines(devices, { keyPrefix: 'switch', name: 'PoE switch', sizeUnit: 'port' });
}

export function listDiskLines(storage: StorageEstimate, formatter: Formatter): MaterialLine[] {
  if (!storage.totalGb) return [];
  const { size, count } = chooseUnits(storage.totalGb / GIGABYTES_PER_TERABYTE, DISK_SIZES_TB);
  const details = [`${formatter.formatStorage(storage.totalGb)} for ${formatRetention(storage)}`];
  if (storage.excludedCameras.length > 0) {
    details.push(`${formatCount(storage.excludedCameras.length, 'camera')} excluded`);
  }
  return [
    {
      key: `disk:${size}`,
      category: 'equipment',
      description: `Hard disk, ${size} TB`,
      detail: details.join(' · '),
      quantity: count,
    },
  ];
}
