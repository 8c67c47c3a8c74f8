import type { Camera } from '../../core/model/camera';
import type { Project } from '../../core/model/project';
import type { ProjectDocument } from '../../core/model/projectDocument';

export function updateProject(document: ProjectDocument, patch: Partial<Project>): ProjectDocument {
  return { ...document, project: { ...document.project, ...patch } };
}

function hasOtherRecording(camera: Camera, { recordingDefaults }: Project): boolean {
  const { hoursPerDay = camera.hoursPerDay, retentionDays = camera.retentionDays } =
    recordingDefaults ?? {};
  return camera.hoursPerDay !== hoursPerDay || camera.retentionDays !== retentionDays;
}

/** The number of cameras that `applyRecordingToCameras` would change. */
export function countCamerasWithOtherRecording({ project, plans }: ProjectDocument): number {
  return plans
    .flatMap(({ cameras }) => cameras)
    .filter((camera) => hasOtherRecording(camera, project)).length;
}

/** Gives every camera the project's recording defaults. A default that is not set changes nothing. */
export function applyRecordingToCameras(document: ProjectDocument): ProjectDocument {
  const { project } = document;
  const applyRecording = (camera: Camera): Camera =>
    hasOtherRecording(camera, project)
      ? {
          ...camera,
          hoursPerDay: project.recordingDefaults?.hoursPerDay ?? camera.hoursPerDay,
          retentionDays: project.recordingDefaults?.retentionDays ?? camera.retentionDays,
        }
      : camera;
  return {
    ...document,
    plans: document.plans.map((entry) => ({
      ...entry,
      cameras: entry.cameras.map(applyRecording),
    })),
  };
}
