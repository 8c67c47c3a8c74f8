import { memo, useMemo, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Canvas, type CanvasHandle } from '../../../core/canvas/Canvas';
import { Magnifier } from '../../../core/canvas/Magnifier';
import { PlanBackground } from '../../../core/canvas/PlanBackground';
import { ScaleBar } from '../../../core/canvas/ScaleBar';
import { computeBoundsCentre, type Insets } from '../../../core/canvas/viewport';
import { computeBounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import type { PlanDocument } from '../../../core/model/planDocument';
import { spacing } from '../../../core/ui/tokens';
import { findEntity, listEntityPoints } from '../document/entities';
import { createPointerHandler } from '../store/pointerHandler';
import { useEditor, useEditorState } from '../store/useEditor';
import { InteractionLayer } from './InteractionLayer';
import { StaticLayer } from './PlanLayers';
import { ViewportSync } from './ViewportSync';

function findEntityCentre(document: PlanDocument, id: string | undefined): Point | undefined {
  const entry = id === undefined ? undefined : findEntity(document, id);
  return entry && computeBoundsCentre(computeBounds(listEntityPoints(entry.entity)));
}

function Background({ onImageError }: { onImageError?: () => void }) {
  const plan = useEditorState(({ document }) => document.plan);
  const isImageHidden = plan.hiddenLayers.includes('background');
  return <PlanBackground plan={plan} isImageHidden={isImageHidden} onImageError={onImageError} />;
}

const MagnifiedLayers = memo(function MagnifiedLayers() {
  return (
    <>
      <Background />
      <StaticLayer />
      <InteractionLayer />
    </>
  );
});

function FingerMagnifier() {
  // Every move creates a new point, also while the finger stays on one snap target.
  const point = useEditorState(useShallow((state) => state.magnifiedPoint));
  return (
    point && (
      <Magnifier point={point}>
        <MagnifiedLayers />
      </Magnifier>
    )
  );
}

interface EditorCanvasProps {
  readonly canvasRef: RefObject<CanvasHandle | null>;
  readonly insets: Insets;
  readonly focusedEntityId?: string;
  readonly onImageError: () => void;
}

export function EditorCanvas({
  canvasRef,
  insets,
  focusedEntityId,
  onImageError,
}: EditorCanvasProps) {
  const editor = useEditor();
  const { name, widthPx, heightPx, pxPerMetre } = useEditorState(({ document }) => document.plan);
  const handlePointerEvent = useMemo(() => createPointerHandler(editor), [editor]);
  const [initialFocus] = useState(() =>
    findEntityCentre(editor.getState().document, focusedEntityId),
  );

  return (
    <Canvas
      ref={canvasRef}
      contentSize={{ width: widthPx, height: heightPx }}
      insets={insets}
      initialFocus={initialFocus}
      accessibilityLabel={`Plan of ${name}. Every camera is also in the camera list, under More.`}
      onPointerEvent={handlePointerEvent}
    >
      <Background onImageError={onImageError} />
      <StaticLayer />
      <InteractionLayer />
      {pxPerMetre !== undefined && <ScaleBar pxPerMetre={pxPerMetre} style={styles.scaleBar} />}
      <FingerMagnifier />
      <ViewportSync canvasRef={canvasRef} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  scaleBar: { top: spacing.md, left: spacing.md },
});
