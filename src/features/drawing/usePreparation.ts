import { useEffect, useMemo, useState } from 'react';
import type { Camera } from '../../core/model/camera';
import type { PlanDocument } from '../../core/model/planDocument';
import { runInSlices } from '../../core/services/timeSlicing';
import { getCoverageScene } from '../coverage/coverageCache';
import { getEnclosedSpacesTask } from '../coverage/rooms/roomOutline';
import type { CoverageScene } from '../coverage/scene';
import { listUnpreparedCameras, prepareCones } from './conePreparation';

/** Up to these sizes, the work is short enough to do while rendering. */
const MAX_BLOCKING_CAMERA_COUNT = 100;
const MAX_BLOCKING_SEGMENT_COUNT = 400;

type StartTask = () => Generator<number, unknown>;

/** Runs the task in slices, and returns whether it has ended. With no task, nothing is pending. */
function useIsTaskDone(startTask: StartTask | undefined): boolean {
  const [finished, setFinished] = useState<{ startTask: StartTask }>();
  useEffect(() => {
    if (!startTask) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    void runInSlices(startTask(), { signal }).then(
      () => setFinished({ startTask }),
      // The render that follows repeats a failed computation, and its error boundary reports it.
      () => signal.aborted || setFinished({ startTask }),
    );
    return () => controller.abort();
  }, [startTask]);
  return !startTask || finished?.startTask === startTask;
}

function* prepareEach(cameras: readonly Camera[], scene: CoverageScene): Generator<number, void> {
  for (const [index, camera] of cameras.entries()) {
    prepareCones(camera, scene);
    yield index / cameras.length;
  }
}

/** False while the cones of a large plan are computed in the background. */
export function useAreConesReady(document: PlanDocument, targetHeightM: number): boolean {
  const { cameras } = document;
  const scene = getCoverageScene(document, targetHeightM);
  const startTask = useMemo(() => {
    if (!scene || cameras.length <= MAX_BLOCKING_CAMERA_COUNT) return undefined;
    const pendingCameras = listUnpreparedCameras(cameras, scene);
    if (pendingCameras.length > MAX_BLOCKING_CAMERA_COUNT)
      return () => prepareEach(pendingCameras, scene);
    for (const camera of pendingCameras) prepareCones(camera, scene);
    return undefined;
  }, [cameras, scene]);
  return useIsTaskDone(startTask);
}

/** False while the rooms of a large plan are found in the background, which `isNeeded` starts. */
export function useAreRoomsReady(
  document: PlanDocument,
  targetHeightM: number,
  isNeeded: boolean,
): boolean {
  const scene = isNeeded ? getCoverageScene(document, targetHeightM) : undefined;
  const startTask = useMemo(() => {
    if (!scene || scene.wallGrid.segments.starts.length <= MAX_BLOCKING_SEGMENT_COUNT)
      return undefined;
    const task = getEnclosedSpacesTask(scene);
    return task.isDone() ? undefined : () => task.resume();
  }, [scene]);
  return useIsTaskDone(startTask);
}
