import {
  createCamera,
  createCameraSpecification,
  createPlanDocument,
  createProjectDocument,
} from '../../../test/support/data/factories';
import { createCameraLabels, getNextCameraLabel } from './cameraLabels';
import { duplicateCamera, getNextSpecification } from './createCamera';
import { applySpecification, extractSpecification } from './specification';

function createLabelledDocument(...labelsByPlan: string[][]) {
  return { plans: labelsByPlan.map((labels) => ({ cameras: labels.map((label) => ({ label })) })) };
}

describe('camera labels', () => {
  it('starts at C01', () => {
    expect(getNextCameraLabel(createLabelledDocument([]))).toBe('C01');
  });

  it('continues after the highest number on any plan', () => {
    const document = createLabelledDocument(['C01', 'Gate'], ['C07 Till', 'C02']);

    expect(getNextCameraLabel(document)).toBe('C08');
  });

  it('continues past C99', () => {
    expect(createCameraLabels(createLabelledDocument(['C98']), 2)).toEqual(['C99', 'C100']);
  });
});

describe('getNextSpecification', () => {
  it("gives the first camera the project's recording defaults", () => {
    const document = createProjectDocument({
      project: { recordingDefaults: { hoursPerDay: 12, retentionDays: 90 } },
    });

    expect(getNextSpecification(document)).toMatchObject({ hoursPerDay: 12, retentionDays: 90 });
  });

  it('copies the last camera placed', () => {
    const lastPlaced = createCamera({ fMm: 6, retentionDays: 7 });

    expect(getNextSpecification(createProjectDocument(), lastPlaced)).toEqual(
      extractSpecification(lastPlaced),
    );
  });

  it('copies the highest label when no camera was placed since the editor opened', () => {
    const cameras = [createCamera({ label: 'C10', fMm: 8 }), createCamera({ label: 'C02' })];
    const document = createProjectDocument({ plans: [createPlanDocument({ cameras })] });

    expect(getNextSpecification(document).fMm).toBe(8);
  });
});

describe('applySpecification', () => {
  it('keeps the label, position and note', () => {
    const identity = { label: 'C05', x: 10, y: 20, bearingDeg: 90, note: 'Above the door' };

    const pasted = applySpecification(createCamera(identity), createCamera({ fMm: 8 }));

    expect(pasted).toMatchObject({ ...identity, fMm: 8 });
  });

  it('removes settings that the pasted specification lacks', () => {
    const camera = createCamera({ statedHfovDeg: 104 });

    expect(applySpecification(camera, createCameraSpecification()).statedHfovDeg).toBeUndefined();
  });
});

describe('duplicateCamera', () => {
  it('does not share site photos with the original', () => {
    const original = createCamera({ photoUris: ['images/a.jpg'] });

    expect(duplicateCamera(original, { label: 'C02', x: 0, y: 0 }).photoUris).toBeUndefined();
  });
});
