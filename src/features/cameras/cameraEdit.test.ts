import fc from 'fast-check';
import { createCamera } from '../../../test/support/data/factories';
import { cameraSchema } from '../../core/model/camera';
import { applyCameraEdit, type CameraEdit } from './cameraEdit';

const varifocalFields = { lensType: 'varifocal', fMinMm: 2.8, fMaxMm: 12 } as const;

describe('applyCameraEdit', () => {
  it('changes only the edited field', () => {
    const camera = createCamera({ statedHfovDeg: 104, retentionDays: 30 });

    expect(applyCameraEdit(camera, { retentionDays: 90 })).toEqual({
      ...camera,
      retentionDays: 90,
    });
  });

  it('returns the same reference when nothing changes', () => {
    const camera = createCamera();

    expect(applyCameraEdit(camera, { fMm: camera.fMm })).toBe(camera);
  });

  it('removes a field that the edit clears', () => {
    const camera = createCamera({ bitrateMbps: 4 });

    expect(applyCameraEdit(camera, { bitrateMbps: undefined })).not.toHaveProperty('bitrateMbps');
  });

  it.each<[string, CameraEdit, CameraEdit]>([
    ['the sensor', {}, { sensorWidthMm: 7.2 }],
    ['a fixed focal length', {}, { fMm: 6 }],
    ['the zoom range', varifocalFields, { fMaxMm: 13.5 }],
  ])('clears stated angles when %s changes', (_, fields, edit) => {
    const camera = createCamera({ ...fields, statedHfovDeg: 104 });

    expect(applyCameraEdit(camera, edit).statedHfovDeg).toBeUndefined();
  });

  it('keeps stated angles when a varifocal lens zooms', () => {
    const camera = createCamera({ ...varifocalFields, statedHfovDeg: 104 });

    expect(applyCameraEdit(camera, { fMm: 6 }).statedHfovDeg).toBe(104);
  });

  it('lets an automatic tilt follow the lens', () => {
    const camera = createCamera({ isTiltAutomatic: true });

    expect(applyCameraEdit(camera, { fMm: 12 }).tiltDeg).toBe(7);
  });

  it('keeps a tilt that the user set when the lens changes', () => {
    const camera = applyCameraEdit(createCamera({ isTiltAutomatic: true }), { tiltDeg: 35 });

    expect(applyCameraEdit(camera, { fMm: 12 }).tiltDeg).toBe(35);
  });

  it("fits a preset's height to a resolution of another aspect ratio", () => {
    const camera = createCamera({ sensorPresetId: 'preset' });

    expect(applyCameraEdit(camera, { resW: 2592, resH: 1944 }).sensorHeightMm).toBeCloseTo(4.2);
  });

  it("keeps a preset's height when the aspect ratios differ by under 2%", () => {
    const camera = createCamera({ sensorPresetId: 'preset' });

    expect(applyCameraEdit(camera, { resW: 2688, resH: 1520 }).sensorHeightMm).toBe(3.15);
  });

  it("keeps a custom sensor's height at any resolution", () => {
    expect(applyCameraEdit(createCamera(), { resW: 2592, resH: 1944 }).sensorHeightMm).toBe(3.15);
  });

  it('gives a lens that becomes varifocal a range that contains its focal length', () => {
    const edited = applyCameraEdit(createCamera({ fMm: 25 }), { lensType: 'varifocal' });

    expect(edited).toMatchObject({ fMinMm: 2.8, fMm: 25, fMaxMm: 25 });
  });

  it('limits a focal length to the zoom range', () => {
    expect(applyCameraEdit(createCamera(varifocalFields), { fMm: 50 }).fMm).toBe(12);
  });

  it('stops marking a value as estimated once the user enters it', () => {
    const camera = createCamera({ estimatedValues: ['power', 'sensor'] });

    expect(applyCameraEdit(camera, { poeW: 9 }).estimatedValues).toEqual(['sensor']);
  });

  it('leaves a valid camera after any sequence of edits', () => {
    const side = fc.integer({ min: 160, max: 16_000 });
    const anyEdit = fc.oneof(
      fc.record({ fMm: fc.double({ min: 0.8, max: 300, noNaN: true }) }),
      fc.record({ lensType: fc.constantFrom('fixed', 'varifocal') }),
      fc.record({ cameraType: fc.constantFrom('standard', 'ptz', 'fisheye') }),
      fc.record({ resW: side, resH: side }),
      fc.record({ statedHfovDeg: fc.integer({ min: 1, max: 360 }) }),
      fc.record({ isCorridorMode: fc.boolean() }),
    );

    fc.assert(
      fc.property(fc.array(anyEdit), (edits) => {
        const initial = createCamera({ sensorPresetId: 'preset', isTiltAutomatic: true });

        const edited = edits.reduce(applyCameraEdit, initial);

        expect(cameraSchema.safeParse(edited).error).toBeUndefined();
      }),
    );
  });
});
