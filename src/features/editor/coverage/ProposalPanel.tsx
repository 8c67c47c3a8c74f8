import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../core/ui/Banner';
import { Button } from '../../../core/ui/Button';
import { Icon } from '../../../core/ui/Icon';
import { ArrowRightIcon } from '../../../core/ui/icons';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { useDialogs } from '../../../core/ui/useDialogs';
import { formatCount } from '../../../core/units/formatCount';
import { acceptProposal, openFillGaps, setAreaPhase } from '../areas/areaCommands';
import { useEditor } from '../store/useEditor';
import { describeFailure, formatPct, summarizeFailures } from './coverageText';
import type { Proposal } from './proposal';

function CoverageChange({ fractionBefore, fractionAfter, failures }: Proposal) {
  const before = formatPct(fractionBefore);
  const after = formatPct(fractionAfter);
  return (
    <View
      accessible
      role="img"
      aria-label={`Coverage ${before} before, ${after} after`}
      style={styles.change}
    >
      <Text variant="heading" color="textMuted">
        {before}
      </Text>
      <Icon icon={ArrowRightIcon} size={16} color="textMuted" />
      <Text variant="title" color={failures.length === 0 ? 'success' : 'warning'}>
        {after}
      </Text>
    </View>
  );
}

function FailureBanner({ failures }: Pick<Proposal, 'failures'>) {
  const dialogs = useDialogs();
  const title = summarizeFailures(failures);
  const message = failures.map(describeFailure).join('\n\n');
  return (
    <Banner
      message={title}
      actionLabel="See why"
      onPress={() => void dialogs.showAlert({ title, message })}
    />
  );
}

export function ProposalPanel({ proposal }: { proposal: Proposal }) {
  const editor = useEditor();
  const { cameras, failures, minCoverageFraction } = proposal;
  const target = formatPct(minCoverageFraction);
  const isReached = failures.length === 0;
  const hasCameras = cameras.length > 0;
  const emptyTitle = isReached ? 'No gaps to fill' : 'No position helps';

  return (
    <Stack gap="sm">
      <PanelHeader
        title={hasCameras ? formatCount(cameras.length, 'new camera') : emptyTitle}
        subtitle={isReached ? `Every chosen area reaches ${target}` : `${target} cannot be reached`}
        actions={<CoverageChange {...proposal} />}
      />
      {!isReached && <FailureBanner failures={failures} />}
      <Stack direction="row" gap="sm" wrap>
        <Button
          label={hasCameras ? 'Discard' : 'Close'}
          variant="plain"
          size="compact"
          onPress={() => setAreaPhase(editor, { phase: 'idle' })}
        />
        <Button
          label="Adjust"
          variant="secondary"
          size="compact"
          grow={!hasCameras}
          onPress={() => openFillGaps(editor, proposal.areaIds)}
        />
        {hasCameras && (
          <Button label="Accept" size="compact" grow onPress={() => acceptProposal(editor)} />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
