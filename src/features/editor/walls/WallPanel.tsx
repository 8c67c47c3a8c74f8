import { computePolylineLength } from '../../../core/geometry/polyline';
import type { Wall } from '../../../core/model/wall';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { formatCount } from '../../../core/units/formatCount';
import { useFormatter } from '../../../core/units/useFormatter';
import { SelectionActions } from '../panels/SelectionActions';
import { useEditorState } from '../store/useEditor';

export function WallPanel({ wall }: { wall: Wall }) {
  const { formatLength } = useFormatter();
  const pxPerMetre = useEditorState(({ document }) => document.plan.pxPerMetre);
  const details = [formatCount(wall.points.length - 1, 'section')];
  if (pxPerMetre) details.unshift(formatLength(computePolylineLength(wall.points) / pxPerMetre));
  return <PanelHeader title="Wall" subtitle={details.join(' · ')} actions={<SelectionActions />} />;
}
