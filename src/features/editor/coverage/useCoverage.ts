import { useMemo } from 'react';
import type { Point } from '../../../core/geometry/point';
import { getCoverageScene } from '../../coverage/coverageCache';
import { getAreaResults, getCoverageMap } from '../../coverage/planCoverage';
import { inspectPoint } from '../../coverage/pointInspection';
import { areaTool, findProposal } from '../areas/areaTool';
import { addEntities } from '../document/edits';
import { isVisible } from '../document/entities';
import { getToolState } from '../store/editorState';
import { useEditorState } from '../store/useEditor';
import { formatPct } from './coverageText';

export function useTargetHeightM(): number {
  return useEditorState(({ project }) => project.project.targetHeightM);
}

export function useAreaResults() {
  const document = useEditorState((state) => state.document);
  return getAreaResults(document, useTargetHeightM());
}

/** Undefined on an uncalibrated plan. */
export function usePointInspection(point: Point) {
  const document = useEditorState((state) => state.document);
  const scene = getCoverageScene(document, useTargetHeightM());
  return useMemo(
    () => scene && inspectPoint(point, document.cameras, scene),
    [point, document.cameras, scene],
  );
}

/** The document to draw, with any proposed cameras, and the coverage to draw over it. */
export function useCoverageDrawing() {
  const savedDocument = useEditorState((state) => state.coveredDocument ?? state.document);
  const targetHeightM = useTargetHeightM();
  const isMapShown = useEditorState(({ tool }) => tool === areaTool);
  const proposedCameras = useEditorState((state) => {
    const toolState = getToolState(state, areaTool);
    const isAfterShown = toolState.phase === 'proposal' && !toolState.isBeforeShown;
    return isAfterShown ? findProposal(toolState, state.document)?.cameras : undefined;
  });

  return useMemo(() => {
    const document = proposedCameras
      ? addEntities(savedDocument, { cameras: proposedCameras })
      : savedDocument;
    const results = isVisible(document.plan, 'areas')
      ? getAreaResults(document, targetHeightM)
      : [];
    return {
      document,
      coverageMap: isMapShown ? getCoverageMap(document, targetHeightM) : undefined,
      areaCaptions: new Map(
        results.map(({ area, coveredFraction }) => [area.id, formatPct(coveredFraction)]),
      ),
    };
  }, [savedDocument, proposedCameras, isMapShown, targetHeightM]);
}
