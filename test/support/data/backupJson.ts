/** A `project.json` with only the required fields, and null for the optional ones. */
export function createBackupJson() {
  const timestamp = '2027-01-04T10:00:00Z';
  // prettier-ignore
  return {
    schemaVersion: 1,
    project: { id: 'p', name: 'Café', client: null, site: null, notes: '', createdAt: timestamp, updatedAt: timestamp, schemaVersion: 1 },
    plans: [{ id: '1', projectId: 'p', name: 'Ground floor', source: 'image', imageUri: 'images/plan-1.png', pdfPage: null, widthPx: 800, heightPx: 600, pxPerMetre: 40, gridWidthM: null, gridHeightM: null, coneLevel: 'R', layerLocks: { cameras: false, cables: false, labels: false }, order: 0 }],
    cameras: [{ id: '1', planId: '1', label: 'C01', model: null, x: 10, y: 20, bearingDeg: 90, sensorPresetId: null, sensorWidthMm: 5.6, sensorHeightMm: 3.15, resW: 1920, resH: 1080, lensType: 'fixed', fMm: 4, fMinMm: null, fMaxMm: null, mountHeightM: 3, tiltDeg: 20, poeW: 6, bitrateMbps: null, hoursPerDay: null, retentionDays: null }],
    routes: [{ id: '1', planId: '1', cameraId: '1', points: [{ x: 10, y: 20 }, { x: 210, y: 20 }], verticalDropM: 3, serviceLoops: 2, loopLengthM: 1, slackPct: 10, cableType: 'Cat6' }],
    labels: [{ id: '1', planId: '1', x: 5, y: 5, text: 'Till' }],
    reportOptions: { projectId: 'p', sections: { cover: true, plan: true, cameras: true, cables: true, bom: true, notes: false }, includeStorage: false, notes: '' },
  };
}
