import type { Camera, CameraSpecification } from '../../core/model/camera';
import { createId } from '../../core/model/createId';
import type { Project } from '../../core/model/project';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { parseLabelNumber } from './cameraLabels';
import { DEFAULT_SPECIFICATION, extractSpecification } from './specification';

type NewCamera = Pick<Camera, 'planId' | 'label' | 'x' | 'y' | 'bearingDeg'> & {
  readonly specification: CameraSpecification;
};

export function createCamera({ specification, ...placement }: NewCamera): Camera {
  return { id: createId(), ...placement, ...extractSpecification(specification) };
}

/** The purpose, note and photos describe the original's position, so the copy has none. */
export function duplicateCamera(
  camera: Camera,
  placement: Pick<Camera, 'label' | 'x' | 'y'>,
): Camera {
  const { planId, bearingDeg } = camera;
  return createCamera({ specification: camera, planId, bearingDeg, ...placement });
}

/** The project's recording defaults win over the values that a template was saved with. */
export function applyRecordingDefaults(
  specification: CameraSpecification,
  { recordingDefaults }: Pick<Project, 'recordingDefaults'>,
): CameraSpecification {
  return {
    ...specification,
    hoursPerDay:
      recordingDefaults?.hoursPerDay ??
      specification.hoursPerDay ??
      DEFAULT_SPECIFICATION.hoursPerDay,
    retentionDays:
      recordingDefaults?.retentionDays ??
      specification.retentionDays ??
      DEFAULT_SPECIFICATION.retentionDays,
  };
}

/**
 * The settings of the next camera: those of `lastPlacedCamera` as they are, else those of the
 * project's highest label or of the default camera, with the project's recording defaults.
 */
export function getNextSpecification(
  { project, plans }: Pick<ProjectDocument, 'project' | 'plans'>,
  lastPlacedCamera?: Camera,
): CameraSpecification {
  if (lastPlacedCamera) return extractSpecification(lastPlacedCamera);
  const source = findHighestLabelled(plans.flatMap(({ cameras }) => cameras));
  return applyRecordingDefaults(extractSpecification(source ?? DEFAULT_SPECIFICATION), project);
}

function findHighestLabelled(cameras: readonly Camera[]): Camera | undefined {
  return cameras.reduce<Camera | undefined>(
    (highest, camera) =>
      highest && parseLabelNumber(highest.label) > parseLabelNumber(camera.label)
        ? highest
        : camera,
    undefined,
  );
}
