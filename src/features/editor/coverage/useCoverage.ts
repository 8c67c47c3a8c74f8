import { useMemo } from 'react';
import type { Point } from '../../../core/geometry/point';
import type { PlanDocument } from '../../../core/model/planDocument';
import { getCoverageScene } from '../../coverage/coverageCache';
import { getAreaResults, getCoverageMap } from '../../coverage/planCoverage';
import { inspectPoint } from '../../coverage/pointInspection';
import type { MapOverlay } from '../../drawing/drawingContext';
import { useAreConesReady, useAreRoomsReady } from '../../drawing/usePreparation';
import { areaTool, findProposal } from '../areas/areaTool';
import { addEntities } from '../document/edits';
import { isVisible } from '../document/entities';
import { getToolState } from '../store/editorState';
import { useEditorState } from '../store/useEditor';
import { formatPct } from './coverageText';

/** Takes the place of the cones until they are ready. */
const EMPTY_OVERLAY: MapOverlay = { levelCones: { D: [], O: [], R: [], I: [] }, blindOutlines: [] };

export function useTargetHeightM(): number {
  return useEditorState(({ project }) => project.project.targetHeightM);
}

export function useAreaResults() {
  const document = useEditorState((state) => state.document);
  return getAreaResults(document, useTargetHeightM());
}

/** Undefined on an uncalibrated plan, and without a `point`. */
export function usePointInspection(point: Point | undefined) {
  const document = useEditorState((state) => state.document);
  const scene = getCoverageScene(document, useTargetHeightM());
  return useMemo(
    () => scene && point && inspectPoint(point, document.cameras, scene),
    [point, document.cameras, scene],
  );
}

export function useInspectedPoint(): Point | undefined {
  return useEditorState((state) => {
    const toolState = getToolState(state, areaTool);
    return toolState.phase === 'inspection' ? toolState.point : undefined;
  });
}

/** What a large plan can show so far, while the rest is computed in the background. */
export function useCoverageReadiness(document: PlanDocument) {
  const targetHeightM = useTargetHeightM();
  const isMapRequested = useEditorState(({ tool }) => tool === areaTool);
  const areConesReady = useAreConesReady(document, targetHeightM);
  const areRoomsReady = useAreRoomsReady(document, targetHeightM, isMapRequested);
  return { areConesReady, isMapShown: isMapRequested && areConesReady && areRoomsReady };
}

/** The saved document, with the proposed cameras while "After" is shown. */
function usePreviewDocument(): PlanDocument {
  const document = useEditorState((state) => state.coveredDocument ?? state.document);
  const proposedCameras = useEditorState((state) => {
    const toolState = getToolState(state, areaTool);
    const isAfterShown = toolState.phase === 'proposal' && !toolState.isBeforeShown;
    return isAfterShown ? findProposal(toolState, state.document)?.cameras : undefined;
  });
  return useMemo(
    () => (proposedCameras ? addEntities(document, { cameras: proposedCameras }) : document),
    [document, proposedCameras],
  );
}

/** The document to draw, and the coverage to draw over it. The map leaves the cabling out. */
export function useCoverageDrawing() {
  const document = usePreviewDocument();
  const targetHeightM = useTargetHeightM();
  const { areConesReady, isMapShown } = useCoverageReadiness(document);
  const point = useInspectedPoint();
  const inspection = usePointInspection(point);

  return useMemo(() => {
    if (!areConesReady) return { document, coverageMap: EMPTY_OVERLAY, areaCaptions: undefined };
    const results = isVisible(document.plan, 'areas')
      ? getAreaResults(document, targetHeightM)
      : [];
    const areaCaptions = new Map(
      results.map(({ area, coveredFraction }) => [area.id, formatPct(coveredFraction)]),
    );
    const map = isMapShown ? getCoverageMap(document, targetHeightM) : undefined;
    if (!map) return { document, coverageMap: undefined, areaCaptions };

    const sightLines =
      point && inspection?.sightings.map(({ camera }) => ({ start: camera, end: point }));
    return {
      document: { ...document, routes: [], headEnds: [] },
      coverageMap: { ...map, sightLines },
      areaCaptions,
    };
  }, [document, targetHeightM, areConesReady, isMapShown, point, inspection]);
}
