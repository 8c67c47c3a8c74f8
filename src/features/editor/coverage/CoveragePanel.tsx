import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../core/ui/Button';
import { WandSparklesIcon } from '../../../core/ui/icons';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useTheme } from '../../../core/ui/theme';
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
import { ProposalPanel } from './ProposalPanel';
import { useCoverageReadiness, useInspectedPoint, useTargetHeightM } from './useCoverage';

function MapSummary({ map }: { map: CoverageMap }) {
  const editor = useEditor();
  const { formatLength } = useFormatter();
  const level = useEditorState(({ document }) => document.plan.coneLevel);
  const targetHeightM = useTargetHeightM();
  const height = targetHeightM === 0 ? 'floor level' : `${formatLength(targetHeightM)} high`;
  return (
    <Stack gap="sm">
      <View style={styles.header}>
        <Text variant="title" role="heading">
          {formatPct(computeFractionAtLevel(map, level))}
        </Text>
        <View style={styles.description}>
          <Text variant="caption" weight="medium">
            {`${DORI_LEVELS[level].name}${level === 'I' ? '' : ' or better'}`}
          </Text>
          <Text variant="micro" color="textMuted">{`${BASIS_NAMES[map.basis]} · ${height}`}</Text>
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
  const { colors } = useTheme();
  const document = useEditorState((state) => state.document);
  const proposal = useEditorState((state) =>
    findProposal(getToolState(state, areaTool), state.document),
  );
  const inspectedPoint = useInspectedPoint();
  const { isMapShown } = useCoverageReadiness(document);
  const targetHeightM = useTargetHeightM();

  if (proposal) return <ProposalPanel proposal={proposal} />;
  if (!isMapShown)
    return (
      <PanelHeader
        title="Coverage map"
        subtitle="Calculating…"
        actions={<ActivityIndicator color={colors.accent} />}
      />
    );
  const map = getCoverageMap(document, targetHeightM);
  if (!map)
    return <PanelHeader title="Coverage map" subtitle="Calibrate the scale to see coverage" />;
  return inspectedPoint ? <InspectionPanel point={inspectedPoint} /> : <MapSummary map={map} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1, minWidth: 110 },
});
