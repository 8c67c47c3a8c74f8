import { SketchOverlay } from '../canvas/SketchOverlay';
import { InspectionOverlay } from '../coverage/InspectionOverlay';
import { ProposalOverlay } from '../coverage/ProposalOverlay';
import { useEditorState, useToolState } from '../store/useEditor';
import { listSketchPoints } from '../tools/polylineSketch';
import { RectangleOverlay } from '../walls/RectangleOverlay';
import { areaTool, findProposal } from './areaTool';

export function AreaOverlay() {
  const state = useToolState(areaTool);
  const proposal = useEditorState(({ document }) => findProposal(state, document));
  switch (state.phase) {
    case 'outline': {
      const points = listSketchPoints(state.sketch);
      return <SketchOverlay points={points} measuredPoints={points.slice(-2)} color="success" />;
    }
    case 'rectangle':
      return <RectangleOverlay corners={listSketchPoints(state.sketch)} color="success" />;
    case 'inspection':
      return <InspectionOverlay point={state.point} />;
    case 'proposal':
      return proposal && <ProposalOverlay cameras={proposal.cameras} />;
    default:
      return null;
  }
}
