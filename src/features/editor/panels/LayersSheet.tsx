import { StyleSheet, View } from 'react-native';
import type { LayerName, Plan } from '../../../core/model/plan';
import { ChipGroup } from '../../../core/ui/Chip';
import { Divider } from '../../../core/ui/Divider';
import { IconButton } from '../../../core/ui/IconButton';
import {
  BrickWallIcon,
  CableIcon,
  CctvIcon,
  EyeIcon,
  EyeOffIcon,
  ImageIcon,
  LockIcon,
  LockOpenIcon,
  MagnetIcon,
  SlidersHorizontalIcon,
  SquareDashedIcon,
  TypeIcon,
  type IconComponent,
} from '../../../core/ui/icons';
import { Icon } from '../../../core/ui/Icon';
import { Button } from '../../../core/ui/Button';
import { Sheet } from '../../../core/ui/Sheet';
import { SwitchRow } from '../../../core/ui/SwitchRow';
import { Text } from '../../../core/ui/Text';
import { MIN_TOUCH_SIZE_DP, spacing } from '../../../core/ui/tokens';
import { DORI_LEVEL_OPTIONS } from '../../optics/doriLevels';
import { useEditor, useEditorState } from '../store/useEditor';
import { fadeTool } from '../tools/fadeTool';
import { getFadePct } from './FadePanel';

const LAYERS: readonly { name: LayerName; label: string; icon: IconComponent }[] = [
  { name: 'cameras', label: 'Cameras', icon: CctvIcon },
  { name: 'cables', label: 'Cables', icon: CableIcon },
  { name: 'walls', label: 'Walls', icon: BrickWallIcon },
  { name: 'areas', label: 'Areas', icon: SquareDashedIcon },
  { name: 'labels', label: 'Labels', icon: TypeIcon },
  { name: 'background', label: 'Background', icon: ImageIcon },
];

function LayerRow({
  layer: { name, label, icon },
  plan,
}: {
  layer: (typeof LAYERS)[number];
  plan: Plan;
}) {
  const editor = useEditor();
  const { hiddenLayers, layerLocks } = plan;
  const isHidden = hiddenLayers.includes(name);
  const noun = label.toLowerCase();
  const toggleVisibility = () =>
    editor.updatePlan({
      hiddenLayers: isHidden
        ? hiddenLayers.filter((hidden) => hidden !== name)
        : [...hiddenLayers, name],
    });

  return (
    <View style={styles.row}>
      <Icon icon={icon} color="textMuted" />
      <Text weight="medium" color={isHidden ? 'textMuted' : 'text'} style={styles.label}>
        {label}
      </Text>
      {name !== 'background' && (
        <IconButton
          icon={layerLocks[name] ? LockIcon : LockOpenIcon}
          accessibilityLabel={`${layerLocks[name] ? 'Unlock' : 'Lock'} ${noun}`}
          color="textMuted"
          isSelected={layerLocks[name]}
          onPress={() =>
            editor.updatePlan({ layerLocks: { ...layerLocks, [name]: !layerLocks[name] } })
          }
        />
      )}
      <IconButton
        icon={isHidden ? EyeOffIcon : EyeIcon}
        accessibilityLabel={`${isHidden ? 'Show' : 'Hide'} ${noun}`}
        color="textMuted"
        isSelected={isHidden}
        onPress={toggleVisibility}
      />
    </View>
  );
}

export function LayersSheet({ onClose }: { onClose: () => void }) {
  const editor = useEditor();
  const plan = useEditorState(({ document }) => document.plan);
  const isSnappingEnabled = useEditorState((state) => state.isSnappingEnabled);

  return (
    <Sheet title="Layers" onClose={onClose}>
      <View>
        {LAYERS.map((layer) => (
          <LayerRow key={layer.name} layer={layer} plan={plan} />
        ))}
      </View>
      {plan.imageUri !== undefined && (
        <Button
          label={`Background fade: ${getFadePct(plan)}%`}
          icon={SlidersHorizontalIcon}
          variant="secondary"
          size="compact"
          onPress={() => {
            editor.activateTool(fadeTool);
            onClose();
          }}
        />
      )}
      <Divider />
      <ChipGroup
        label="Draw cones to"
        isGrid
        options={DORI_LEVEL_OPTIONS}
        value={plan.coneLevel}
        onChange={(coneLevel) => editor.updatePlan({ coneLevel })}
      />
      <Divider />
      <SwitchRow
        label="Snapping"
        description="To cameras, points, walls and the grid"
        icon={MagnetIcon}
        value={isSnappingEnabled}
        onChange={(value) => editor.store.setState({ isSnappingEnabled: value })}
        isFlush
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE_DP + 2,
  },
  label: { flex: 1, marginLeft: spacing.sm },
});
