import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CanvasHandle } from '../../../core/canvas/Canvas';
import type { Camera } from '../../../core/model/camera';
import { yieldToEventLoop } from '../../../core/services/timeSlicing';
import { IconButton } from '../../../core/ui/IconButton';
import { MaximizeIcon } from '../../../core/ui/icons';
import { spacing } from '../../../core/ui/tokens';
import { computeSheetExtent } from '../../drawing/planExtent';
import { EditorCanvas } from '../canvas/EditorCanvas';
import { CameraListSheet } from '../panels/CameraListSheet';
import { focusCamera } from '../store/commands';
import { useEditor, useEditorState } from '../store/useEditor';
import { BottomDock } from './BottomDock';
import { EditorBanners } from './EditorBanners';
import { SideDock, ToolRail } from './SideDock';
import { useBackButton } from './useBackButton';
import { useCanvasInsets } from './useCanvasInsets';
import { useIsSideLayout } from './useIsSideLayout';
import { useMoreMenu } from './useMoreMenu';
import { useViewSharing } from './useViewSharing';

export interface EditorWorkspaceProps {
  /** Selected and centred when the editor opens. */
  readonly focusedEntityId?: string;
  readonly onOpenReport: () => void;
  readonly onCalibrate: () => void;
  readonly onReplaceImage: () => void;
}

/** Everything under the header: the canvas, and the tools and panels around it. */
export function EditorWorkspace({ focusedEntityId, ...planActions }: EditorWorkspaceProps) {
  const editor = useEditor();
  const isSideLayout = useIsSideLayout();
  const { insets, controlsRight, setDockHeight } = useCanvasInsets(isSideLayout);
  const canvasRef = useRef<CanvasHandle>(null);
  const pictureRef = useRef<View>(null);
  const imageUri = useEditorState(({ document }) => document.plan.imageUri);
  const [missingImageUri, setMissingImageUri] = useState<string>();
  const [isCameraListOpen, setIsCameraListOpen] = useState(false);
  const shareView = useViewSharing(pictureRef);
  const showMoreMenu = useMoreMenu({
    ...planActions,
    onOpenCameraList: () => setIsCameraListOpen(true),
    onShareView: () => void shareView(),
  });
  useBackButton();

  function showCamera(camera: Camera) {
    setIsCameraListOpen(false);
    focusCamera(editor, camera);
    canvasRef.current?.centerOn(camera);
  }

  async function editCamera(camera: Camera) {
    showCamera(camera);
    // iOS presents the details sheet only after the list's sheet is gone.
    await yieldToEventLoop();
    editor.setDetailsOpen(true);
  }

  return (
    <View style={styles.workspace}>
      {isSideLayout && <ToolRail onMorePress={showMoreMenu} />}
      <View style={styles.fill}>
        <View ref={pictureRef} collapsable={false} style={styles.fill}>
          <EditorCanvas
            canvasRef={canvasRef}
            insets={insets}
            focusedEntityId={focusedEntityId}
            onImageError={() => setMissingImageUri(imageUri)}
          />
        </View>
        <View style={[styles.topRow, { right: controlsRight + spacing.sm }]}>
          <EditorBanners
            isImageMissing={imageUri !== undefined && imageUri === missingImageUri}
            {...planActions}
          />
          <IconButton
            icon={MaximizeIcon}
            variant="floating"
            accessibilityLabel="Fit to screen"
            onPress={() =>
              canvasRef.current?.fitBounds(computeSheetExtent(editor.getState().document))
            }
          />
        </View>
        {isSideLayout ? (
          <SideDock />
        ) : (
          <BottomDock onMorePress={showMoreMenu} onHeightChange={setDockHeight} />
        )}
      </View>
      {isCameraListOpen && (
        <CameraListSheet
          onShowOnPlan={showCamera}
          onEdit={(camera) => void editCamera(camera)}
          onClose={() => setIsCameraListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  topRow: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
