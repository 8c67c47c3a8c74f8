import { useState, type ReactNode } from 'react';
import { Canvas } from '../../../core/canvas/Canvas';
import { CanvasImage } from '../../../core/canvas/CanvasImage';
import { CanvasLayer } from '../../../core/canvas/CanvasLayer';
import { CanvasScreen } from '../../../core/canvas/CanvasScreen';
import { HandleAdjusters } from '../../../core/canvas/HandleAdjusters';
import { HandleMarker } from '../../../core/canvas/HandleMarker';
import { Magnifier } from '../../../core/canvas/Magnifier';
import { useHandleDrag } from '../../../core/canvas/useHandleDrag';
import type { Point } from '../../../core/geometry/point';
import { Button } from '../../../core/ui/Button';
import { RotateCwIcon } from '../../../core/ui/icons';
import { SegmentedControl } from '../../../core/ui/SegmentedControl';
import { Text } from '../../../core/ui/Text';
import { lightColors } from '../../../core/ui/tokens';
import type { PlanDraft } from '../files/planDraft';
import { FrameOverlay } from './FrameOverlay';
import {
  findCornerProblem,
  getTurnedSize,
  hasPerspective,
  isWholeImage,
  moveCorner,
  moveCropCorner,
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
  crop: 'Drag the corners in to keep only the plan. If its scale is printed outside them, note it first.',
  straighten: 'Taken at an angle? Drag each corner onto a corner of the sheet or its frame.',
  crossed: 'The corners are crossed. Drag them apart so they follow the edge of the plan.',
  collapsed: 'The corners are too close or in a line. Drag them out to the plan’s corners.',
};

const CORNER_NAMES = [
  'Top left corner',
  'Top right corner',
  'Bottom right corner',
  'Bottom left corner',
];

/** Keeps the corner handles clear of the screen edges, where the system's back gesture starts. */
const CANVAS_INSETS = { top: 8, right: 12, bottom: 8, left: 12 };

interface PreparationStepProps {
  readonly draft: PlanDraft;
  readonly framing: Framing;
  /** Shown above the tools when several pages are prepared together. */
  readonly pageControls?: ReactNode;
  readonly confirmLabel: string;
  readonly onChange: (framing: Framing) => void;
  readonly onConfirm: () => void;
  readonly onBack: () => void;
}

export function PreparationStep({
  draft,
  framing,
  pageControls,
  confirmLabel,
  onChange,
  onConfirm,
  onBack,
}: PreparationStepProps) {
  const [tool, setTool] = useState<Tool>(draft.isPhoto ? 'straighten' : 'crop');
  const size = getTurnedSize(draft.preview, framing);
  const contentSize = { width: size.widthPx, height: size.heightPx };
  const corners = scaleCorners(framing.corners, size);
  const problem = findCornerProblem(framing.corners);
  const color = problem ? lightColors.danger : lightColors.accent;

  const dragCorner = (index: number, { x, y }: Point) => {
    const move = tool === 'crop' && !problem ? moveCropCorner : moveCorner;
    const fraction = { x: x / size.widthPx, y: y / size.heightPx };
    onChange({ ...framing, corners: move(framing.corners, index, fraction) });
  };
  const { draggedHandle, handlePointerEvent } = useHandleDrag({
    handles: corners,
    contentSize,
    onMove: dragCorner,
  });
  const picture = <CanvasImage image={draft.preview} quarterTurnCount={framing.quarterTurnCount} />;

  return (
    <CanvasScreen
      title="Prepare plan"
      subtitle={draft.name}
      onBack={onBack}
      actions={
        !isWholeImage(framing) && (
          <Button
            variant="plain"
            size="compact"
            label="Reset"
            onPress={() => onChange(WHOLE_IMAGE)}
          />
        )
      }
      canvas={
        <>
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
                hasGuides={!problem && (tool === 'straighten' || hasPerspective(framing))}
              />
              {corners.map((corner, index) => (
                <HandleMarker key={index} point={corner} color={color} />
              ))}
            </CanvasLayer>
            {draggedHandle && <Magnifier point={draggedHandle}>{picture}</Magnifier>}
          </Canvas>
          <HandleAdjusters
            handles={corners}
            names={CORNER_NAMES}
            contentSize={contentSize}
            onMove={dragCorner}
          />
        </>
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon={RotateCwIcon}
            label="Rotate"
            onPress={() => onChange(turnFraming(framing))}
          />
          <Button grow label={confirmLabel} disabled={!!problem} onPress={onConfirm} />
        </>
      }
    >
      {pageControls}
      <SegmentedControl<Tool> label="Tool" options={TOOL_OPTIONS} value={tool} onChange={setTool} />
      <Text variant="caption" color={problem ? 'danger' : 'textMuted'} aria-live="polite">
        {HINTS[problem ?? tool]}
      </Text>
    </CanvasScreen>
  );
}
