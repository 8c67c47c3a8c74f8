import { useState } from 'react';
import { Canvas } from '../../../core/canvas/Canvas';
import { CanvasImage } from '../../../core/canvas/CanvasImage';
import { CanvasLayer } from '../../../core/canvas/CanvasLayer';
import { CanvasScreen } from '../../../core/canvas/CanvasScreen';
import { HandleMarker } from '../../../core/canvas/HandleMarker';
import { Magnifier } from '../../../core/canvas/Magnifier';
import { useHandleDrag } from '../../../core/canvas/useHandleDrag';
import type { Point } from '../../../core/geometry/point';
import { Button } from '../../../core/ui/Button';
import { RotateCwIcon } from '../../../core/ui/icons';
import { SegmentedControl } from '../../../core/ui/SegmentedControl';
import { Text } from '../../../core/ui/Text';
import { lightColors } from '../../../core/ui/tokens';
import type { PreparedImage } from '../files/planDraft';
import { FrameOverlay } from './FrameOverlay';
import {
  computeEnclosingRectangle,
  findCornerProblem,
  getTurnedSize,
  isWholeImage,
  moveCorner,
  moveRectangleCorner,
  scaleCorners,
  turnFraming,
  WHOLE_IMAGE,
  type Framing,
} from './framing';

type Tool = 'crop' | 'straighten';

const TOOL_OPTIONS = [
  { value: 'crop', label: 'Crop' },
  { value: 'straighten', label: 'Straighten' },
] as const;

const HINTS = {
  crop: 'Drag the corners to cut away the title block and margins, or continue with all of it.',
  straighten: 'Taken at an angle? Drag each corner onto a corner of the sheet or its frame.',
  crossed: 'The corners are crossed. Drag them apart so they go round the edge of the plan.',
  collapsed: 'The corners are too close or in a line. Drag them out to the plan’s corners.',
};

/** Keeps the corner handles clear of the screen edges, where the system's back gesture starts. */
const CANVAS_INSETS = { top: 8, right: 12, bottom: 8, left: 12 };

interface PreparationStepProps {
  readonly image: PreparedImage;
  readonly onConfirm: (framing: Framing) => void;
  readonly onBack: () => void;
}

export function PreparationStep({ image, onConfirm, onBack }: PreparationStepProps) {
  const [tool, setTool] = useState<Tool>(image.source === 'photo' ? 'straighten' : 'crop');
  const [editedFraming, setFraming] = useState(WHOLE_IMAGE);
  // Derived, so that a look at the Crop tool does not discard the straightening.
  const framing =
    tool === 'crop'
      ? { ...editedFraming, corners: computeEnclosingRectangle(editedFraming.corners) }
      : editedFraming;
  const size = getTurnedSize(image, framing);
  const contentSize = { width: size.widthPx, height: size.heightPx };
  const corners = scaleCorners(framing.corners, size);
  const problem = findCornerProblem(framing.corners);
  const color = problem ? lightColors.danger : lightColors.accent;

  const dragCorner = (index: number, { x, y }: Point) => {
    const move = tool === 'crop' ? moveRectangleCorner : moveCorner;
    const fraction = { x: x / size.widthPx, y: y / size.heightPx };
    setFraming({ ...framing, corners: move(framing.corners, index, fraction) });
  };
  const { draggedHandle, handlePointerEvent } = useHandleDrag({
    handles: corners,
    contentSize,
    onMove: dragCorner,
  });
  const picture = <CanvasImage image={image} quarterTurnCount={framing.quarterTurnCount} />;

  return (
    <CanvasScreen
      title="Prepare plan"
      subtitle={image.name}
      onBack={onBack}
      actions={
        !isWholeImage(framing) && (
          <Button
            variant="plain"
            size="compact"
            label="Reset"
            onPress={() => setFraming(WHOLE_IMAGE)}
          />
        )
      }
      canvas={
        <Canvas
          contentSize={contentSize}
          insets={CANVAS_INSETS}
          accessibilityLabel="Plan with four corner handles"
          onPointerEvent={handlePointerEvent}
        >
          {picture}
          <CanvasLayer>
            <FrameOverlay
              corners={corners}
              imageSize={size}
              color={color}
              hasGuides={tool === 'straighten' && !problem}
            />
            {corners.map((corner, index) => (
              <HandleMarker key={index} point={corner} color={color} />
            ))}
          </CanvasLayer>
          {draggedHandle && <Magnifier point={draggedHandle}>{picture}</Magnifier>}
        </Canvas>
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon={RotateCwIcon}
            label="Rotate"
            onPress={() => setFraming(turnFraming)}
          />
          <Button grow label="Continue" disabled={!!problem} onPress={() => onConfirm(framing)} />
        </>
      }
    >
      <SegmentedControl<Tool> label="Tool" options={TOOL_OPTIONS} value={tool} onChange={setTool} />
      <Text variant="caption" color={problem ? 'danger' : 'textMuted'} aria-live="polite">
        {HINTS[problem ?? tool]}
      </Text>
    </CanvasScreen>
  );
}
