import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Point } from '../../../core/geometry/point';
import { Icon } from '../../../core/ui/Icon';
import { IconButton } from '../../../core/ui/IconButton';
import { EyeOffIcon, XIcon } from '../../../core/ui/icons';
import { LevelBadge } from '../../../core/ui/LevelBadge';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { formatCount } from '../../../core/units/formatCount';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatDensity } from '../../optics/densityText';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { setAreaPhase } from '../areas/areaCommands';
import { useEditor } from '../store/useEditor';
import { MISS_TEXTS } from './coverageText';
import { usePointInspection } from './useCoverage';

const MAX_MISS_COUNT = 3;
const ROW_HEIGHT_DP = 28;

interface CameraRowProps {
  readonly badge: ReactNode;
  readonly label: string;
  readonly distanceM: number;
  readonly result: string;
}

function CameraRow({ badge, label, distanceM, result }: CameraRowProps) {
  const { formatLength } = useFormatter();
  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>{badge}</View>
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.distance}>
        {formatLength(distanceM)}
      </Text>
      <Text weight="medium" align="right" style={styles.result}>
        {result}
      </Text>
    </View>
  );
}

/** The cameras that see `point` or, if none does, why the nearest ones do not. */
export function InspectionPanel({ point }: { point: Point }) {
  const editor = useEditor();
  const formatter = useFormatter();
  const { sightings = [], misses = [] } = usePointInspection(point) ?? {};
  const [best] = sightings;
  const blindText =
    misses.length > 0 ? 'No camera sees this point' : 'This plan has no cameras yet';

  return (
    <Stack gap="xs">
      <View style={styles.row}>
        <View style={styles.header}>
          <PanelHeader
            title={best ? DORI_LEVELS[best.level].name : 'Blind spot'}
            subtitle={best ? `Seen by ${formatCount(sightings.length, 'camera')}` : blindText}
          />
        </View>
        <IconButton
          icon={XIcon}
          accessibilityLabel="Close"
          onPress={() => setAreaPhase(editor, { phase: 'idle' })}
        />
      </View>
      <ScrollView style={styles.list}>
        {sightings.map(({ camera, level, distanceM, densityPxPerM }) => (
          <CameraRow
            key={camera.id}
            badge={<LevelBadge level={level} />}
            label={camera.label}
            distanceM={distanceM}
            result={formatDensity(densityPxPerM, formatter)}
          />
        ))}
        {misses.slice(0, best ? 0 : MAX_MISS_COUNT).map(({ camera, distanceM, reason }) => (
          <CameraRow
            key={camera.id}
            badge={<Icon icon={EyeOffIcon} size={18} color="danger" />}
            label={camera.label}
            distanceM={distanceM}
            result={MISS_TEXTS[reason]}
          />
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that the list scrolls.
  list: { maxHeight: 3.5 * ROW_HEIGHT_DP },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: ROW_HEIGHT_DP },
  header: { flex: 1 },
  badge: { minWidth: 22, alignItems: 'center' },
  label: { flexShrink: 1 },
  distance: { flexGrow: 1, flexShrink: 0 },
  result: { flexShrink: 0, maxWidth: '45%' },
});
