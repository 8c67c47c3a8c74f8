import { collectIds } from '../../../core/collections/collectIds';
import { computeDistance, type Point } from '../../../core/geometry/point';
import type { Camera, CameraSpecification } from '../../../core/model/camera';
import { getNextCameraLabel } from '../../cameras/cameraLabels';
import { createCamera, getNextSpecification } from '../../cameras/createCamera';
import { addEntities } from '../document/edits';
import { getPosition } from '../document/entities';
import { findHitIn } from '../document/hitTest';
import { aimCamera } from './aiming';
import { findManipulationIn } from './manipulation';
import { CAMERA_SNAP_SOURCES } from './snapSources';
import type { Tool, ToolContext, ToolStep } from './tool';

/** A shorter drag is a tap that slipped, and its direction means nothing. */
const MIN_AIMING_DISTANCE_DP = 16;

/** Where the next camera's settings come from. */
export type CameraSource =
  | { readonly kind: 'template'; readonly specification: CameraSpecification }
  | { readonly kind: 'lastPlaced'; readonly camera?: Camera };

export interface CameraToolState {
  readonly source: CameraSource;
  /** The camera that the current drag is aiming. It is not on the plan yet. */
  readonly pendingCamera?: Camera;
}

export function getSourceSpecification(
  source: CameraSource,
  { project, document }: Pick<ToolContext, 'project' | 'document'>,
): CameraSpecification {
  if (source.kind === 'template') return source.specification;
  // The camera may have been edited since it was placed, or removed by an undo.
  const current = document.cameras.find(({ id }) => id === source.camera?.id);
  return getNextSpecification(project, current ?? source.camera);
}

function createCameraAt(point: Point, source: CameraSource, context: ToolContext) {
  const snap = context.snapPoint(point, CAMERA_SNAP_SOURCES);
  const camera = createCamera({
    specification: getSourceSpecification(source, context),
    planId: context.document.plan.id,
    label: getNextCameraLabel(context.project),
    ...getPosition(snap?.point ?? point),
    bearingDeg: snap?.bearingDeg ?? 0,
  });
  return { camera, snap };
}

function placeCamera(camera: Camera, { document }: ToolContext): ToolStep<CameraToolState> {
  return {
    state: { source: { kind: 'lastPlaced', camera } },
    commit: addEntities(document, { cameras: [camera] }),
    selection: collectIds([camera]),
  };
}

export const cameraTool: Tool<CameraToolState> = {
  collectionName: 'cameras',
  initialState: { source: { kind: 'lastPlaced' } },

  findManipulation: findManipulationIn('cameras'),

  handleEvent(state, event, context) {
    const { source, pendingCamera } = state;
    switch (event.type) {
      case 'tap': {
        const existingCamera = findHitIn('cameras', event.point, context);
        if (existingCamera) return { state, selection: collectIds([existingCamera]) };
        if (event.isDouble) return { state };
        const { camera, snap } = createCameraAt(event.point, source, context);
        return { ...placeCamera(camera, context), snap };
      }
      case 'dragStart': {
        const { camera, snap } = createCameraAt(event.origin, source, context);
        return { state: { source, pendingCamera: camera }, snap };
      }
      case 'drag':
      case 'dragEnd': {
        if (!pendingCamera) return { state };
        const { origin, point } = event;
        const isAiming = computeDistance(origin, point) * context.scale >= MIN_AIMING_DISTANCE_DP;
        // Measured from the press, so that a snapped position does not skew a short drag.
        const aim = isAiming ? aimCamera(pendingCamera, origin, point, context) : undefined;
        const bearingDeg = aim?.bearingDeg ?? pendingCamera.bearingDeg;
        const step = placeCamera({ ...pendingCamera, bearingDeg }, context);
        if (event.type === 'dragEnd') return step;
        return { state, draft: step.commit, selection: step.selection, snap: aim?.snap };
      }
      case 'cancel':
        return { state: pendingCamera ? { source } : state };
    }
  },

  getHint: () => 'Press to place a camera, drag to aim it',
};
