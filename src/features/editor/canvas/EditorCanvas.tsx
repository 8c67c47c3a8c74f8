import { useEffect, useEffectEvent, useMemo, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Canvas, type CanvasHandle } from '../../../core/canvas/Canvas';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { Magnifier } from '../../../core/canvas/Magnifier';
import { PlanBackground } from '../../../core/canvas/PlanBackground';
import { ScaleBar } from '../../../core/canvas/ScaleBar';
import { computeBoundsCentre, convertToScreen, type Insets } from '../../../core/canvas/viewport';
import { computeBounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import type { PlanDocument } from '../../../core/model/planDocument';
import { spacing } from '../../../core/ui/tokens';
import { findEntity, findSoleEntity, listEntityPoints } from '../document/entities';
import { createPointerHandler } from '../store/pointerHandler';
import { useEditor, useEditorState } from '../store/useEditor';
import { selectTool } from '../tools/selectTool';
import { InteractionLayer } from './InteractionLayer';
import { StaticLayer } from './PlanLayers';

type CanvasRef = RefObject<CanvasHandle | null>;

function findEntityCentre(document: PlanDocument, id: string | undefined): Point | undefined {
  const entry = id === undefined ? undefined : findEntity(document, id);
  return entry && computeBoundsCentre(computeBounds(listEntityPoints(entry.entity)));
}

/** Tells the editor the zoom, and pans when a panel would cover the selected marker. */
function ViewportSync({ canvasRef }: { canvasRef: CanvasRef }) {
  const editor = useEditor();
  const { viewport, size, insets } = useCanvasView();
  const selection = useEditorState((state) => state.selection);

  useEffect(() => editor.setScale(viewport.scale), [editor, viewport.scale]);

  const revealSelection = useEffectEvent(() => {
    const { document, tool } = editor.getState();
    const entity = findSoleEntity(document, selection)?.entity;
    // Other tools keep the plan still, so that the next tap lands where the user expects.
    if (!entity || 'points' in entity || tool !== selectTool) return;
    const { x, y } = convertToScreen(entity, viewport);
    const isCovered = x > size.width - insets.right || y > size.height - insets.bottom;
    if (isCovered) canvasRef.current?.revealPoint(entity);
  });
  useEffect(() => revealSelection(), [selection, insets.right]);
  return null;
}

function Background({ onImageError }: { onImageError?: () => void }) {
  const plan = useEditorState(({ document }) => document.plan);
  const isImageHidden = plan.hiddenLayers.includes('background');
  return <PlanBackground plan={plan} isImageHidden={isImageHidden} onImageError={onImageError} />;
}

function FingerMagnifier() {
  const point = useEditorState((state) => state.magnifiedPoint);
  return (
    point && (
      <Magnifier point={point}>
        <Background />
        <StaticLayer />
        <InteractionLayer />
      </Magnifier>
    )
  );
}

interface EditorCanvasProps {
  readonly canvasRef: CanvasRef;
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
