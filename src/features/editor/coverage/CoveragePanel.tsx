import { StyleSheet, View } from 'react-native';
import { Button } from '../../../core/ui/Button';
import { WandSparklesIcon } from '../../../core/ui/icons';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { Stack } from '../../../core/ui/Stack';
import { spacing } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import { computeFractionAtLevel, type CoverageMap } from '../../coverage/coverageMap';
import { getCoverageMap } from '../../coverage/planCoverage';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { openFillGaps } from '../areas/areaCommands';
import { areaTool, findProposal } from '../areas/areaTool';
import { getToolState } from '../store/editorState';
import { useEditor, useEditorState } from '../store/useEditor';
import { CoverageLegend } from './CoverageLegend';
import { BASIS_NAMES, formatPct } from './coverageText';
import { InspectionPanel } from './InspectionPanel';
import { PanelText } from './PanelText';
import { ProposalPanel } from './ProposalPanel';
import { useTargetHeightM } from './useCoverage';

function MapSummary({ map }: { map: CoverageMap }) {
  const editor = useEditor();
  const { formatLength } = useFormatter();
  const level = useEditorState(({ document }) => document.plan.coneLevel);
  const targetHeightM = useTargetHeightM();
  const height = targetHeightM === 0 ? 'floor level' : `${formatLength(targetHeightM)} high`;
  return (
    <Stack gap="sm">
      <View style={styles.header}>
        <PanelText variant="title" role="heading">
          {formatPct(computeFractionAtLevel(map, level))}
        </PanelText>
        <View style={styles.description}>
          <PanelText variant="caption" weight="medium">
            {`${DORI_LEVELS[level].name}${level === 'I' ? '' : ' or better'}`}
          </PanelText>
          <PanelText
            variant="micro"
            color="textMuted"
          >{`${BASIS_NAMES[map.basis]} · ${height}`}</PanelText>
        </View>
        <Button
          label="Fill gaps"
          icon={WandSparklesIcon}
          size="compact"
          onPress={() => openFillGaps(editor)}
        />
      </View>
      <CoverageLegend map={map} />
    </Stack>
  );
}

/** The sheet of the Area tool: the map's summary, an inspected point, or a proposal. */
export function CoveragePanel() {
  const document = useEditorState((state) => state.document);
  const proposal = useEditorState((state) =>
    findProposal(getToolState(state, areaTool), state.document),
  );
  const inspectedPoint = useEditorState((state) => {
    const toolState = getToolState(state, areaTool);
    return toolState.phase === 'inspection' ? toolState.point : undefined;
  });
  const targetHeightM = useTargetHeightM();

  if (proposal) return <ProposalPanel proposal={proposal} />;
  const map = getCoverageMap(document, targetHeightM);
  if (!map)
    return <PanelHeader title="Coverage map" subtitle="Calibrate the scale to see coverage" />;
  return inspectedPoint ? <InspectionPanel point={inspectedPoint} /> : <MapSummary map={map} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1, minWidth: 110 },
});
