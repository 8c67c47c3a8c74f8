import { StyleSheet, View } from 'react-native';
import { SaveFailureBanner } from '../../../core/database/SaveFailureBanner';
import { Banner } from '../../../core/ui/Banner';
import { ImageOffIcon, RulerIcon } from '../../../core/ui/icons';
import { spacing } from '../../../core/ui/tokens';
import { useEditorState } from '../store/useEditor';

interface EditorBannersProps {
  readonly isImageMissing: boolean;
  readonly onCalibrate: () => void;
  readonly onReplaceImage: () => void;
}

/** Floats over the canvas, so that a banner that appears does not move the plan. */
export function EditorBanners({ isImageMissing, onCalibrate, onReplaceImage }: EditorBannersProps) {
  const isCalibrated = useEditorState(({ document }) => document.plan.pxPerMetre !== undefined);
  return (
    <View style={styles.banners}>
      <SaveFailureBanner />
      {isImageMissing && (
        <Banner
          icon={ImageOffIcon}
          title="Image missing"
          message="Your drawing is safe."
          actionLabel="Replace"
          onPress={onReplaceImage}
        />
      )}
      {!isCalibrated && (
        <Banner
          icon={RulerIcon}
          title="Calibrate scale"
          message="Cones and lengths need it."
          onPress={onCalibrate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { flex: 1, maxWidth: 480, gap: spacing.sm, pointerEvents: 'box-none' },
});
