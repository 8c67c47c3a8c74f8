import { View } from 'react-native';
import { Icon } from '../../../core/ui/Icon';
import { EllipsisIcon, type IconComponent } from '../../../core/ui/icons';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { MIN_TOUCH_SIZE_DP, radii } from '../../../core/ui/tokens';
import { Touchable } from '../../../core/ui/Touchable';
import { useEditor } from '../store/useEditor';
import { MORE_ENTRIES, TOOLBAR_ENTRIES, useActiveToolEntry } from '../toolRegistry';

const TOOLBAR_HEIGHT_DP = 54;
const TOOL_RAIL_WIDTH_DP = 68;
/** Six labels share the width of a phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface ToolbarItemProps {
  readonly label: string;
  readonly icon: IconComponent;
  readonly isActive: boolean;
  readonly onPress: () => void;
}

function ToolbarItem({ label, icon, isActive, onPress }: ToolbarItemProps) {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text
        variant="micro"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ToolbarProps {
  readonly isVertical?: boolean;
  readonly onMorePress: () => void;
}

export function Toolbar({ isVertical, onMorePress }: ToolbarProps) {
  const styles = useStyles();
  const editor = useEditor();
  const activeEntry = useActiveToolEntry();
  const isMoreActive = MORE_ENTRIES.includes(activeEntry);
  return (
    <View role="toolbar" style={isVertical ? styles.rail : styles.bar}>
      {TOOLBAR_ENTRIES.map((entry) => (
        <ToolbarItem
          key={entry.label}
          label={entry.label}
          icon={entry.icon}
          isActive={entry === activeEntry}
          onPress={() => editor.activateTool(entry.tool)}
        />
      ))}
      <ToolbarItem
        label="More"
        icon={isMoreActive ? activeEntry.icon : EllipsisIcon}
        isActive={isMoreActive}
        onPress={onMorePress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', height: TOOLBAR_HEIGHT_DP },
  rail: { flex: 1, width: TOOL_RAIL_WIDTH_DP, maxHeight: 6 * TOOL_RAIL_WIDTH_DP },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: MIN_TOUCH_SIZE_DP,
    borderRadius: radii.button,
  },
  activeItem: { backgroundColor: colors.accentMuted },
}));
