import { countCameras } from '../../../core/model/projectDocument';
import { selectCabling } from '../../cabling/cableTotals';
import { formatShortCableTotal, formatUnmeasuredCount } from '../../cabling/cableText';
import { selectPoeLoad } from '../../equipment/power';
import { formatRetention, formatStorageTotal, selectStorage } from '../../equipment/storage';
import type { Statistic } from '../html/elements';
import type { ExportInput } from '../reportInput';

export function createCameraStatistic({ document, formatter }: ExportInput): Statistic {
  const cameraCount = countCameras(document);
  return {
    value: formatter.formatNumber(cameraCount, 0),
    caption: cameraCount === 1 ? 'Camera' : 'Cameras',
  };
}

export function createCableStatistic({ document, settings, formatter }: ExportInput): Statistic {
  const { total } = selectCabling(document, settings);
  return {
    value: formatShortCableTotal(total, formatter),
    caption: total.unmeasuredCount > 0 ? formatUnmeasuredCount(total) : 'Cable',
  };
}

export function createPowerStatistic({ document, settings, formatter }: ExportInput): Statistic {
  const { loadW, budgetW } = selectPoeLoad(document, settings);
  return {
    value: formatter.formatPower(loadW),
    caption:
      budgetW === undefined ? 'PoE load' : `PoE load, budget ${formatter.formatPower(budgetW)}`,
  };
}

/** Empty when the storage estimate is switched off. */
export function listStorageStatistics({ document, formatter }: ExportInput): Statistic[] {
  if (!document.reportOptions.includeStorage) return [];
  const storage = selectStorage(document);
  const excludedCount = storage.totalGb === undefined ? 0 : storage.excludedCameras.length;
  const captionParts = [
    'Storage',
    formatRetention(storage),
    excludedCount > 0 && `${excludedCount} excluded`,
  ];
  return [
    {
      value: formatStorageTotal(storage, formatter),
      caption: captionParts.filter(Boolean).join(', '),
    },
  ];
}
