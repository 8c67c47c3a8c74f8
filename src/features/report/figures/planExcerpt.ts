import { filterShapesInBounds } from '../../../core/geometry/shapeIndex';
import type { PlanDocument } from '../../../core/model/planDocument';
import { getCone, getCoverageScene } from '../../coverage/coverageCache';
import { computeFrameBounds, FRAME_PADDING, type FigureFrame } from './figureFrame';

/**
 * Returns a function that keeps the cameras and cables that can show in a frame. Without it, each
 * enlarged sheet would test every camera of the plan.
 */
export function createPlanExcerpter(document: PlanDocument, targetHeightM: number) {
  const scene = getCoverageScene(document, targetHeightM);
  // A PTZ camera's ring lies outside its cone.
  const ptzCameras = document.cameras.filter(({ cameraType }) => cameraType === 'ptz');
  const cameraShapes = document.cameras
    .filter(({ cameraType }) => cameraType !== 'ptz')
    .map((camera) => ({
      camera,
      points: [camera, ...(scene ? getCone(camera, scene, 'D').flat() : [])],
    }));

  return (frame: FigureFrame): PlanDocument => {
    const bounds = computeFrameBounds(frame, -FRAME_PADDING);
    const cameras = filterShapesInBounds(cameraShapes, bounds).map(({ camera }) => camera);
    const routes = filterShapesInBounds(document.routes, bounds);
    return { ...document, cameras: [...cameras, ...ptzCameras], routes };
  };
}
