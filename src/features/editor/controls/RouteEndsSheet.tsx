import { useState } from 'react';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { computePolylineLength } from '../../../core/geometry/polyline';
import { headEndSchema } from '../../../core/model/headEnd';
import { Button } from '../../../core/ui/Button';
import { ChipGroup } from '../../../core/ui/Chip';
import { PlusIcon } from '../../../core/ui/icons';
import { Sheet } from '../../../core/ui/Sheet';
import { useFormatter } from '../../../core/units/useFormatter';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { useEditor, useEditorState } from '../store/useEditor';
import { connectDrawnRoute, type DrawnRoute, type RouteEndsAnswer } from '../tools/cableTool';
import { sortByDistance, suggestRouteEnds } from '../tools/routeEndsSuggestion';

/** Any other camera or head-end can be chosen afterwards in the cable's details. */
const MAX_OPTION_COUNT = 8;
const HEAD_END_KINDS = headEndSchema.shape.kind.options;

interface RouteEndsSheetProps {
  readonly drawnRoute: DrawnRoute;
  readonly onConfirm: (answer: RouteEndsAnswer) => void;
  readonly onClose: () => void;
}

/** Asks for whichever end of a drawn cable is not on a camera or head-end. */
export function RouteEndsSheet({ drawnRoute, onConfirm, onClose }: RouteEndsSheetProps) {
  const editor = useEditor();
  const { formatLength } = useFormatter();
  const document = useEditorState((state) => state.document);
  const { cameras, headEnds, plan } = document;
  const [suggestion] = useState(() => suggestRouteEnds(drawnRoute, editor.getContext()));
  const [answer, setAnswer] = useState(suggestion);

  function listOptions(devices: readonly (Point & { id: string; label: string })[], point: Point) {
    return sortByDistance(devices, point)
      .filter(({ id }, index) => index < MAX_OPTION_COUNT || id === suggestion.cameraId)
      .map((device) => ({
        value: device.id,
        label: plan.pxPerMetre
          ? `${device.label} · ${formatLength(computeDistance(device, point) / plan.pxPerMetre)} away`
          : device.label,
      }));
  }

  function describeLength(): string {
    const { pxPerMetre } = plan;
    if (pxPerMetre === undefined) return 'The line extends to what you choose.';
    const formatPath = (points: readonly Point[]) =>
      formatLength(computePolylineLength(points) / pxPerMetre);
    const drawnText = formatPath(drawnRoute.points);
    const connectedText = formatPath(connectDrawnRoute(drawnRoute, answer, document));
    return connectedText === drawnText
      ? `${drawnText} drawn`
      : `${drawnText} drawn, ${connectedText} once connected`;
  }

  function selectHeadEnd(value: string | null) {
    const newHeadEndKind = HEAD_END_KINDS.find((kind) => kind === value);
    setAnswer({
      cameraId: answer.cameraId,
      headEndId: newHeadEndKind ? null : value,
      newHeadEndKind,
    });
  }

  return (
    <Sheet
      title="Connect this cable"
      subtitle={describeLength()}
      onClose={onClose}
      footer={<Button label="Add cable" grow onPress={() => onConfirm(answer)} />}
    >
      {!drawnRoute.cameraId && cameras.length > 0 && (
        <ChipGroup<string | null>
          label="From camera"
          options={[...listOptions(cameras, drawnRoute.start), { value: null, label: 'No camera' }]}
          value={answer.cameraId}
          onChange={(cameraId) => setAnswer({ ...answer, cameraId })}
        />
      )}
      {!drawnRoute.headEndId && (
        <ChipGroup<string | null>
          label="To"
          options={[
            ...listOptions(headEnds, drawnRoute.end),
            ...HEAD_END_KINDS.map((kind) => ({
              value: kind,
              label: `New ${HEAD_END_KIND_NAMES[kind].toLowerCase()}`,
              icon: PlusIcon,
            })),
            { value: null, label: 'Decide later' },
          ]}
          value={answer.newHeadEndKind ?? answer.headEndId}
          onChange={selectHeadEnd}
        />
      )}
    </Sheet>
  );
}
