import { createOnePlanProject, metricFormatter } from '../../../test/support/data/cablingFactories';
import { createCamera } from '../../../test/support/data/factories';
import { formatRetention, formatStorageTotal, selectStorage } from './storage';

const RECORDING = { bitrateMbps: 4, hoursPerDay: 24, retentionDays: 30 };
const computeStorage = (cameras) => selectStorage(createOnePlanProject({ cameras }));

describe('selectStorage', () => {
  it('gives 1,296 GB for 4 Mbit/s over 30 full days', () => {
    const storage = computeStorage([createCamera(RECORDING)]);

    expect(formatStorageTotal(storage, metricFormatter)).toBe('1,296 GB');
  });

  it.each(Object.keys(RECORDING))('excludes a camera without %s', (field) => {
    const incomplete = createCamera({ ...RECORDING, [field]: undefined });

    const storage = computeStorage([createCamera(RECORDING), incomplete]);

    expect(storage).toMatchObject({ totalGb: 1296, excludedCameras: [incomplete] });
  });

  it('includes a camera that records 0 hours a day', () => {
    expect(computeStorage([createCamera({ ...RECORDING, hoursPerDay: 0 })]).totalGb).toBe(0);
  });

  it('reads "n/a" when every camera is excluded', () => {
    expect(formatStorageTotal(computeStorage([createCamera()]), metricFormatter)).toBe('n/a');
  });

  it('words different retentions as a range', () => {
    const cameras = [30, 14].map((retentionDays) => createCamera({ ...RECORDING, retentionDays }));

    expect(formatRetention(computeStorage(cameras))).toBe('14–30 days');
  });
});
