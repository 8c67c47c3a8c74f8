import type { ComponentType } from 'react';
import {
  BrickWallIcon,
  CableIcon,
  CctvIcon,
  EraserIcon,
  LassoSelectIcon,
  MousePointer2Icon,
  RulerIcon,
  ServerIcon,
  SlidersHorizontalIcon,
  SquareDashedIcon,
  TypeIcon,
  type IconComponent,
} from '../../core/ui/icons';
import { AreaControls } from './areas/AreaControls';
import { AreaOverlay } from './areas/AreaOverlay';
import { areaTool } from './areas/areaTool';
import {
  CableOverlay,
  LassoOverlay,
  MeasureOverlay,
  SelectedVertexOverlay,
} from './canvas/ToolOverlays';
import { CableControls } from './controls/CableControls';
import { CameraControls } from './controls/CameraControls';
import { HeadEndControls } from './controls/HeadEndControls';
import { LabelPrompt } from './controls/LabelPrompt';
import { MultiSelectControls, SelectControls } from './controls/SelectControls';
import { CoveragePanel } from './coverage/CoveragePanel';
import { FadePanel } from './panels/FadePanel';
import { useEditorState } from './store/useEditor';
import { cableTool } from './tools/cableTool';
import { cameraTool } from './tools/cameraTool';
import { deleteTool } from './tools/deleteTool';
import { fadeTool } from './tools/fadeTool';
import { headEndTool } from './tools/headEndTool';
import { labelTool } from './tools/labelTool';
import { measureTool } from './tools/measureTool';
import { multiSelectTool } from './tools/multiSelectTool';
import { selectTool } from './tools/selectTool';
import type { Tool } from './tools/tool';
import { WallControls } from './walls/WallControls';
import { WallOverlay } from './walls/WallOverlay';
import { wallTool } from './walls/wallTool';

/** A tool and the components that are mounted while it is active. */
interface ToolEntry {
  readonly tool: Tool;
  readonly label: string;
  readonly icon: IconComponent;
  /** True for a tool that is opened from elsewhere than the toolbar or More. */
  readonly isUnlisted?: boolean;
  /** Buttons that float above the sheet, and the tool's dialogs. */
  readonly Controls?: ComponentType;
  /** Fills the sheet while nothing is selected. */
  readonly Panel?: ComponentType;
  /** SVG elements above the plan, in screen dp. */
  readonly Overlay?: ComponentType;
}

const TOOL_ENTRIES: readonly ToolEntry[] = [
  {
    tool: selectTool,
    label: 'Select',
    icon: MousePointer2Icon,
    Controls: SelectControls,
    Overlay: SelectedVertexOverlay,
  },
  { tool: cameraTool, label: 'Camera', icon: CctvIcon, Controls: CameraControls },
  {
    tool: cableTool,
    label: 'Cable',
    icon: CableIcon,
    Controls: CableControls,
    Overlay: CableOverlay,
  },
  {
    tool: wallTool,
    label: 'Wall',
    icon: BrickWallIcon,
    Controls: WallControls,
    Overlay: WallOverlay,
  },
  {
    tool: areaTool,
    label: 'Area',
    icon: SquareDashedIcon,
    Controls: AreaControls,
    Panel: CoveragePanel,
    Overlay: AreaOverlay,
  },
  { tool: headEndTool, label: 'Equipment', icon: ServerIcon, Controls: HeadEndControls },
  { tool: labelTool, label: 'Label', icon: TypeIcon, Controls: LabelPrompt },
  { tool: measureTool, label: 'Measure', icon: RulerIcon, Overlay: MeasureOverlay },
  {
    tool: multiSelectTool,
    label: 'Multi-select',
    icon: LassoSelectIcon,
    Controls: MultiSelectControls,
    Overlay: LassoOverlay,
  },
  { tool: deleteTool, label: 'Erase', icon: EraserIcon },
  {
    tool: fadeTool,
    label: 'Fade',
    icon: SlidersHorizontalIcon,
    Panel: FadePanel,
    isUnlisted: true,
  },
];

/** The sixth toolbar item is More. */
const TOOLBAR_TOOL_COUNT = 5;
export const TOOLBAR_ENTRIES = TOOL_ENTRIES.slice(0, TOOLBAR_TOOL_COUNT);
export const MORE_ENTRIES = TOOL_ENTRIES.slice(TOOLBAR_TOOL_COUNT).filter(
  ({ isUnlisted }) => !isUnlisted,
);

export function useActiveToolEntry(): ToolEntry {
  const activeTool = useEditorState((state) => state.tool);
  const entry = TOOL_ENTRIES.find(({ tool }) => tool === activeTool);
  if (!entry) throw new Error('The active tool is not in TOOL_ENTRIES');
  return entry;
}
